import { createMemberWithLog, pullServerRecords, submitOpenReport } from './support/activity';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';

test('a regular goes from a running timer to a submitted report', async ({ clock, openPhone }) => {
  await clock.setNow('2026-03-31T13:00:00.000Z');
  const account = await createMemberWithLog('regular', [{ date: '2026-03-07', minutes: 8 * 60 }]);
  const phone = await openPhone(account);
  await pressButton(phone, 'Timer');
  await expect(getVisibleText(phone, 'Timer running')).toBeVisible();

  await clock.setNow('2026-03-31T15:40:00.000Z');
  await phone.reload();
  await expect(phone.getByRole('timer')).toHaveText('2:40:00');

  await pressButton(phone, 'Stop');
  await pressButton(phone, 'Save');
  await expect(getVisibleText(phone, '10.5 h')).toBeVisible();
  await expect(phone.getByRole('timer')).toHaveText('0:10:00');

  await pressButton(phone, 'Review');
  await submitOpenReport(phone);

  await expect
    .poll(() => pullServerRecords(account))
    .toMatchObject({ reports: [{ month: '2026-03', status: 'received', hours: 10 }] });
});
