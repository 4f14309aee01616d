// SQLite for the preview. As on a phone, it runs off the JavaScript thread. It is not encrypted.
import { expose } from 'comlink';
import { del, get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqlValue } from '../../src/platform/services';
import { executeSqlJsStatement } from '../fakes/executeSqlJsStatement';

const FILE_KEY = 'database';

let database: Database | null = null;
let hasUnsavedChanges = false;

const databaseWorker = {
  async hasFile(): Promise<boolean> {
    return database !== null || (await get(FILE_KEY)) !== undefined;
  },

  async openFile(): Promise<void> {
    const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
    const bytes = await get<Uint8Array>(FILE_KEY);
    database ??= new sqlJs.Database(bytes);
  },

  async deleteFile(): Promise<void> {
    database?.close();
    database = null;
    await del(FILE_KEY);
  },

  async executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    if (!database) {
      throw new Error('The database is closed.');
    }
    const rows = executeSqlJsStatement(database, sql, parameters);
    hasUnsavedChanges ||= /^(create|alter|insert|update|delete)/i.test(sql);
    if (sql === 'commit' && hasUnsavedChanges) {
      hasUnsavedChanges = false;
      await set(FILE_KEY, database.export());
    }
    return rows;
  },
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
