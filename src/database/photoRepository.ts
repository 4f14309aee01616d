import { and, eq, inArray, isNotNull, isNull, ne, notInArray, sql } from 'drizzle-orm';
import type { SyncState } from '../domain/records';
import type { Change } from '../domain/syncedRecords';
import type { Transaction } from './Database';
import { contacts, photos } from './schema';

/** Resolves the image in base64, or null if this phone doesn't hold it. */
export async function findPhoto({ db }: Transaction, id: string): Promise<string | null> {
  const [row] = await db.select({ base64: photos.base64 }).from(photos).where(eq(photos.id, id));
  return row?.base64 ?? null;
}

/** An id always names the same image, so saving it again changes nothing. */
export async function savePhoto(
  { db }: Transaction,
  photo: typeof photos.$inferInsert,
): Promise<void> {
  await db.insert(photos).values(photo).onConflictDoNothing();
}

export async function setPhotoSyncState(
  { db }: Transaction,
  id: string,
  syncState: SyncState,
  rejectionCode: string | null = null,
): Promise<void> {
  await db.update(photos).set({ syncState, rejectionCode }).where(eq(photos.id, id));
}

/** Queues another upload. The server deletes a replaced photo, and a later edit can restore its id. */
export async function markPhotosPending({ db }: Transaction, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await db
      .update(photos)
      .set({ syncState: 'pending' })
      .where(and(inArray(photos.id, ids), eq(photos.syncState, 'synced')));
  }
}

export async function deletePhoto({ db }: Transaction, id: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, id));
}

export async function deleteUnreferencedPhotos({ db }: Transaction): Promise<void> {
  const referencedIds = db
    .select({ id: contacts.photoId })
    .from(contacts)
    .where(isNotNull(contacts.photoId));
  await db.delete(photos).where(notInArray(photos.id, referencedIds));
}

/** Lists the photos that only this phone holds, without their images. */
export async function listUnsyncedPhotos({ db }: Transaction): Promise<Change[]> {
  const { id, syncState, rejectionCode } = photos;
  const rows = await db
    .select({ id, syncState, rejectionCode, label: contacts.label })
    .from(photos)
    .innerJoin(contacts, eq(contacts.photoId, id))
    .where(inArray(syncState, ['pending', 'rejected']));
  return rows.map(record => ({ type: 'photos', record }));
}

/** The server accepts a photo only once it has stored the contact that references it. */
export async function listUploadablePhotoIds({ db }: Transaction): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .innerJoin(contacts, eq(contacts.photoId, photos.id))
    .where(
      and(
        eq(photos.syncState, 'pending'),
        ne(contacts.syncState, 'pending'),
        ne(contacts.syncState, 'rejected'),
      ),
    );
  return rows.map(({ id }) => id);
}

/** Lists the photos that a contact references and this phone doesn't hold. */
export async function listMissingPhotoIds({ db }: Transaction): Promise<string[]> {
  const rows = await db
    .select({ id: sql<string>`${contacts.photoId}` })
    .from(contacts)
    .leftJoin(photos, eq(photos.id, contacts.photoId))
    .where(and(isNotNull(contacts.photoId), isNull(photos.id)));
  return rows.map(({ id }) => id);
}
