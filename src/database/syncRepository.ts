// The transitions of `syncState`.
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Role, Stored, SyncState } from '../domain/records';
import {
  CHANGE_TYPES,
  getRecordKey,
  RECORD_TYPES,
  type Change,
  type ChangeType,
  type RecordByType,
  type RecordType,
  type SyncedRecord,
  type TypedRecord,
} from '../domain/syncedRecords';
import type { Transaction } from './Database';
import { listUnsyncedPhotos } from './photoRepository';
import { RECORD_TABLES, selectRecords, upsertRecords } from './recordRepository';
import { IS_UNSYNCED, photos } from './schema';

/** A record as it was pushed, and the row that the server's response turns it into. */
export interface PushOutcome {
  sent: TypedRecord;
  result: Stored<SyncedRecord>;
}

export interface RecordReference {
  type: ChangeType;
  key: string;
}

const CHANGE_TABLES = { ...RECORD_TABLES, photos: { table: photos, keyColumn: photos.id } };

export async function listUnsyncedChanges(transaction: Transaction): Promise<Change[]> {
  return [...(await listUnsyncedRecords(transaction)), ...(await listUnsyncedPhotos(transaction))];
}

/** Lists pending, conflicting and rejected records, in push order. */
export async function listUnsyncedRecords(transaction: Transaction): Promise<TypedRecord[]> {
  const unsyncedRecords: TypedRecord[] = [];
  for (const type of await listUnsyncedTypes(transaction)) {
    const { table } = RECORD_TABLES[type];
    for (const record of await selectRecords(transaction, type, IS_UNSYNCED, table.updatedAt)) {
      unsyncedRecords.push({ type, record } as TypedRecord);
    }
  }
  return unsyncedRecords;
}

/** Most tables have no unsynced row, so one statement finds those that are worth reading. */
async function listUnsyncedTypes({ db }: Transaction): Promise<RecordType[]> {
  const columns = RECORD_TYPES.map(
    type => sql`exists (select 1 from ${RECORD_TABLES[type].table} where ${IS_UNSYNCED})`,
  );
  const flags = await db.get<number[]>(sql`select ${sql.join(columns, sql`, `)}`);
  return RECORD_TYPES.filter((_type, index) => flags[index]);
}

/** A row that was edited while its push was in flight is left pending. */
export async function savePushOutcomes(
  transaction: Transaction,
  outcomes: PushOutcome[],
): Promise<void> {
  for (const type of new Set(outcomes.map(({ sent }) => sent.type))) {
    const { table, keyColumn } = RECORD_TABLES[type];
    const outcomesOfType = outcomes.filter(({ sent }) => sent.type === type);
    const sentKeys = outcomesOfType.map(({ sent }) => getRecordKey(sent.record));
    const rows = await transaction.db
      .select({ key: keyColumn, updatedAt: table.updatedAt })
      .from(table)
      .where(inArray(keyColumn, sentKeys));
    const updatedAtByKey = new Map(rows.map(row => [row.key, row.updatedAt]));
    const results = outcomesOfType
      .filter(({ sent }) => updatedAtByKey.get(getRecordKey(sent.record)) === sent.record.updatedAt)
      .map(({ result }) => result);
    await upsertRecords(transaction, type, results);
  }
}

/**
 * Pending and rejected rows hold the member's own data, so a pull skips them; pushing a pending row
 * returns the server's copy if that one wins. A conflict notice stays until it is dismissed.
 */
export async function savePulledRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  pulledRecords: RecordByType[Type][],
): Promise<void> {
  const { table, keyColumn } = RECORD_TABLES[type];
  const unsyncedRows = await transaction.db
    .select({ key: keyColumn, syncState: table.syncState })
    .from(table)
    .where(IS_UNSYNCED);
  const syncStateByKey = new Map(unsyncedRows.map(row => [row.key, row.syncState as SyncState]));
  const records = pulledRecords
    .map(record => ({
      ...record,
      syncState: syncStateByKey.get(getRecordKey(record)) ?? 'synced',
      rejectionCode: null,
    }))
    .filter(({ syncState }) => syncState === 'synced' || syncState === 'conflict');
  await upsertRecords(transaction, type, records);
}

/** Queues all that `role` may write. `updatedAt` stays, so the latest edit still wins. */
export async function markAllPending({ db }: Transaction, role: Role): Promise<void> {
  const writableTypes = CHANGE_TYPES.filter(type => type !== 'talks' || role === 'secretary');
  for (const type of writableTypes) {
    await db.update(CHANGE_TABLES[type].table).set({ syncState: 'pending', rejectionCode: null });
  }
}

export function retryRejectedRecord(
  transaction: Transaction,
  reference: RecordReference,
): Promise<void> {
  return changeSyncState(transaction, reference, 'rejected', 'pending');
}

export function dismissConflict(
  transaction: Transaction,
  reference: RecordReference,
): Promise<void> {
  return changeSyncState(transaction, reference, 'conflict', 'synced');
}

/** The caller resets the pull cursor first, so that the server's copy returns. */
export async function deleteUnsyncedRecord(
  { db }: Transaction,
  { type, key }: RecordReference,
): Promise<void> {
  const { table, keyColumn } = CHANGE_TABLES[type];
  await db.delete(table).where(and(eq(keyColumn, key), IS_UNSYNCED));
}

async function changeSyncState(
  { db }: Transaction,
  { type, key }: RecordReference,
  currentState: SyncState,
  nextState: SyncState,
): Promise<void> {
  const { table, keyColumn } = CHANGE_TABLES[type];
  await db
    .update(table)
    .set({ syncState: nextState, rejectionCode: null })
    .where(and(eq(keyColumn, key), eq(table.syncState, currentState)));
}
