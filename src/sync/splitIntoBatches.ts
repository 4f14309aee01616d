import { Buffer } from 'buffer';
import { MAX_RECORDS_PER_PUSH, MAX_REQUEST_BYTES } from '../domain/limits';

// The margin is for the JSON around the records.
const MAX_BATCH_BYTES = MAX_REQUEST_BYTES - 10_000;

/** Splits records, in order, into batches that each fit one push request. */
export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batches: Item[][] = [];
  let batchByteCount = 0;
  for (const item of items) {
    const byteCount = Buffer.byteLength(JSON.stringify(item));
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_RECORDS_PER_PUSH &&
      batchByteCount + byteCount <= MAX_BATCH_BYTES
    ) {
      batch.push(item);
      batchByteCount += byteCount;
    } else {
      batches.push([item]);
      batchByteCount = byteCount;
    }
  }
  return batches;
}
