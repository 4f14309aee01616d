import type { Page } from '@playwright/test';
import { waitForChart } from './support/actions';
import { createMemberWithLog, pullServerRecords } from './support/activity';
import {
  expect,
  getVisibleText,
  openSection,
  pressButton,
  setPhoneTime,
  test,
} from './support/fixtures';

async function editNoteOffline(phone: Page, note: string, now: string) {
  await openSection(phone, 'History');
  await waitForChart(phone);
  await phone.context().setOffline(true);
  await setPhoneTime(phone, now);
  await pressButton(phone, /^April/);
  await pressButton(phone, /Original note/);
  await phone.getByLabel('Note (optional)').fill(note);
  await pressButton(phone, 'Save');
  await expect(phone.getByLabel('Waiting to sync')).toBeVisible();
}

async function reconnectPhone(phone: Page) {
  await phone.context().setOffline(false);
  await expect(phone.getByLabel('Waiting to sync')).toBeHidden();
}

for (const syncOrder of ['first', 'last']) {
  test(`acceptance 9: the later of two offline edits is kept when it syncs ${syncOrder}`, async ({
    openPhone,
  }) => {
    const account = await createMemberWithLog('regular', [
      { date: '2026-04-02', note: 'Original note' },
    ]);
    const earlierPhone = await openPhone(account);
    const laterPhone = await openPhone(account);
    await editNoteOffline(earlierPhone, 'Earlier edit', '2026-04-03T15:01:00.000Z');
    await editNoteOffline(laterPhone, 'Later edit', '2026-04-03T15:02:00.000Z');

    const phones = syncOrder === 'first' ? [laterPhone, earlierPhone] : [earlierPhone, laterPhone];
    for (const phone of phones) {
      await reconnectPhone(phone);
    }

    await expect(getVisibleText(earlierPhone, 'Later edit')).toBeVisible();
    await expect(getVisibleText(laterPhone, 'Later edit')).toBeVisible();
    expect((await pullServerRecords(account)).logEntries).toMatchObject([{ note: 'Later edit' }]);
  });
}
