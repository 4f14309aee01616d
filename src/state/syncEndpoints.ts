import { removeContactPhoto } from '../database/contactRepository';
import {
  deleteUnsyncedRecord,
  dismissConflict,
  listUnsyncedChanges,
  retryRejectedRecord,
  type RecordReference,
} from '../database/syncRepository';
import { CHANGE_TYPES, type Change } from '../domain/syncedRecords';
import { resetPullCursor } from '../sync/pullCursor';
import { getDatabase } from './AppContext';
import { localApi, readDatabase, tablesChanged, writeDatabase } from './localApi';
import { createQueryFunction } from './queryFunction';
import type { AppThunk } from './store';

/** Deletes the local row and pulls from the start, so that the server's copy, if any, returns. */
function discardRecord(reference: RecordReference): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { services, syncScheduler } = context;
    // A running cycle would save its own cursor over the reset.
    await syncScheduler.runExclusively(async () => {
      await resetPullCursor(services.settingsStorage);
      await getDatabase(context).runTransaction(transaction =>
        deleteUnsyncedRecord(transaction, reference),
      );
    });
    dispatch(tablesChanged([reference.type]));
    syncScheduler.requestSync();
  };
}

/** The contact must drop its reference too, or every phone would keep waiting for the photo. */
const discardPhoto = writeDatabase(['contacts', 'photos'], removeContactPhoto);

export const syncEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    listUnsyncedChanges: build.query<Change[], void>({
      queryFn: readDatabase(listUnsyncedChanges),
      providesTags: CHANGE_TYPES,
    }),
    retryRecord: build.mutation<void, RecordReference>({
      queryFn: writeDatabase([...CHANGE_TYPES], retryRejectedRecord),
    }),
    dismissConflict: build.mutation<void, RecordReference>({
      queryFn: writeDatabase([...CHANGE_TYPES], dismissConflict),
    }),
    discardRecord: build.mutation<void, RecordReference>({
      queryFn: (reference, api) =>
        reference.type === 'photos'
          ? discardPhoto(reference.key, api)
          : createQueryFunction(discardRecord)(reference, api),
    }),
  }),
});

export const {
  useListUnsyncedChangesQuery,
  useRetryRecordMutation,
  useDismissConflictMutation,
  useDiscardRecordMutation,
} = syncEndpoints;
