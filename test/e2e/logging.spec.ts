import {
  createMemberWithLog,
  logPresetDuration,
  logTypedDuration,
  pullServerRecords,
} from './support/activity';
import { expect, expectSynced, getVisibleText, test } from './support/fixtures';

test('acceptance 1: an entry logged offline shows at once and syncs on reconnecting', async ({
  openPhone,
}) => {
  const phone = await openPhone(await createMemberWithLog('regular'));
  await phone.context().setOffline(true);
  await expect(getVisibleText(phone, 'Offline')).toBeVisible();

  await logTypedDuration(phone, { hours: '2', minutes: '30' });

  await expect(getVisibleText(phone, '2.5 h')).toBeVisible();
  await expect(getVisibleText(phone, 'Pending 1')).toBeVisible();

  await phone.context().setOffline(false);

  await expectSynced(phone);
});

test('logging 2 h takes three taps from Home', async ({ openPhone }) => {
  const phone = await openPhone(await createMemberWithLog('publisher'));

  await logPresetDuration(phone, '2 h');

  await expect(phone.getByRole('group', { name: 'Hours: 2 h' })).toBeVisible();
});

test('an entry of 1 March from Auckland adds nothing to February in Honolulu', async ({
  clock,
  openPhone,
}) => {
  await clock.setNow('2026-02-28T21:00:00.000Z');
  const account = await createMemberWithLog('publisher');
  const aucklandPhone = await openPhone(account, { timezoneId: 'Pacific/Auckland' });
  await logPresetDuration(aucklandPhone, '2 h');
  await expect
    .poll(() => pullServerRecords(account))
    .toMatchObject({ logEntries: [{ date: '2026-03-01' }] });

  const honoluluPhone = await openPhone(account, { timezoneId: 'Pacific/Honolulu' });

  await expect(honoluluPhone.getByRole('heading', { name: 'February' })).toBeVisible();
  await expect(honoluluPhone.getByRole('group', { name: 'Hours: 0 h' })).toBeVisible();
});
