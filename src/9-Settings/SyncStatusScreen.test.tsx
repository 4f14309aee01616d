import { screen } from '@testing-library/react-native';
import { createSyncedPhone, signInPhone, type TestPhone } from '../../test/TestPhone';
import { buildLogEntry, buildTalk } from '../../test/builders';
import { launchApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import { startServer } from '../../test/startServer';

async function openSyncStatus(phone: TestPhone) {
  launchApp(phone.services);
  await pressButton(/Synced|Pending|Offline/);
}

/** The server refuses the talk because the member is no secretary. */
async function openWithRejectedTalk() {
  const server = await startServer();
  const phone = await signInPhone(server);
  await phone.saveRecord('talks', buildTalk());
  await phone.runSync();
  await openSyncStatus(phone);
  return { server, phone };
}

test('an entry saved offline is listed as waiting', async () => {
  const phone = await createSyncedPhone();
  await phone.saveRecord('logEntries', buildLogEntry({ date: '2026-04-02', minutes: 150 }));
  phone.services.connectivity.setOnline(false);

  await openSyncStatus(phone);

  expect(await screen.findByText('Waiting to sync')).toBeVisible();
  expect(screen.getByText('2 Apr 2026 · 2 h 30 min')).toBeVisible();
});

test('a failed sync shows its reason', async () => {
  const server = await startServer();
  await openSyncStatus(await signInPhone(server));
  server.failure = { status: 500, code: 'internal_error' };

  await pressButton('Sync now');

  expect(await screen.findByText(/The server has a problem/)).toBeVisible();
});

test('a rejected record shows its reason', async () => {
  await openWithRejectedTalk();

  expect(await screen.findByText('Only a secretary can do this.')).toBeVisible();
});

test('Retry sends a rejected record again', async () => {
  const { server } = await openWithRejectedTalk();
  server.member = { ...server.member, role: 'secretary' };

  await pressButton('Retry');

  await screen.findByText('Everything is synced');
  expect(server.records.listRecords('talks')).toHaveLength(1);
});

test('Discard removes a rejected record after a confirmation', async () => {
  const { phone } = await openWithRejectedTalk();

  await pressButton('Discard');
  await pressButton('Discard change');

  await screen.findByText('Everything is synced');
  expect(await phone.listRecords('talks')).toEqual([]);
});

test('dismissing a conflict keeps the later edit', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  const entry = buildLogEntry({ minutes: 60 });
  await phone.saveRecord('logEntries', entry);
  server.records.saveRecord('logEntries', {
    ...entry,
    minutes: 90,
    updatedAt: '2026-04-03T16:00:00.000Z',
  });
  await phone.runSync();
  await openSyncStatus(phone);

  await pressButton('Got it');

  expect(await phone.listRecords('logEntries')).toMatchObject([
    { minutes: 90, syncState: 'synced' },
  ]);
});
