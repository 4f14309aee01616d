import { buildContact } from '../builders';
import { signInToApi } from '../devServer/devApi';
import { chooseFile } from '../e2e/support/actions';
import { createMemberWithLog } from '../e2e/support/activity';
import { expect, getVisibleText, openSection, pressButton } from '../e2e/support/fixtures';
import { closeSheet, fillField } from './support/actions';
import { NOW, test } from './support/fixtures';
import { inspectScene } from './support/inspectScene';

test('the list and a new contact', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.regular);
  await phone.context().setOffline(true);
  await openSection(phone, 'Visits');
  await inspectScene(phone, 'ReturnVisits/full', 'Upcoming');
  await phone.getByRole('searchbox').fill('Zebedee');
  await inspectScene(phone, 'ReturnVisits/no-match', 'No one matches');
  await pressButton(phone, 'Show everyone');
  await pressButton(phone, 'Add return visit');
  await inspectScene(phone, 'ContactForm/new', 'New return visit');
  await fillField(phone, 'Name or label', 'Green gate');
  const buffer = await phone.screenshot();
  await chooseFile(phone, 'Library', { name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(getVisibleText(phone, 'Remove photo')).toBeVisible();
  await pressButton(phone, 'Save');
  await inspectScene(phone, 'ContactDetail/empty', 'Plan the next visit');
  await pressButton(phone, 'View photo');
  await inspectScene(phone, 'ContactDetail/photo-sheet', 'Green gate');
  await closeSheet(phone);
  await pressButton(phone, 'Delete');
  await pressButton(phone, 'Delete return visit');
  await inspectScene(phone, 'ReturnVisits/toast', 'Return visit deleted');
});

test('a contact with visits', async ({ openPhone, sample }) => {
  const phone = await openPhone(sample.regular);
  await pressButton(phone, /^Tom Adeyemi/);
  await inspectScene(phone, 'ContactDetail/full', 'Topics covered');
  await pressButton(phone, 'Add visit');
  await inspectScene(phone, 'ContactDetail/add-visit-sheet', 'Save visit');
  await closeSheet(phone);
  await pressButton(phone, /raising teenagers/);
  await inspectScene(phone, 'ContactDetail/edit-visit-sheet', 'Delete visit');
  await closeSheet(phone);
  await pressButton(phone, /Next visit/);
  await inspectScene(phone, 'ContactDetail/next-visit-sheet', 'In two weeks');
  await closeSheet(phone);
  await pressButton(phone, 'Delete');
  await inspectScene(phone, 'ContactDetail/delete-sheet', 'Delete Tom Adeyemi?');
  await closeSheet(phone);
  await pressButton(phone, 'Edit');
  await phone.evaluate(() => {
    window.sheaf.photoPicker.pickPhoto = async () => ({ status: 'denied' });
  });
  await pressButton(phone, 'Camera');
  await inspectScene(phone, 'ContactForm/camera-denied', /isn’t allowed to use your camera/);
});

test('a contact that another phone deletes', async ({ openPhone }) => {
  const account = await createMemberWithLog('regular');
  const api = await signInToApi(account);
  const contact = buildContact({ nextVisitAt: '2026-04-18' });
  await api.post('/sync/push', { contacts: [contact] });
  const phone = await openPhone(account);
  await pressButton(phone, /^Tom Adeyemi/);
  await api.post('/sync/push', { contacts: [{ ...contact, deleted: true, updatedAt: NOW }] });
  await inspectScene(phone, 'ContactDetail/deleted', 'This return visit was deleted');
});
