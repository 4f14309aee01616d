import { wrap } from 'comlink';
import type { DatabaseConnection, DatabaseDriver } from '../../src/platform/services';
import type { DatabaseWorker } from './databaseWorker';

const worker = wrap<DatabaseWorker>(
  new Worker(new URL('./databaseWorker.ts', import.meta.url), { type: 'module' }),
);

const connection: DatabaseConnection = {
  executeStatement: (sql, parameters) => worker.executeStatement(sql, parameters),
};

export const databaseDriver: DatabaseDriver = {
  hasDatabase: () => worker.hasFile(),
  async openDatabase() {
    await worker.openFile();
    return connection;
  },
  deleteDatabase: () => worker.deleteFile(),
};
