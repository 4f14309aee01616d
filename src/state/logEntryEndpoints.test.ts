import { createSyncedPhone } from '../../test/TestPhone';
import { buildLogEntry, buildReport } from '../../test/builders';
import { logEntryEndpoints } from './logEntryEndpoints';

const { saveLogEntry, deleteLogEntry } = logEntryEndpoints.endpoints;

describe('on a date that holds 23 hours of credit', () => {
  const entry = buildLogEntry({ date: '2026-04-02', minutes: 23 * 60, isCredit: true });

  test('another two hours are refused', async () => {
    const { store } = await createSyncedPhone({ logEntries: [entry] });

    const { error } = await store.dispatch(
      saveLogEntry.initiate(buildLogEntry({ date: entry.date, minutes: 120 })),
    );

    expect(error).toEqual({ code: 'daily_limit_exceeded' });
  });

  test('the entry itself can grow to 24 hours', async () => {
    const phone = await createSyncedPhone({ logEntries: [entry] });

    await phone.store.dispatch(saveLogEntry.initiate({ ...entry, minutes: 24 * 60 }));

    expect(await phone.listRecords('logEntries')).toMatchObject([{ minutes: 24 * 60 }]);
  });
});

describe('once March is submitted', () => {
  const marchEntry = buildLogEntry({ date: '2026-03-31' });
  const aprilEntry = buildLogEntry({ date: '2026-04-01' });
  const records = {
    logEntries: [marchEntry, aprilEntry],
    reports: [buildReport({ month: '2026-03' })],
  };

  test.each([
    ['adding an entry to March', buildLogEntry({ date: '2026-03-31' })],
    ['moving an entry out of March', { ...marchEntry, date: '2026-04-01' }],
    ['moving an entry into March', { ...aprilEntry, date: '2026-03-31' }],
  ])('%s is refused', async (_, entry) => {
    const { store } = await createSyncedPhone(records);

    const { error } = await store.dispatch(saveLogEntry.initiate(entry));

    expect(error).toEqual({ code: 'month_locked' });
  });

  test('deleting an entry of March is refused', async () => {
    const { store } = await createSyncedPhone(records);

    const { error } = await store.dispatch(deleteLogEntry.initiate(marchEntry.id));

    expect(error).toEqual({ code: 'month_locked' });
  });
});

test('a deleted entry keeps no note', async () => {
  const entry = buildLogEntry({ note: 'Hill Road' });
  const phone = await createSyncedPhone({ logEntries: [entry] });

  await phone.store.dispatch(deleteLogEntry.initiate(entry.id));

  expect(await phone.listRecords('logEntries')).toMatchObject([{ deleted: true, note: null }]);
});
