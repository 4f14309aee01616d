import { screen, waitFor } from '@testing-library/react-native';
import { createSyncedPhone } from '../../test/TestPhone';
import { buildLogEntry, buildReport } from '../../test/builders';
import { launchApp, renderSignedInApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import { buildErrorResponse } from '../../test/server/routes';
import { exportLocalData } from '../state/accountThunks';

async function openSettings() {
  const app = await renderSignedInApp();
  await pressButton('Settings');
  return app;
}

async function confirmDeletion() {
  await pressButton('Delete my data');
  await pressButton('Delete everything');
}

test("an export's copy is deleted at the next launch", async () => {
  const phone = await createSyncedPhone();
  await phone.store.dispatch(exportLocalData());

  launchApp(phone.services);

  await screen.findAllByRole('heading');
  expect(phone.services.shareSheet.sharedFiles).toEqual([]);
});

test('signing out erases the database', async () => {
  const { services } = await openSettings();

  await pressButton('Sign out');
  await pressButton('Sign out and erase');

  await waitFor(async () => expect(await services.databaseDriver.hasDatabase()).toBe(false));
});

test('signing out first names the changes that have not synced', async () => {
  const phone = await createSyncedPhone();
  await phone.saveRecord('logEntries', buildLogEntry());
  await phone.saveRecord('logEntries', buildLogEntry());
  await phone.saveRecord('reports', buildReport({ month: '2026-03' }));
  phone.services.connectivity.setOnline(false);
  launchApp(phone.services);
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(await screen.findByText('3 changes haven’t synced')).toBeVisible();
  expect(screen.getByText(/including 2 log entries and the March report/)).toBeVisible();
});

test('deleting my data returns to Sign-in with a confirmation', async () => {
  await openSettings();

  await confirmDeletion();

  expect(await screen.findByText(/Your request was sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Congregation code')).toHaveDisplayValue('');
});

test('a deletion request that cannot be sent erases nothing', async () => {
  const { server, services } = await openSettings();
  server.isOffline = true;

  await confirmDeletion();

  expect(await screen.findByText(/can’t reach the server/)).toBeVisible();
  expect(await services.databaseDriver.hasDatabase()).toBe(true);
});

test('the last secretary is told why their deletion is refused', async () => {
  const { server } = await openSettings();
  server.interceptRoute('POST /deletion-requests', () => buildErrorResponse(409, 'last_secretary'));

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/secretary/);
});
