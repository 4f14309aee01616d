import type { ApiClient } from '../api/client';
import type { Database } from '../database/Database';
import type { Profile } from '../domain/records';
import type { ChangeType } from '../domain/syncedRecords';
import type { Files, SettingsStorage } from '../platform/services';

/** What one sync cycle works on, and how it reports its progress. */
export interface SyncContext {
  api: ApiClient;
  database: Database;
  settingsStorage: SettingsStorage;
  files: Files;
  signal: AbortSignal;
  hasQueuedCycle(): boolean;
  onTablesChanged(tables: ChangeType[]): void;
  onProfileChanged(profile: Profile): void;
  onPagePulled(recordCount: number): void;
  onPullCompleted(): Promise<void>;
}
