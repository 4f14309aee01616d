import type { Database } from '../database/Database';
import {
  openExistingDatabase,
  readSecret,
  type StorageServices,
} from '../database/databaseLifecycle';
import { getCurrentMonthSummary } from '../database/monthRepository';
import { findProfile } from '../database/profileRepository';
import { applyLanguage } from '../i18n';
import type { Services, WidgetContent } from '../platform/services';
import { readSettings } from '../state/settingsSlice';
import { readLastSyncedAt } from '../sync/pullCursor';

export type WidgetServices = StorageServices &
  Pick<Services, 'clock' | 'deviceLocale' | 'settingsStorage'>;

export async function readWidgetContent(
  database: Database,
  { clock, settingsStorage }: WidgetServices,
): Promise<WidgetContent> {
  // Until the first sync ends, the database holds only part of the month's hours.
  if ((await readLastSyncedAt(settingsStorage)) === null) {
    return { status: 'unavailable' };
  }
  return database.runQuery<WidgetContent>(async transaction => {
    const profile = await findProfile(transaction);
    if (!profile?.member.active) {
      return { status: 'signedOut' };
    }
    const summary = await getCurrentMonthSummary(transaction, profile, clock);
    const { month, totalMinutes, goalHours } = summary;
    return { status: 'ready', month, totalMinutes, goalHours };
  });
}

/** For a task that Android runs while the app is closed, so that there is no store. */
export async function loadContentWithoutApp(services: WidgetServices): Promise<WidgetContent> {
  try {
    const { language } = await readSettings(services.settingsStorage);
    await applyLanguage(language, services.deviceLocale);
    const token = await readSecret(services.keystore, 'sessionToken');
    // A running app shares this connection, so it is never closed here.
    const database = token ? await openExistingDatabase(services) : null;
    return database ? await readWidgetContent(database, services) : { status: 'signedOut' };
  } catch (error) {
    // The previous image could show another month's hours, so the failure replaces it.
    console.error(error);
    return { status: 'unavailable' };
  }
}
