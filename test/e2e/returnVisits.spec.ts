import type { Page } from '@playwright/test';
import { buildContact, buildVisit } from '../builders';
import { createCongregation, signInToApi, type Account } from '../devServer/devApi';
import { API_URL } from '../devServer/environment';
import { pullServerRecords } from './support/activity';
import {
  expect,
  expectSynced,
  getVisibleText,
  openSection,
  pressButton,
  test,
} from './support/fixtures';

let account: Account;

test.beforeEach(async () => {
  [account] = await createCongregation([
    { displayName: 'Ruth Okafor', role: 'regular', firstReportMonth: '2026-04' },
  ]);
});

async function startNewContact(phone: Page, name: string) {
  await openSection(phone, 'Visits');
  await pressButton(phone, 'Add');
  await phone.getByLabel('Name or label').fill(name);
}

async function addContactWithVisit(phone: Page, name: string) {
  await startNewContact(phone, name);
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Add visit');
  await pressButton(phone, 'Save visit');
}

async function goHomeFromDetail(phone: Page) {
  await pressButton(phone, 'Back');
  await openSection(phone, 'Home');
}

async function expectPhoto(phone: Page, contactName: RegExp) {
  await openSection(phone, 'Visits');
  await pressButton(phone, contactName);
  const image = phone.getByRole('button', { name: 'View photo' }).locator('img');
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test('acceptance 5: a study with a visit this month counts on the report', async ({
  clock,
  openPhone,
}) => {
  await clock.setNow('2026-04-30T15:00:00.000Z');
  const phone = await openPhone(account);
  await addContactWithVisit(phone, 'Elena Marsh');
  await pressButton(phone, 'Mark as study');
  await goHomeFromDetail(phone);

  await pressButton(phone, /Review/);

  await expect(phone.getByLabel('Bible studies', { exact: true })).toHaveValue('1');
  await expect(getVisibleText(phone, 'Elena Marsh')).toBeVisible();
});

test('acceptance 6: a deleted contact is gone on a second phone', async ({ openPhone }) => {
  const contact = buildContact({ label: 'Tom Adeyemi' });
  const visits = [buildVisit({ contactId: contact.id }), buildVisit({ contactId: contact.id })];
  const api = await signInToApi(account);
  await api.post('/sync/push', { contacts: [contact], visits });
  const phone = await openPhone(account);
  const secondPhone = await openPhone(account);
  await openSection(secondPhone, 'Visits');
  await expect(getVisibleText(secondPhone, 'Tom Adeyemi')).toBeVisible();

  await openSection(phone, 'Visits');
  await pressButton(phone, /Tom Adeyemi/);
  await pressButton(phone, 'Delete');
  await pressButton(phone, 'Delete return visit');

  await expect(getVisibleText(phone, 'No return visits yet')).toBeVisible();
  await expect(getVisibleText(secondPhone, 'No return visits yet')).toBeVisible();
  expect((await pullServerRecords(account)).visits).toMatchObject([
    { deleted: true },
    { deleted: true },
  ]);
});

test("today's visit prefills the log entry's count", async ({ openPhone }) => {
  const phone = await openPhone(account);
  await addContactWithVisit(phone, 'Elena Marsh');
  await goHomeFromDetail(phone);

  await pressButton(phone, 'Log');

  await expect(phone.getByRole('textbox', { name: 'Return visits' })).toHaveValue('1');
});

test('a photo taken offline reaches a second phone, which then has it offline', async ({
  openPhone,
}) => {
  const phone = await openPhone(account);
  const secondPhone = await openPhone(account);
  await phone.context().setOffline(true);
  await startNewContact(phone, 'Blue door');
  phone.once('filechooser', chooser => chooser.setFiles('assets/images/logo@3x.png'));
  await pressButton(phone, 'Camera');
  await expect(getVisibleText(phone, 'Remove photo')).toBeVisible();
  await pressButton(phone, 'Save');
  await goHomeFromDetail(phone);
  await expect(getVisibleText(phone, 'Pending 2')).toBeVisible();

  await phone.context().setOffline(false);
  await expectSynced(phone);
  await expectPhoto(secondPhone, /Blue door/);

  // Only the API is blocked, because a reload fetches the preview itself over the network.
  await secondPhone.route(`${API_URL}/**`, route => route.abort());
  await secondPhone.reload();
  await expect(getVisibleText(secondPhone, 'Offline')).toBeVisible();
  await expectPhoto(secondPhone, /Blue door/);
});
