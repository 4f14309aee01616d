import { api } from '../devServer/devApi';
import { createMemberWithLog } from './support/activity';
import { expect, expectSynced, pressButton, test } from './support/fixtures';
import { getLauncher, WITH_LAUNCHER } from './support/launcher';

/** 18:00 in New York, 3 days before the deadline of 20 April. */
const REMINDER_TIME = '2026-04-17T22:00:00.000Z';

test('acceptance 4: a notification appears 3 days before the deadline at 18:00', async ({
  clock,
  openPhone,
}) => {
  const phone = await openPhone(await createMemberWithLog('publisher'), WITH_LAUNCHER);
  const notification = getLauncher(phone).getByText('Your March report is due in 3 days');

  await clock.setNow('2026-04-17T21:59:00.000Z');
  await expect(notification).toBeHidden();
  await clock.setNow(REMINDER_TIME);

  await expect(notification).toBeVisible();
});

test('tapping the reminder opens its report', async ({ clock, openPhone }) => {
  const phone = await openPhone(await createMemberWithLog('publisher'), WITH_LAUNCHER);
  await clock.setNow(REMINDER_TIME);

  await pressButton(phone, /Your March report is due/);

  await expect(phone.getByRole('heading', { name: 'March 2026' })).toBeVisible();
});

test('the deadline-day push waits for a closed app and appears at its next launch', async ({
  clock,
  openPhone,
}) => {
  await clock.setNow('2026-04-20T12:59:00.000Z');
  const phone = await openPhone(await createMemberWithLog('publisher'), WITH_LAUNCHER);
  await phone.goto('about:blank');

  await api.put('/dev/clock', { now: '2026-04-20T13:00:00.000Z' });
  await api.post('/dev/jobs/run');
  await phone.goto('/');
  await expectSynced(phone);

  await expect(getLauncher(phone).getByText('Your March report is due today')).toBeVisible();
});
