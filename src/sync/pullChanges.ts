import type { Schemas } from '../api/schemas';
import { listMissingPhotoIds, markPhotosPending } from '../database/photoRepository';
import { findProfile, saveProfile } from '../database/profileRepository';
import { savePulledRecords } from '../database/syncRepository';
import type { Profile } from '../domain/records';
import { RECORD_TYPES, type RecordType } from '../domain/syncedRecords';
import type { SyncContext } from './SyncContext';
import { readPullCursor, savePullCursor } from './pullCursor';

type Page = Schemas['PullResponse'];

export async function pullChanges(context: SyncContext): Promise<Pick<Page, 'missingPhotoIds'>> {
  const { database, settingsStorage } = context;
  const changedTypes = new Set<RecordType>();
  try {
    let page: Page;
    do {
      page = await fetchNextPage(context);
      const types = await savePage(database, page);
      types.forEach(type => changedTypes.add(type));
      await updateProfile(context, { member: page.member, congregation: page.congregation });
      // Saved last: if a write above fails, the next cycle pulls the same page again.
      await savePullCursor(settingsStorage, page.nextSince);
      context.onPagePulled(countRecords(page));
    } while (page.hasMore);
    return { missingPhotoIds: page.missingPhotoIds };
  } finally {
    // Reported once for all pages, so that screens do not reload during a long first sync.
    if (changedTypes.size > 0) {
      context.onTablesChanged([...changedTypes]);
    }
  }
}

async function fetchNextPage({
  api,
  database,
  settingsStorage,
  signal,
}: SyncContext): Promise<Page> {
  const since = await readPullCursor(settingsStorage);
  const lacksPhoto = (await database.runQuery(listMissingPhotoIds)).length > 0;
  const params = lacksPhoto ? { since, checkPhotos: true } : { since };
  const response = await api.get<Page>('/sync/pull', { params, signal });
  return response.data;
}

/** Resolves the record types that the page holds. */
async function savePage(database: SyncContext['database'], page: Page): Promise<RecordType[]> {
  const types = RECORD_TYPES.filter(type => page[type].length > 0);
  await database.runTransaction(async transaction => {
    for (const type of types) {
      await savePulledRecords(transaction, type, page[type]);
    }
    await markPhotosPending(transaction, page.missingPhotoIds);
  });
  return types;
}

async function updateProfile(
  { database, onProfileChanged }: SyncContext,
  profile: Profile,
): Promise<void> {
  const storedProfile = await database.runQuery(findProfile);
  if (JSON.stringify(profile) !== JSON.stringify(storedProfile)) {
    await database.runTransaction(transaction => saveProfile(transaction, profile));
    onProfileChanged(profile);
  }
}

function countRecords(page: Page): number {
  return RECORD_TYPES.reduce((count, type) => count + page[type].length, 0);
}
