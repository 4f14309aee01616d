// How far, and when, this phone last pulled.
import type { Instant } from '../domain/records';
import type { SettingsStorage } from '../platform/services';

const CURSOR_KEY = 'pullCursor';
const LAST_SYNCED_AT_KEY = 'lastSyncedAt';

/** The server's timestamp, in microseconds, up to which this phone has every record. */
export async function readPullCursor(storage: SettingsStorage): Promise<number> {
  return Number((await storage.getItem(CURSOR_KEY)) ?? 0);
}

export function savePullCursor(storage: SettingsStorage, cursor: number): Promise<void> {
  return storage.setItem(CURSOR_KEY, String(cursor));
}

export function resetPullCursor(storage: SettingsStorage): Promise<void> {
  return storage.removeItem(CURSOR_KEY);
}

export function readLastSyncedAt(storage: SettingsStorage): Promise<Instant | null> {
  return storage.getItem(LAST_SYNCED_AT_KEY);
}

export function saveLastSyncedAt(storage: SettingsStorage, instant: Instant): Promise<void> {
  return storage.setItem(LAST_SYNCED_AT_KEY, instant);
}
