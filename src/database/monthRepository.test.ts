import { createSyncedPhone, type TestPhone } from '../../test/TestPhone';
import {
  buildCongregation,
  buildContact,
  buildLogEntry,
  buildMember,
  buildVisit,
} from '../../test/builders';
import type { ServerOptions } from '../../test/startServer';
import { getCurrentMonthSummary, getMonthRecords, listStudyNames } from './monthRepository';

async function loadMonthRecords(records: ServerOptions) {
  return (await createSyncedPhone(records)).database.runQuery(getMonthRecords);
}

test("a month's entries are added up, with credit apart", async () => {
  const { entryTotals } = await loadMonthRecords({
    logEntries: [
      buildLogEntry({ date: '2026-03-01', minutes: 60, returnVisits: 1 }),
      buildLogEntry({ date: '2026-03-01', minutes: 30, returnVisits: 2 }),
      buildLogEntry({ date: '2026-03-15', minutes: 480, isCredit: true }),
      buildLogEntry({ date: '2026-03-31', minutes: 15 }),
    ],
  });

  expect(entryTotals).toEqual([
    {
      month: '2026-03',
      loggedMinutes: 105,
      creditMinutes: 480,
      returnVisits: 3,
      activeDayCount: 2,
      entryCount: 4,
    },
  ]);
});

test('November of one year is not added to November of the next', async () => {
  const { entryTotals } = await loadMonthRecords({
    logEntries: [
      buildLogEntry({ date: '2025-11-05', minutes: 180 }),
      buildLogEntry({ date: '2026-11-05', minutes: 120 }),
    ],
  });

  expect(entryTotals).toMatchObject([
    { month: '2025-11', loggedMinutes: 180 },
    { month: '2026-11', loggedMinutes: 120 },
  ]);
});

test('deleted entries and visits are not counted', async () => {
  const study = buildContact({ status: 'study' });

  const records = await loadMonthRecords({
    logEntries: [buildLogEntry({ deleted: true })],
    contacts: [study],
    visits: [buildVisit({ contactId: study.id, deleted: true })],
  });

  expect(records).toMatchObject({ entryTotals: [], visitTotals: [] });
});

test("the current month's summary follows midnight on the phone without a save", async () => {
  const { database, services } = await createSyncedPhone({
    now: '2026-04-01T04:00:00.000Z',
    logEntries: [buildLogEntry({ date: '2026-03-31', minutes: 12 * 60 })],
  });
  const profile = { member: buildMember(), congregation: buildCongregation() };

  const summary = await database.runQuery(transaction =>
    getCurrentMonthSummary(transaction, profile, services.clock),
  );

  expect(summary).toMatchObject({ month: '2026-04', totalMinutes: 0 });
});

describe('with a study visited three times, a study not visited and a visited active contact', () => {
  let phone: TestPhone;

  beforeEach(async () => {
    const visitedStudy = buildContact({ label: 'Ana', status: 'study' });
    const activeContact = buildContact({ label: 'Carl', status: 'active' });
    phone = await createSyncedPhone({
      contacts: [visitedStudy, buildContact({ label: 'Ben', status: 'study' }), activeContact],
      visits: [visitedStudy, visitedStudy, visitedStudy, activeContact].map(({ id }) =>
        buildVisit({ contactId: id, date: '2026-03-10' }),
      ),
    });
  });

  test('the month has one study', async () => {
    const { visitTotals } = await phone.database.runQuery(getMonthRecords);

    expect(visitTotals).toEqual([{ month: '2026-03', visitCount: 4, studyCount: 1 }]);
  });

  test('only the visited study is named', async () => {
    const names = await phone.database.runQuery(transaction =>
      listStudyNames(transaction, '2026-03'),
    );

    expect(names).toEqual(['Ana']);
  });
});
