import type { Database, Transaction } from '../src/database/Database';
import { saveLocalEdit, selectRecords } from '../src/database/recordRepository';
import type { RecordByType, RecordType } from '../src/domain/syncedRecords';
import { getDatabase } from '../src/state/AppContext';
import { exportLocalData } from '../src/state/accountThunks';
import { restoreSession, startSession } from '../src/state/sessionThunks';
import { createAppStore, type AppStore } from '../src/state/store';
import { requestSync } from '../src/state/syncThunks';
import { addCleanupTask } from './cleanup';
import { createTestServices, type TestServices } from './createTestServices';
import type { InMemoryServer } from './server/InMemoryServer';
import { startServer, type ServerOptions } from './startServer';

/** The real store, database and sync code, without screens, socket or network triggers. */
export class TestPhone {
  store: AppStore;

  constructor(readonly services: TestServices) {
    this.store = createAppStore(services);
    addCleanupTask(() => this.stopApp());
  }

  get database(): Database {
    return this.store.dispatch((_dispatch, _getState, context) => getDatabase(context));
  }

  /** Writes a pending edit without starting a sync. */
  saveRecord<Type extends RecordType>(type: Type, record: Omit<RecordByType[Type], 'updatedAt'>) {
    const now = this.services.clock.getNow();
    return this.database.runTransaction(transaction =>
      saveLocalEdit(transaction, type, record, now),
    );
  }

  /** Runs a repository's write function at the phone's time, without starting a sync. */
  runWrite<Argument, Result>(
    write: (transaction: Transaction, argument: Argument, now: Date) => Promise<Result>,
    argument: Argument,
  ) {
    const now = this.services.clock.getNow();
    return this.database.runTransaction(transaction => write(transaction, argument, now));
  }

  listRecords<Type extends RecordType>(type: Type) {
    return this.database.runQuery(transaction => selectRecords(transaction, type));
  }

  /** Runs the data export and parses the file that it shares. */
  async readExport() {
    await this.store.dispatch(exportLocalData());
    const [file] = this.services.shareSheet.sharedFiles;
    return JSON.parse(Buffer.from(file.base64, 'base64').toString());
  }

  runSync(): Promise<void> {
    return this.store.dispatch(requestSync());
  }

  stopApp(): Promise<void> {
    return this.store.dispatch((_dispatch, _getState, { syncScheduler }) =>
      syncScheduler.runExclusively(async () => {}),
    );
  }

  async restartApp(): Promise<void> {
    await this.stopApp();
    this.store = createAppStore(this.services);
    await this.store.dispatch(restoreSession());
  }
}

/** A phone that has signed in to `server` and finished its first sync. */
export async function signInPhone(server: InMemoryServer): Promise<TestPhone> {
  const phone = new TestPhone(createTestServices(server.url, server.clock.getNow().toISOString()));
  await phone.store.dispatch(startSession(server.createSession()));
  await phone.runSync();
  return phone;
}

/** For a test that needs only the phone, which holds what `options` gave its server. */
export async function createSyncedPhone(options?: ServerOptions): Promise<TestPhone> {
  return signInPhone(await startServer(options));
}
