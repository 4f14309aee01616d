import { DrizzleQueryError } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { AppError } from '../domain/errors';
import type { DatabaseConnection, SqlValue } from '../platform/services';
import type { FieldCipher } from './fieldCipher';

/** What a repository function needs. It is valid only until its callback settles. */
export interface Transaction {
  db: BaseSQLiteDatabase<'async', SqliteRemoteResult>;
  cipher: FieldCipher;
}

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

/** Neither promise rejects. */
interface Queue {
  writesSettled: Promise<void>;
  operationsSettled: Promise<void>;
}

// The queue belongs to the connection, which the widget's task can share with the running app.
const queueByConnection = new WeakMap<DatabaseConnection, Queue>();

/** Runs operations on one connection, in order. A write runs alone; consecutive reads overlap. */
export class Database {
  private readonly db: Transaction['db'];
  private readonly queue: Queue;

  constructor(
    private readonly connection: DatabaseConnection,
    private readonly cipher: FieldCipher,
  ) {
    this.queue = queueByConnection.get(connection) ?? {
      writesSettled: Promise.resolve(),
      operationsSettled: Promise.resolve(),
    };
    queueByConnection.set(connection, this.queue);
    this.db = drizzle(
      async (sql, parameters, method) => {
        const rows = await connection.executeStatement(sql, parameters);
        // For `get`, Drizzle expects the first row itself, or undefined if there is none.
        return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
      },
      undefined, // No batch callback. Drizzle reads `casing` only from its third argument.
      { casing: 'snake_case' },
    );
  }

  /** Runs reads. No write can come between them, so they need no BEGIN and COMMIT. */
  runQuery<Result>(operation: Operation<Result>): Promise<Result> {
    return this.enqueueTask(this.queue.writesSettled, () =>
      operation({ db: this.db, cipher: this.cipher }),
    );
  }

  /** Commits all of `operation`'s writes, or none of them if it rejects. */
  runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    const result = this.enqueueTask(this.queue.operationsSettled, () =>
      this.db.transaction(db => operation({ db, cipher: this.cipher })),
    );
    this.queue.writesSettled = this.queue.operationsSettled;
    return result;
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.operationsSettled;
  }

  private enqueueTask<Result>(
    precondition: Promise<void>,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = precondition.then(task).catch(rethrowWithoutBoundValues);
    this.queue.operationsSettled = waitUntilSettled([this.queue.operationsSettled, result]);
    return result;
  }
}

async function waitUntilSettled(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}

/** Drizzle's error messages list the bound values, which are the member's private data. */
function rethrowWithoutBoundValues(error: unknown): never {
  if (error instanceof DrizzleQueryError) {
    throw new AppError('storage_failed', `A SQLite statement failed: ${error.cause?.message}`);
  }
  throw error;
}
