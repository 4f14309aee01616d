import { downloadBase64 } from '../api/client';
import {
  deleteUnreferencedPhotos,
  findPhoto,
  listMissingPhotoIds,
  listUploadablePhotoIds,
  savePhoto,
  setPhotoSyncState,
} from '../database/photoRepository';
import { AppError, type FailureCode } from '../domain/errors';
import type { SyncContext } from './SyncContext';
import { assertContentRefusal } from './pushOutcomes';

const TRANSFER_TIMEOUT_MS = 60_000;

// `contact_not_found` means that another phone dropped the photo after this cycle's pull.
const TEMPORARY_FAILURE_CODES: FailureCode[] = [
  'timeout',
  'no_connection',
  'server_error',
  'contact_not_found',
];

/** A temporary failure rejects only after the other photos were tried, to schedule a retry. */
export async function syncPhotos(
  context: SyncContext,
  idsMissingOnServer: string[],
): Promise<void> {
  const { database, signal } = context;
  await database.runTransaction(deleteUnreferencedPhotos);
  const uploadIds = await database.runQuery(listUploadablePhotoIds);
  const idsMissingOnPhone = await database.runQuery(listMissingPhotoIds);
  const downloadIds = idsMissingOnPhone.filter(id => !idsMissingOnServer.includes(id));

  let temporaryFailure: AppError | undefined;
  for (const id of [...uploadIds, ...downloadIds]) {
    // Records must not wait for a long queue of photos. The queued cycle transfers the rest.
    if (signal.aborted || context.hasQueuedCycle()) {
      break;
    }
    try {
      await (uploadIds.includes(id) ? uploadPhoto(context, id) : downloadPhoto(context, id));
    } catch (error) {
      if (!isTemporaryFailure(error)) {
        throw error;
      }
      temporaryFailure = error;
    }
  }
  if (temporaryFailure) {
    throw temporaryFailure;
  }
}

async function uploadPhoto(context: SyncContext, id: string): Promise<void> {
  const { database } = context;
  const base64 = await database.runQuery(transaction => findPhoto(transaction, id));
  if (base64 === null) {
    return; // The member removed the photo during an earlier transfer.
  }
  const rejectionCode = await postPhoto(context, id, base64);
  await database.runTransaction(transaction =>
    setPhotoSyncState(transaction, id, rejectionCode ? 'rejected' : 'synced', rejectionCode),
  );
  context.onTablesChanged(['photos']);
}

/** Resolves the error code if the server refuses the image, and null if it stores it. */
async function postPhoto(
  { api, files, signal }: SyncContext,
  id: string,
  base64: string,
): Promise<string | null> {
  const form = new FormData();
  form.append('id', id);
  files.appendToForm(form, 'file', { name: `${id}.jpg`, mimeType: 'image/jpeg', base64 });
  try {
    await api.postForm('/photos', form, { signal, timeout: TRANSFER_TIMEOUT_MS });
    return null;
  } catch (error) {
    if (isTemporaryFailure(error)) {
      throw error;
    }
    assertContentRefusal(error);
    return error.code;
  }
}

async function downloadPhoto(context: SyncContext, id: string): Promise<void> {
  const base64 = await fetchPhoto(context, id);
  if (base64 !== null) {
    await context.database.runTransaction(transaction =>
      savePhoto(transaction, { id, base64, syncState: 'synced' }),
    );
    context.onTablesChanged(['photos']);
  }
}

/** Resolves null if the server no longer holds the photo. */
async function fetchPhoto({ api, signal }: SyncContext, id: string): Promise<string | null> {
  try {
    return await downloadBase64(api, `/photos/${id}`, { signal, timeout: TRANSFER_TIMEOUT_MS });
  } catch (error) {
    assertContentRefusal(error);
    return null;
  }
}

function isTemporaryFailure(error: unknown): error is AppError {
  return error instanceof AppError && TEMPORARY_FAILURE_CODES.includes(error.code);
}
