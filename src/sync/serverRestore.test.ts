import { randomUUID } from 'node:crypto';
import { signInPhone } from '../../test/TestPhone';
import {
  buildContact,
  buildLogEntry,
  buildMember,
  buildMonthSetting,
  buildReport,
  buildTalk,
  buildVisit,
} from '../../test/builders';
import { saveContactWithPhoto } from '../../test/photos';
import { startServer } from '../../test/startServer';
import { RECORD_TYPES } from '../domain/syncedRecords';
import { startSession } from '../state/sessionThunks';

/** Leaves the server with `logEntries` alone, as a restore and `finish-restore` would. */
function restoreBackup(server, logEntries = []) {
  server.records.deleteAllRecords();
  logEntries.forEach(entry => server.records.saveRecord('logEntries', entry));
  server.photos.clear();
  server.sessionTokens.clear();
  server.congregation = { ...server.congregation, syncEpoch: randomUUID() };
}

async function signInAgain(phone, server) {
  await phone.store.dispatch(startSession(server.createSession()));
  await phone.runSync();
}

test.each(RECORD_TYPES)('%s that the backup lacks are sent again', async type => {
  const contact = buildContact();
  const server = await startServer({
    member: { role: 'secretary' },
    logEntries: [buildLogEntry()],
    contacts: [contact],
    visits: [buildVisit({ contactId: contact.id })],
    monthSettings: [buildMonthSetting()],
    reports: [buildReport()],
    talks: [buildTalk()],
  });
  const phone = await signInPhone(server);
  restoreBackup(server);

  await signInAgain(phone, server);

  expect(server.records.listRecords(type)).toHaveLength(1);
});

test('a photo that the backup lacks is uploaded again', async () => {
  const server = await startServer();
  const phone = await signInPhone(server);
  const { photoId } = await saveContactWithPhoto(phone);
  await phone.runSync();
  restoreBackup(server);

  await signInAgain(phone, server);

  expect([...server.photos.keys()]).toEqual([photoId]);
});

test('a report that is sent again after the deadline is not late', async () => {
  const server = await startServer({ reports: [buildReport()] });
  const phone = await signInPhone(server);
  restoreBackup(server);
  server.clock.setNow('2026-05-01T12:00:00.000Z');

  await signInAgain(phone, server);

  expect(server.records.listRecords('reports')).toMatchObject([{ status: 'received' }]);
});

test('an entry that was deleted after the backup stays deleted', async () => {
  const entry = buildLogEntry();
  const server = await startServer({ logEntries: [entry] });
  const phone = await signInPhone(server);
  await phone.saveRecord('logEntries', { ...entry, deleted: true });
  await phone.runSync();
  restoreBackup(server, [entry]);

  await signInAgain(phone, server);

  expect(server.records.listRecords('logEntries')).toMatchObject([{ deleted: true }]);
});

test('a record behind the old cursor is pulled', async () => {
  const server = await startServer({ logEntries: [buildLogEntry()] });
  const phone = await signInPhone(server);
  restoreBackup(server, [buildLogEntry()]);

  await signInAgain(phone, server);

  expect(await phone.listRecords('logEntries')).toHaveLength(2);
});

test("a publisher's phone keeps its talks without sending them", async () => {
  const server = await startServer({ talks: [buildTalk()] });
  const phone = await signInPhone(server);
  restoreBackup(server);

  await signInAgain(phone, server);

  expect(await phone.listRecords('talks')).toMatchObject([{ syncState: 'synced' }]);
});

describe('a member whom the backup lacks', () => {
  let server;
  let phone;

  beforeEach(async () => {
    server = await startServer({ logEntries: [buildLogEntry()] });
    phone = await signInPhone(server);
    restoreBackup(server);
  });

  test('keeps their records when they are invited again', async () => {
    server.member = buildMember({ id: randomUUID() });

    await signInAgain(phone, server);

    expect(server.records.listRecords('logEntries')).toHaveLength(1);
  });

  test('has the new member id after a restart', async () => {
    server.member = buildMember({ id: randomUUID() });
    await signInAgain(phone, server);

    await phone.restartApp();

    expect(phone.store.getState().session.profile.member.id).toBe(server.member.id);
  });

  test('does not pass their records to a member with another address', async () => {
    server.member = buildMember({ id: randomUUID(), email: 'luis@example.org' });

    await signInAgain(phone, server);

    expect(await phone.listRecords('logEntries')).toEqual([]);
  });
});
