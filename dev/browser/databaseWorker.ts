// SQLite for the preview. As on a phone, it runs off the JavaScript thread. It is not encrypted.
import { expose } from 'comlink';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqlValue } from '../../src/platform/services';
import { executeSqlJsStatement } from '../fakes/executeSqlJsStatement';
import {
  appendTransaction,
  deleteDatabaseFile,
  hasDatabaseFile,
  readDatabaseFile,
  saveSnapshot,
  type Statement,
} from './databaseFile';

const SNAPSHOT_DELAY_MS = 2000;
const WRITE_PATTERN = /^\s*(create|alter|drop|insert|update|delete|pragma user_version =)/i;

const sqlJsModule = initSqlJs({ locateFile: () => wasmUrl });

let database: Database | null = null;
/** The writes of the open transaction, or null if none is open. */
let uncommittedWrites: Statement[] | null = null;
let snapshotTimer: ReturnType<typeof setTimeout> | undefined;

async function loadDatabase(): Promise<Database> {
  const [sqlJs, file] = await Promise.all([sqlJsModule, readDatabaseFile()]);
  const loadedDatabase = new sqlJs.Database(file?.snapshot);
  if (!file) {
    await saveSnapshot(loadedDatabase.export());
  }
  for (const { sql, parameters } of file?.statements ?? []) {
    executeSqlJsStatement(loadedDatabase, sql, parameters);
  }
  return loadedDatabase;
}

function scheduleSnapshot(): void {
  clearTimeout(snapshotTimer);
  snapshotTimer = setTimeout(() => {
    // `export` reopens the connection, which would roll back an open transaction.
    if (uncommittedWrites) {
      scheduleSnapshot();
    } else if (database) {
      saveSnapshot(database.export());
    }
  }, SNAPSHOT_DELAY_MS);
}

async function persistStatement(statement: Statement): Promise<void> {
  if (statement.sql === 'begin') {
    uncommittedWrites = [];
  } else if (WRITE_PATTERN.test(statement.sql)) {
    uncommittedWrites?.push(statement);
  } else if (statement.sql === 'commit' || statement.sql === 'rollback') {
    const writes = uncommittedWrites;
    uncommittedWrites = null;
    if (statement.sql === 'commit' && writes?.length) {
      await appendTransaction(writes);
      scheduleSnapshot();
    }
  }
}

const databaseWorker = {
  hasFile: hasDatabaseFile,

  async openFile(): Promise<void> {
    const loadedDatabase = await loadDatabase();
    database ??= loadedDatabase;
  },

  async deleteFile(): Promise<void> {
    database?.close();
    database = null;
    await deleteDatabaseFile();
  },

  async executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    if (!database) {
      throw new Error('The database is closed.');
    }
    const rows = executeSqlJsStatement(database, sql, parameters);
    await persistStatement({ sql, parameters });
    return rows;
  },
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
