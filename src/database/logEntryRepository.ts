import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { getMonthOfDate } from '../domain/calendar';
import { AppError } from '../domain/errors';
import { validateLogEntry, type DayTotals, type LogEntryInput } from '../domain/logEntries';
import type { CalendarDate, LogEntry, Month, Stored } from '../domain/records';
import type { Transaction } from './Database';
import { isInMonth } from './monthRepository';
import { findRecord, saveLocalEdit, selectRecords } from './recordRepository';
import { assertMonthUnlocked } from './reportRepository';
import { logEntries, visits } from './schema';

export interface DayTotalsQuery {
  date: CalendarDate;
  excludedEntryId: string;
}

/** Newest date first. */
export function listMonthEntries(
  transaction: Transaction,
  month: Month,
): Promise<Stored<LogEntry>[]> {
  const condition = and(eq(logEntries.deleted, false), isInMonth(logEntries.date, month));
  return selectRecords(
    transaction,
    'logEntries',
    condition,
    desc(logEntries.date),
    desc(logEntries.updatedAt),
  );
}

export async function findLogEntry(
  transaction: Transaction,
  id: string,
): Promise<Stored<LogEntry> | null> {
  const entry = await findRecord(transaction, 'logEntries', id);
  return entry?.deleted ? null : entry;
}

export async function getDayTotals(
  { db }: Transaction,
  { date, excludedEntryId }: DayTotalsQuery,
): Promise<DayTotals> {
  const [totals] = await db
    .select({
      minutes: sql<number>`total(${logEntries.minutes})`,
      returnVisits: sql<number>`total(${logEntries.returnVisits})`,
      visitCount: db.$count(visits, and(eq(visits.deleted, false), eq(visits.date, date))),
    })
    .from(logEntries)
    .where(
      and(
        eq(logEntries.deleted, false),
        eq(logEntries.date, date),
        ne(logEntries.id, excludedEntryId),
      ),
    );
  // An aggregate without GROUP BY returns exactly one row.
  return totals as DayTotals;
}

/** Creates or changes an entry. Saving a deleted entry again restores it. */
export async function saveLogEntry(
  transaction: Transaction,
  entry: LogEntryInput,
  now: Date,
): Promise<void> {
  const { id, date } = entry;
  const previousEntry = await findLogEntry(transaction, id);
  if (previousEntry) {
    await assertMonthUnlocked(transaction, getMonthOfDate(previousEntry.date));
  }
  await assertMonthUnlocked(transaction, getMonthOfDate(date));

  const dayTotals = await getDayTotals(transaction, { date, excludedEntryId: id });
  const errorCode = validateLogEntry(entry, dayTotals.minutes);
  if (errorCode) {
    throw new AppError(errorCode, `The log entry with id ${id} is invalid: ${errorCode}.`);
  }
  await saveLocalEdit(transaction, 'logEntries', { ...entry, deleted: false }, now);
}

/** Resolves the entry as it was, which Undo saves again. */
export async function deleteLogEntry(
  transaction: Transaction,
  id: string,
  now: Date,
): Promise<LogEntry | null> {
  const entry = await findLogEntry(transaction, id);
  if (entry) {
    await assertMonthUnlocked(transaction, getMonthOfDate(entry.date));
    await saveLocalEdit(transaction, 'logEntries', { ...entry, note: null, deleted: true }, now);
  }
  return entry;
}
