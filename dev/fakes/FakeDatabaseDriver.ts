import initSqlJs, { type Database } from 'sql.js';
import type { DatabaseConnection, DatabaseDriver, SqlValue } from '../../src/platform/services';
import { executeSqlJsStatement } from './executeSqlJsStatement';

/** A real SQLite database in memory. It refuses a wrong key but does not encrypt its pages. */
export class FakeDatabaseDriver implements DatabaseDriver, DatabaseConnection {
  file: { database: Database; key: string } | null = null;
  /** While true, every write fails as it does on a full disk. */
  isDiskFull = false;

  async hasDatabase(): Promise<boolean> {
    return this.file !== null;
  }

  async openDatabase(key: string): Promise<DatabaseConnection> {
    const sqlJs = await initSqlJs();
    this.file ??= { database: new sqlJs.Database(), key };
    if (key !== this.file.key) {
      throw new Error('file is not a database');
    }
    return this;
  }

  async deleteDatabase(): Promise<void> {
    this.file?.database.close();
    this.file = null;
  }

  async executeStatement(sql: string, parameters: SqlValue[] = []): Promise<SqlValue[][]> {
    if (!this.file) {
      throw new Error('The database is closed.');
    }
    if (this.isDiskFull && /^(insert|update|delete)/i.test(sql)) {
      throw new Error('database or disk is full');
    }
    return executeSqlJsStatement(this.file.database, sql, parameters);
  }
}
