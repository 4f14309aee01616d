import { signInPhone } from '../../test/TestPhone';
import { startServer } from '../../test/startServer';
import { updateSettings } from './settingsSlice';

test("the first sync replaces the inviter's language with the phone's", async () => {
  const server = await startServer({ member: { language: 'de' } });

  await signInPhone(server);

  expect(server.member.language).toBe('en');
});

test('a language that the server already has needs no request', async () => {
  const server = await startServer();

  await signInPhone(server);

  expect(server.requestLog).not.toContain('PATCH /me');
});

test('a language chosen offline reaches the server after a restart', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  server.isOffline = true;
  await phone.store.dispatch(updateSettings({ language: 'fr' }));
  await phone.runSync();
  await phone.restartApp();
  server.isOffline = false;

  await phone.runSync();

  expect(server.member.language).toBe('fr');
});

test('a phone leaves alone the language that another phone chose later', async () => {
  const server = await startServer();
  const firstPhone = await signInPhone(server);
  const secondPhone = await signInPhone(server);
  await secondPhone.store.dispatch(updateSettings({ language: 'fr' }));
  await secondPhone.runSync();

  await firstPhone.runSync();

  expect(server.member.language).toBe('fr');
});
