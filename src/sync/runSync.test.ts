import { createSyncedPhone, signInPhone } from '../../test/TestPhone';
import { buildContact, buildLogEntry, buildReport, buildVisit } from '../../test/builders';
import { startServer } from '../../test/startServer';

test('an idle sync makes one request', async () => {
  const server = await startServer();

  await signInPhone(server);

  expect(server.requestLog).toEqual(['GET /sync/pull']);
});

test('syncing one saved entry makes two requests', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  await phone.saveRecord('logEntries', buildLogEntry());

  await phone.runSync();

  expect(server.requestLog.slice(1)).toEqual(['POST /sync/push', 'GET /sync/pull']);
});

test('an entry reaches a second phone', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  await phone.saveRecord('logEntries', buildLogEntry({ note: 'Market square' }));
  await phone.runSync();

  const secondPhone = await signInPhone(server);

  expect(await secondPhone.listRecords('logEntries')).toMatchObject([
    { note: 'Market square', syncState: 'synced' },
  ]);
});

test('a pull continues until the last page', async () => {
  const server = await startServer({
    logEntries: Array.from({ length: 5 }, () => buildLogEntry()),
  });
  server.pageSize = 2;

  const phone = await signInPhone(server);

  expect(await phone.listRecords('logEntries')).toHaveLength(5);
});

test('a contact is pushed before its visits when they need two batches', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  const contact = buildContact();
  for (let index = 0; index < 500; index += 1) {
    await phone.saveRecord('visits', buildVisit({ contactId: contact.id }));
  }
  await phone.saveRecord('contacts', contact);

  await phone.runSync();

  expect(server.records.listRecords('visits')).toHaveLength(500);
});

test("the server's report replaces the one that was sent", async () => {
  const phone = await createSyncedPhone();
  await phone.saveRecord('reports', buildReport({ status: 'submitted', receivedAt: null }));

  await phone.runSync();

  expect(await phone.listRecords('reports')).toMatchObject([
    { status: 'received', syncState: 'synced' },
  ]);
});

test('an edit made while its push is in flight stays pending', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  const entry = await phone.saveRecord('logEntries', buildLogEntry({ minutes: 60 }));
  server.interceptRoute('POST /sync/push', async (_request, runRoute) => {
    await phone.saveRecord('logEntries', { ...entry, minutes: 90 });
    return runRoute();
  });

  await phone.runSync();

  expect(await phone.listRecords('logEntries')).toMatchObject([
    { minutes: 90, syncState: 'pending' },
  ]);
});

test('records whose local write failed arrive with the next sync', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  for (const month of ['2026-01', '2026-02', '2026-03']) {
    server.records.saveRecord('reports', { id: month, ...buildReport({ month }) });
  }
  phone.services.databaseDriver.isDiskFull = true;
  await phone.runSync();
  phone.services.databaseDriver.isDiskFull = false;

  await phone.runSync();

  expect(await phone.listRecords('reports')).toHaveLength(3);
});

test('a pulled role change survives a restart', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  server.member = { ...server.member, role: 'secretary' };

  await phone.runSync();
  await phone.restartApp();

  expect(phone.store.getState().session.profile.member.role).toBe('secretary');
});
