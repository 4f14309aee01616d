import { listUnsyncedRecords } from '../../../src/database/syncRepository';
import type { TypedRecord } from '../../../src/domain/syncedRecords';
import { startSession } from '../../../src/state/sessionThunks';
import { TestPhone } from '../../TestPhone';
import { DEFAULT_NOW } from '../../builders';
import { addCleanupTask } from '../../cleanup';
import { createTestServices } from '../../createTestServices';
import { api as devApi } from '../../devServer/devApi';
import { FaultProxy } from './FaultProxy';
import { EDITS } from './edits';

// A screen would show these refusals to the member, and nothing would be saved.
const REFUSAL_CODES = ['month_locked', 'deadline_passed', 'contact_deleted'];

export class SimulatedPhone extends TestPhone {
  /** Every version of a record that this phone saved. */
  readonly savedVersions: TypedRecord[] = [];
  isOffline = false;

  constructor(
    services,
    readonly proxy: FaultProxy,
    private readonly memberId: string,
  ) {
    super(services);
  }

  async signIn({ isExpired = false } = {}) {
    const { data } = await devApi.post('/dev/sessions', { memberId: this.memberId, isExpired });
    await this.store.dispatch(startSession(data));
  }

  async applyEdit({ name, value }) {
    try {
      const unsyncedRecords = await this.database.runTransaction(async transaction => {
        await EDITS[name](transaction, value, this.services.clock.getNow());
        return listUnsyncedRecords(transaction);
      });
      this.savedVersions.push(
        ...unsyncedRecords.filter(({ record }) => record.syncState === 'pending'),
      );
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) {
        throw error;
      }
    }
  }

  /** Signs in again if the app asks for that, then syncs. Does nothing while offline. */
  async attemptSync() {
    if (this.isOffline) {
      return;
    }
    if (!this.store.getState().session.token) {
      await this.signIn();
    }
    await this.runSync();
  }
}

export async function createSimulatedPhone(memberId: string): Promise<SimulatedPhone> {
  const proxy = new FaultProxy();
  const services = createTestServices(await proxy.startListening(), DEFAULT_NOW);
  addCleanupTask(() => services.databaseDriver.deleteDatabase());
  const phone = new SimulatedPhone(services, proxy, memberId);
  await phone.signIn();
  return phone;
}
