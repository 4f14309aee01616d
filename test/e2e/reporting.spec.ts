import { createMemberWithLog, pullServerRecords, submitOpenReport } from './support/activity';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';

const MARCH_ENTRIES = [
  { date: '2026-03-07', minutes: 6 * 60 },
  { date: '2026-03-21', minutes: 4 * 60 + 45 },
];

test('acceptance 2: 10 h 45 min prefill 10 hours and carry 45 min into the next draft', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMemberWithLog('regular', MARCH_ENTRIES));

  await pressButton(phone, 'Review');

  await expect(phone.getByRole('textbox', { name: 'Hours', exact: true })).toHaveValue('10');

  await submitOpenReport(phone);
  await pressButton(phone, 'Done');
  await pressButton(phone, /^April report/);

  await expect(getVisibleText(phone, '45 min, including 45 min carried in')).toBeVisible();
});

test('acceptance 3: a report submitted on the 21st, after deadline day 20, is late', async ({
  clock,
  openPhone,
}) => {
  await clock.setNow('2026-04-21T15:00:00.000Z');
  const account = await createMemberWithLog('regular', MARCH_ENTRIES);
  const phone = await openPhone(account);

  await pressButton(phone, 'Review');
  await submitOpenReport(phone);

  await expect(getVisibleText(phone, 'Late')).toBeVisible();
  await expect
    .poll(() => pullServerRecords(account))
    .toMatchObject({ reports: [{ month: '2026-03', status: 'late' }] });
});

test("a publisher's due report takes two taps and the confirmation", async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithLog('publisher'));

  await pressButton(phone, 'Yes');
  await pressButton(phone, 'Submit report');
  await pressButton(phone, 'Confirm and submit');

  await expect(getVisibleText(phone, 'Received')).toBeVisible();
});

test('a report confirmed offline in time stays in time after a second phone submits late', async ({
  clock,
  openPhone,
}) => {
  await clock.setNow('2026-04-19T15:00:00.000Z');
  const account = await createMemberWithLog('regular', MARCH_ENTRIES);
  const offlinePhone = await openPhone(account);
  await offlinePhone.context().setOffline(true);
  await pressButton(offlinePhone, 'Review');
  await submitOpenReport(offlinePhone);
  await expect(getVisibleText(offlinePhone, 'Submitted')).toBeVisible();
  await clock.setNow('2026-04-22T15:00:00.000Z');
  const secondPhone = await openPhone(account);
  await pressButton(secondPhone, 'Review');
  await submitOpenReport(secondPhone);
  await expect
    .poll(() => pullServerRecords(account))
    .toMatchObject({ reports: [{ status: 'late' }] });

  await offlinePhone.context().setOffline(false);

  await expect(getVisibleText(secondPhone, 'Received')).toBeVisible();
  await expect(getVisibleText(secondPhone, 'Submitted on 19 Apr 2026')).toBeVisible();
});

test('a month as assistant is reported under assistants', async ({ clock, openPhone }) => {
  await clock.setNow('2026-03-31T15:00:00.000Z');
  const account = await createMemberWithLog('publisher', MARCH_ENTRIES);
  const phone = await openPhone(account);

  await pressButton(phone, /^Serve as an assistant/);
  await phone.getByRole('radio', { name: 'Assistant with a goal of 15 h' }).click();
  await pressButton(phone, 'Review');
  await submitOpenReport(phone);

  await expect
    .poll(() => pullServerRecords(account))
    .toMatchObject({ reports: [{ reportingRole: 'assistant', hours: 10 }] });
});
