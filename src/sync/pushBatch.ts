// Pushes the record types that share `POST /sync/push`.
import type { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/schemas';
import type { PushOutcome } from '../database/syncRepository';
import { getRecordKey, type SyncedRecord, type TypedRecord } from '../domain/syncedRecords';
import type { SyncContext } from './SyncContext';
import {
  assertContentRefusal,
  buildAcceptedOutcome,
  buildRejectedOutcome,
  toRequestBody,
} from './pushOutcomes';

const BATCH_TYPES = ['logEntries', 'contacts', 'visits', 'monthSettings'] as const;

type BatchRecord = TypedRecord<(typeof BATCH_TYPES)[number]>;

export function isBatchRecord(record: TypedRecord): record is BatchRecord {
  return BATCH_TYPES.some(type => type === record.type);
}

export async function pushBatch(
  context: SyncContext,
  batch: BatchRecord[],
): Promise<PushOutcome[]> {
  const { api, signal } = context;
  const body = Object.fromEntries(
    BATCH_TYPES.map(type => [type, batch.filter(sent => sent.type === type).map(toRequestBody)]),
  );
  try {
    const response = await api.post<Schemas['PushResponse']>('/sync/push', body, { signal });
    return readOutcomes(batch, response.data);
  } catch (error) {
    assertContentRefusal(error);
    const refusedRecords = findRefusedRecords(batch, error);
    const otherRecords = batch.filter(sent => !refusedRecords.includes(sent));
    return [
      ...refusedRecords.map(sent => buildRejectedOutcome(sent, error.code)),
      ...(otherRecords.length > 0 ? await pushBatch(context, otherRecords) : []),
    ];
  }
}

function readOutcomes(batch: BatchRecord[], response: Schemas['PushResponse']): PushOutcome[] {
  const resultByKey = new Map(response.results.map(result => [result.id, result]));
  const storedCopies = BATCH_TYPES.flatMap<SyncedRecord>(type => response[type]);
  const storedCopyByKey = new Map(storedCopies.map(copy => [getRecordKey(copy), copy]));
  return batch.flatMap(sent => {
    const key = getRecordKey(sent.record);
    const result = resultByKey.get(key);
    if (!result) {
      return [];
    }
    return result.outcome === 'rejected'
      ? buildRejectedOutcome(sent, result.code)
      : buildAcceptedOutcome(sent, result.outcome, storedCopyByKey.get(key));
  });
}

/** A path such as `visits.3.topic` names a record. A refusal that names none covers the batch. */
function findRefusedRecords(batch: BatchRecord[], error: ApiError): BatchRecord[] {
  const namedRecords = error.fieldErrors.flatMap(({ path }) => {
    const [type, index] = path.split('.');
    return batch.filter(sent => sent.type === type)[Number(index)] ?? [];
  });
  return namedRecords.length > 0 ? [...new Set(namedRecords)] : batch;
}
