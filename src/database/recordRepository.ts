// Reads and writes that are the same for every synced record type, field encryption included.
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Instant, Stored } from '../domain/records';
import {
  getEditTimestamp,
  getRecordKey,
  type RecordByType,
  type RecordType,
} from '../domain/syncedRecords';
import type { Transaction } from './Database';
import { contacts, logEntries, monthSettings, reports, talks, visits } from './schema';

type Row = Record<string, unknown>;

interface RecordTable {
  table: SQLiteTable & Record<'updatedAt' | 'syncState', SQLiteColumn>;
  keyColumn: SQLiteColumn;
  encryptedField?: 'address' | 'note';
}

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  logEntries: { table: logEntries, keyColumn: logEntries.id, encryptedField: 'note' },
  contacts: { table: contacts, keyColumn: contacts.id, encryptedField: 'address' },
  visits: { table: visits, keyColumn: visits.id, encryptedField: 'note' },
  monthSettings: { table: monthSettings, keyColumn: monthSettings.month },
  reports: { table: reports, keyColumn: reports.month },
  talks: { table: talks, keyColumn: talks.id },
};

/** The cipher blocks the JavaScript thread, which is free again while each statement runs. */
export const ROWS_PER_STATEMENT = 50;

export async function selectRecords<Type extends RecordType>(
  { db, cipher }: Transaction,
  type: Type,
  condition?: SQL,
  ...order: (SQLiteColumn | SQL)[]
): Promise<Stored<RecordByType[Type]>[]> {
  const rows = await db
    .select()
    .from(RECORD_TABLES[type].table)
    .where(condition)
    .orderBy(...order);
  const records: object[] = rows.map(row => mapEncryptedField(type, row, cipher.decryptText));
  return records as Stored<RecordByType[Type]>[];
}

/** Finds a record by its id or month. A deleted record is found too. */
export async function findRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  key: string,
): Promise<Stored<RecordByType[Type]> | null> {
  const [record] = await selectRecords(transaction, type, eq(RECORD_TABLES[type].keyColumn, key));
  return record ?? null;
}

/** Inserts or replaces records exactly as given. An edit by the member uses `saveLocalEdit`. */
export async function upsertRecords<Type extends RecordType>(
  { db, cipher }: Transaction,
  type: Type,
  records: Stored<RecordByType[Type]>[],
): Promise<void> {
  const { table, keyColumn } = RECORD_TABLES[type];
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map(field => [
      field,
      sql`excluded.${sql.identifier(toSnakeCase(field))}`,
    ]),
  );
  for (let index = 0; index < records.length; index += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(index, index + ROWS_PER_STATEMENT)
      .map(record => mapEncryptedField(type, record, cipher.encryptText));
    await db.insert(table).values(rows).onConflictDoUpdate({ target: keyColumn, set });
  }
}

/** Stores a new, changed or deleted record as pending, with its `updatedAt` stamped. */
export async function saveLocalEdit<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  fields: Omit<RecordByType[Type], 'updatedAt'>,
  now: Date,
): Promise<Stored<RecordByType[Type]>> {
  const edit = fields as RecordByType[Type];
  const previous = await findRecord(transaction, type, getRecordKey(edit));
  const record = { ...edit, ...getPendingColumns(now, previous?.updatedAt) };
  await upsertRecords(transaction, type, [record]);
  return record;
}

/** The sync columns of an edit that replaces the version stamped `previousUpdatedAt`. */
export function getPendingColumns(
  now: Date,
  previousUpdatedAt?: Instant,
): Stored<{ updatedAt: Instant }> {
  return {
    updatedAt: getEditTimestamp(now, previousUpdatedAt),
    syncState: 'pending',
    rejectionCode: null,
  };
}

function mapEncryptedField(type: RecordType, row: Row, transform: (text: string) => string): Row {
  const field = RECORD_TABLES[type].encryptedField;
  return field && typeof row[field] === 'string' ? { ...row, [field]: transform(row[field]) } : row;
}
