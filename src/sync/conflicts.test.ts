import { signInPhone } from '../../test/TestPhone';
import { buildLogEntry, buildReport } from '../../test/builders';
import { startServer } from '../../test/startServer';
import { syncEndpoints } from '../state/syncEndpoints';

const entry = buildLogEntry({ updatedAt: '2026-04-03T10:00:00.000Z' });

async function editOnTwoPhones(earlierEdit, laterEdit) {
  const server = await startServer({ logEntries: [entry] });
  const [earlierPhone, laterPhone] = [await signInPhone(server), await signInPhone(server)];
  await earlierPhone.saveRecord('logEntries', { ...entry, ...earlierEdit });
  laterPhone.services.clock.setNow('2026-04-03T16:00:00Z');
  await laterPhone.saveRecord('logEntries', { ...entry, ...laterEdit });
  await laterPhone.runSync();
  await earlierPhone.runSync();
  return earlierPhone;
}

test('the phone whose edit lost holds the winner as a conflict', async () => {
  const phone = await editOnTwoPhones({ minutes: 30 }, { minutes: 120 });

  expect(await phone.listRecords('logEntries')).toMatchObject([
    { minutes: 120, syncState: 'conflict' },
  ]);
});

test('dismissing a conflict marks the row synced', async () => {
  const phone = await editOnTwoPhones({ minutes: 30 }, { minutes: 120 });

  await phone.store.dispatch(
    syncEndpoints.endpoints.dismissConflict.initiate({ type: 'logEntries', key: entry.id }),
  );

  expect(await phone.listRecords('logEntries')).toMatchObject([{ syncState: 'synced' }]);
});

test('deleting the same entry on two phones is no conflict', async () => {
  const phone = await editOnTwoPhones({ deleted: true }, { deleted: true });

  expect(await phone.listRecords('logEntries')).toMatchObject([
    { deleted: true, syncState: 'synced' },
  ]);
});

test('a phone that is 5 minutes slow can delete an edit that it has pulled', async () => {
  const server = await startServer({ logEntries: [entry] });
  const [slowPhone, otherPhone] = [await signInPhone(server), await signInPhone(server)];
  slowPhone.services.clock.setNow('2026-04-03T09:57:00Z');
  await slowPhone.saveRecord('logEntries', { ...entry, deleted: true });

  await slowPhone.runSync();
  await otherPhone.runSync();

  expect(await slowPhone.listRecords('logEntries')).toMatchObject([{ deleted: true }]);
  expect(await otherPhone.listRecords('logEntries')).toMatchObject([{ deleted: true }]);
});

test('an Unsubmit that arrives after the deadline leaves the report submitted', async () => {
  const report = buildReport();
  const server = await startServer({ reports: [report] });
  const phone = await signInPhone(server);
  await phone.saveRecord('reports', { ...report, status: 'draft', submittedAt: null });
  server.clock.setNow('2026-04-22T12:00:00Z');

  await phone.runSync();

  expect(await phone.listRecords('reports')).toMatchObject([
    { status: 'received', syncState: 'conflict' },
  ]);
});
