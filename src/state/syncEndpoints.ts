import {
  deleteUnsyncedRecord,
  dismissConflict,
  listUnsyncedRecords,
  retryRejectedRecord,
  type RecordReference,
} from '../database/syncRepository';
import { RECORD_TYPES, type TypedRecord } from '../domain/syncedRecords';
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

export const syncEndpoints = localApi.injectEndpoints({
  endpoints: build => ({
    listUnsyncedRecords: build.query<TypedRecord[], void>({
      queryFn: readDatabase(listUnsyncedRecords),
      providesTags: RECORD_TYPES,
    }),
    retryRecord: build.mutation<void, RecordReference>({
      queryFn: writeDatabase([...RECORD_TYPES], retryRejectedRecord),
    }),
    dismissConflict: build.mutation<void, RecordReference>({
      queryFn: writeDatabase([...RECORD_TYPES], dismissConflict),
    }),
    discardRecord: build.mutation<void, RecordReference>({
      queryFn: createQueryFunction(discardRecord),
    }),
  }),
});

export const {
  useListUnsyncedRecordsQuery,
  useRetryRecordMutation,
  useDismissConflictMutation,
  useDiscardRecordMutation,
} = syncEndpoints;
