import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { signInPhone } from '../../test/TestPhone';
import { buildLogEntry } from '../../test/builders';
import { addCleanupTask } from '../../test/cleanup';
import { startServer } from '../../test/startServer';
import { startConnectionTriggers } from './connectionTriggers';
import { signOut } from './sessionThunks';

let server;
let phone;

function setAppState(appState) {
  AppState.currentState = appState;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

beforeEach(async () => {
  server = await startServer();
  phone = await signInPhone(server);
  addCleanupTask(phone.store.dispatch(startConnectionTriggers()));
  const readyMessage = phone.store.dispatch(
    (_dispatch, _getState, { liveConnection }) =>
      new Promise(resolve => liveConnection.onMessage(resolve)),
  );
  setAppState('active');
  await readyMessage;
  await phone.runSync();
});

test('a change notification starts a sync', async () => {
  server.records.saveRecord('logEntries', buildLogEntry());

  server.broadcastMessage({ type: 'change', scope: 'records' });

  await waitFor(async () => expect(await phone.listRecords('logEntries')).toHaveLength(1));
});

test('reconnecting starts a sync', async () => {
  phone.services.connectivity.setOnline(false);
  await phone.saveRecord('logEntries', buildLogEntry());

  phone.services.connectivity.setOnline(true);

  await waitFor(() => expect(server.records.listRecords('logEntries')).toHaveLength(1));
});

test('returning to the foreground starts a sync', async () => {
  setAppState('background');
  server.records.saveRecord('logEntries', buildLogEntry());

  setAppState('active');

  await waitFor(async () => expect(await phone.listRecords('logEntries')).toHaveLength(1));
});

test('the socket closes in the background', async () => {
  setAppState('background');

  await waitFor(() => expect(server.sockets.clients.size).toBe(0));
});

test('the socket closes on sign-out', async () => {
  await phone.store.dispatch(signOut());

  await waitFor(() => expect(server.sockets.clients.size).toBe(0));
});
