import { and, between, count, countDistinct, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { getFirstDate, getLastDate, getLocalDate, getMonthOfDate } from '../domain/calendar';
import { getCongregationDate } from '../domain/deadlines';
import {
  summarizeMonth,
  type EntryTotals,
  type MonthRecords,
  type MonthSummary,
  type VisitTotals,
} from '../domain/monthSummary';
import type { Month, Profile } from '../domain/records';
import type { Clock } from '../platform/services';
import type { Transaction } from './Database';
import { selectRecords } from './recordRepository';
import { contacts, logEntries, monthSettings, visits } from './schema';

/** The part of `MonthRecords` that saving a log entry cannot change. */
export type NonEntryRecords = Omit<MonthRecords, 'entryTotals'>;

const IS_STUDY_VISIT = and(
  eq(visits.contactId, contacts.id),
  eq(visits.deleted, false),
  eq(contacts.status, 'study'),
  eq(contacts.deleted, false),
);

/** SQLite adds up entries and visits from their indexes, so only one row a month is read. */
export async function getMonthRecords(transaction: Transaction): Promise<MonthRecords> {
  const [entryTotals, nonEntryRecords] = await Promise.all([
    listEntryTotals(transaction),
    getNonEntryRecords(transaction),
  ]);
  return { entryTotals, ...nonEntryRecords };
}

export async function getNonEntryRecords(transaction: Transaction): Promise<NonEntryRecords> {
  const [visitTotals, reports, settings] = await Promise.all([
    listVisitTotals(transaction),
    selectRecords(transaction, 'reports'),
    selectRecords(transaction, 'monthSettings', eq(monthSettings.deleted, false)),
  ]);
  return { visitTotals, reports, monthSettings: settings };
}

/** The figures that Home shows, for code that runs without the store. */
export async function getCurrentMonthSummary(
  transaction: Transaction,
  profile: Profile,
  clock: Clock,
): Promise<MonthSummary> {
  const records = await getMonthRecords(transaction);
  const now = clock.getNow();
  const today = getLocalDate(now, clock.getTimeZone());
  const congregationDate = getCongregationDate(now, profile.congregation);
  return summarizeMonth({ ...records, ...profile, today, congregationDate }, getMonthOfDate(today));
}

/** The labels of the contacts that make up the month's `studyCount`. */
export async function listStudyNames({ db }: Transaction, month: Month): Promise<string[]> {
  const rows = await db
    .select({ label: contacts.label })
    .from(contacts)
    .crossJoin(visits)
    .where(and(IS_STUDY_VISIT, isInMonth(visits.date, month)))
    .groupBy(contacts.id)
    .orderBy(contacts.label);
  return rows.map(row => row.label);
}

export function isInMonth(dateColumn: SQLiteColumn, month: Month): SQL {
  return between(dateColumn, getFirstDate(month), getLastDate(month));
}

function extractMonth(dateColumn: SQLiteColumn): SQL<Month> {
  return sql`substr(${dateColumn}, 1, 7)`;
}

export function listEntryTotals({ db }: Transaction): Promise<EntryTotals[]> {
  const { date, minutes, returnVisits, isCredit, deleted } = logEntries;
  return db
    .select({
      month: extractMonth(date),
      loggedMinutes: sql<number>`total(${minutes}) filter (where not ${isCredit})`,
      creditMinutes: sql<number>`total(${minutes}) filter (where ${isCredit})`,
      returnVisits: sql<number>`total(${returnVisits})`,
      activeDayCount: sql<number>`count(distinct ${date}) filter (where not ${isCredit})`,
      entryCount: count(),
    })
    .from(logEntries)
    .where(eq(deleted, false))
    .groupBy(totals => totals.month);
}

async function listVisitTotals({ db }: Transaction): Promise<VisitTotals[]> {
  const [visitRows, studyRows] = await Promise.all([
    db
      .select({ month: extractMonth(visits.date), visitCount: count() })
      .from(visits)
      .where(eq(visits.deleted, false))
      .groupBy(totals => totals.month),
    // SQLite keeps the order of a cross join, so it reads only the visits of the few studies.
    db
      .select({ month: extractMonth(visits.date), studyCount: countDistinct(contacts.id) })
      .from(contacts)
      .crossJoin(visits)
      .where(IS_STUDY_VISIT)
      .groupBy(totals => totals.month),
  ]);
  const studyCounts = new Map(studyRows.map(row => [row.month, row.studyCount]));
  return visitRows.map(row => ({ ...row, studyCount: studyCounts.get(row.month) ?? 0 }));
}
