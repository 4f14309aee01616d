// sql.js holds the database in memory. Like SQLite's write-ahead log, this stores a commit at a
// cost that depends on the transaction's size, and merges commits into the file later.
import { clear, createStore, promisifyRequest, values } from 'idb-keyval';
import type { SqlValue } from '../../src/platform/services';

export interface Statement {
  sql: string;
  parameters: SqlValue[];
}

interface DatabaseFile {
  snapshot: Uint8Array;
  /** The writes that were committed after `snapshot` was taken, oldest first. */
  statements: Statement[];
}

// Key 0 holds the snapshot, and each following key one transaction.
const store = createStore('database', 'records');

export async function hasDatabaseFile(): Promise<boolean> {
  return (await store('readonly', records => promisifyRequest(records.count()))) > 0;
}

export async function readDatabaseFile(): Promise<DatabaseFile | null> {
  const [snapshot, ...transactions] = await values(store);
  return snapshot ? { snapshot, statements: transactions.flat() } : null;
}

export function appendTransaction(statements: Statement[]): Promise<void> {
  return store('readwrite', async records => {
    records.put(statements, await promisifyRequest(records.count()));
    return promisifyRequest(records.transaction);
  });
}

/** Replaces the earlier snapshot and its transactions atomically. */
export function saveSnapshot(snapshot: Uint8Array): Promise<void> {
  return store('readwrite', records => {
    records.clear();
    records.put(snapshot, 0);
    return promisifyRequest(records.transaction);
  });
}

export function deleteDatabaseFile(): Promise<void> {
  return clear(store);
}
