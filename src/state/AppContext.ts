import type { Database } from '../database/Database';
import { AppError } from '../domain/errors';
import type { PushGateway, Services } from '../platform/services';
import type { LiveConnection } from '../sync/LiveConnection';
import type { SyncScheduler } from '../sync/SyncScheduler';

/** The objects that cannot live in the store. Thunks, listeners and endpoints get it as `extra`. */
export interface AppContext {
  readonly services: Services;
  readonly syncScheduler: SyncScheduler;
  readonly liveConnection: LiveConnection;
  readonly pushGateway: PushGateway;
  /** Null while no member's data is on this phone. */
  database: Database | null;
}

export function getDatabase({ database }: AppContext): Database {
  if (!database) {
    throw new AppError('signed_out', 'The database is not open.');
  }
  return database;
}
