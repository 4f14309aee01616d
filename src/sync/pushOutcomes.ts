import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/schemas';
import type { PushOutcome } from '../database/syncRepository';
import { isDeleted, type SyncedRecord, type TypedRecord } from '../domain/syncedRecords';

/** Drops the columns that exist only on the phone. */
export function toRequestBody({ record }: TypedRecord): object {
  return { ...record, syncState: undefined, rejectionCode: undefined };
}

export function buildAcceptedOutcome(
  sent: TypedRecord,
  outcome: Schemas['Outcome'],
  storedCopy: SyncedRecord = sent.record,
): PushOutcome {
  // When two phones delete the same record, nothing is lost, so there is no conflict to report.
  const isEditLost = outcome === 'superseded' && !(isDeleted(sent.record) && isDeleted(storedCopy));
  const syncState = isEditLost ? 'conflict' : 'synced';
  return { sent, result: { ...storedCopy, syncState, rejectionCode: null } };
}

export function buildRejectedOutcome(sent: TypedRecord, rejectionCode: string | null): PushOutcome {
  return { sent, result: { ...sent.record, syncState: 'rejected', rejectionCode } };
}

/** Rethrows every error after which the pushed records must stay pending. */
export function assertContentRefusal(error: unknown): asserts error is ApiError {
  if (!(error instanceof ApiError && error.isContentRefusal())) {
    throw error;
  }
}
