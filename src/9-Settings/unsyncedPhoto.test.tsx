import { screen } from '@testing-library/react-native';
import { signInPhone } from '../../test/TestPhone';
import { PHOTO_BASE64, saveContactWithPhoto } from '../../test/photos';
import { launchApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import { buildErrorResponse } from '../../test/server/routes';
import { startServer } from '../../test/startServer';

/** The contact has synced, so its photo is the only thing that the server lacks. */
async function createPhoneWithUnsyncedPhoto() {
  const server = await startServer();
  server.interceptRoute('POST /photos', () => buildErrorResponse(500, 'internal_error'));
  const phone = await signInPhone(server);
  await saveContactWithPhoto(phone);
  await phone.runSync();
  await phone.stopApp();
  return phone;
}

test('the chip counts a photo that is not uploaded', async () => {
  launchApp((await createPhoneWithUnsyncedPhoto()).services);

  expect(await screen.findByText('Pending 1')).toBeVisible();
});

test("the sync status lists the photo under its contact's name", async () => {
  launchApp((await createPhoneWithUnsyncedPhoto()).services);

  await pressButton('Pending 1');

  expect(await screen.findByText('Photo')).toBeVisible();
  expect(screen.getByText('Tom Adeyemi')).toBeVisible();
});

test('signing out warns about the photo', async () => {
  launchApp((await createPhoneWithUnsyncedPhoto()).services);
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/including 1 photo/)).toBeOnTheScreen();
});

test('the data export holds the photo', async () => {
  const phone = await createPhoneWithUnsyncedPhoto();

  const { contacts, photos } = await phone.readExport();

  expect(photos).toMatchObject([{ id: contacts[0].photoId, base64: PHOTO_BASE64 }]);
});
