import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { signInPhone } from '../../test/TestPhone';
import { buildLogEntry, buildMember } from '../../test/builders';
import { launchApp } from '../../test/renderApp';
import { pressButton, submitSignInForm } from '../../test/screenActions';
import { startServer } from '../../test/startServer';

/** Launches a phone that holds one pending entry and whose token the server refuses. */
async function launchWithExpiredSession() {
  const server = await startServer();
  const phone = await signInPhone(server);
  await phone.saveRecord('logEntries', buildLogEntry());
  server.sessionTokens.clear();
  launchApp(phone.services);
  await screen.findByText('Please sign in again');
  return { server, phone };
}

async function signInAsOtherMember() {
  const { server, phone } = await launchWithExpiredSession();
  server.member = buildMember({ id: randomUUID(), displayName: 'Anna Berg' });
  await submitSignInForm(server.password);
  return { server, phone };
}

test('the form is prefilled for the member whose session expired', async () => {
  await launchWithExpiredSession();

  expect(screen.getByLabelText('Congregation code')).toHaveDisplayValue('K7M2QD');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ruth@example.org');
});

test('signing in again syncs what was pending', async () => {
  const { server } = await launchWithExpiredSession();

  await submitSignInForm(server.password);

  await waitFor(() => expect(server.records.listRecords('logEntries')).toHaveLength(1));
});

test('the data can be exported without signing in', async () => {
  const { phone } = await launchWithExpiredSession();

  await pressButton('Export or erase this phone’s data');
  await pressButton('Export my data');

  await waitFor(() => expect(phone.services.shareSheet.sharedFiles).toHaveLength(1));
});

test('signing out does not promise that the server has every synced record', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  server.sessionTokens.clear();
  launchApp(phone.services);

  await pressButton('Export or erase this phone’s data');
  await pressButton('Sign out');

  expect(await screen.findByText(/Sign in once more first/)).toBeOnTheScreen();
});

test('another member is warned about the changes that their sign-in would erase', async () => {
  await signInAsOtherMember();

  expect(
    await screen.findByText(/Signing in as Anna Berg erases .* 1 log entry/),
  ).toBeOnTheScreen();
});

test('declining the warning keeps the changes', async () => {
  const { phone } = await signInAsOtherMember();

  await pressButton('Keep the changes');

  expect(await phone.listRecords('logEntries')).toHaveLength(1);
});

test('declining the warning revokes the unused session', async () => {
  const { server } = await signInAsOtherMember();

  await pressButton('Keep the changes');

  await waitFor(() => expect(server.sessionTokens.size).toBe(0));
});

test("accepting the warning never pushes the first member's changes", async () => {
  const { server } = await signInAsOtherMember();

  await pressButton('Erase and sign in');
  await screen.findByText('Synced');

  await waitFor(() => expect(server.requestLog.at(-1)).toBe('GET /sync/pull'));
  expect(server.records.listRecords('logEntries')).toEqual([]);
});
