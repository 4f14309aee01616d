import {
  listUnsyncedRecords,
  savePushOutcomes,
  type PushOutcome,
} from '../database/syncRepository';
import type { SyncContext } from './SyncContext';
import { pullChanges } from './pullChanges';
import { isBatchRecord, pushBatch } from './pushBatch';
import { pushRecord } from './pushRecord';
import { splitIntoBatches } from './splitIntoBatches';
import { syncPhotos } from './syncPhotos';

/** Runs one cycle. If it rejects, every record without a push result is still pending. */
export async function runSync(context: SyncContext): Promise<void> {
  await pushChanges(context);
  const { missingPhotoIds } = await pullChanges(context);
  await context.onPullCompleted();
  await syncPhotos(context, missingPhotoIds);
}

async function pushChanges(context: SyncContext): Promise<void> {
  const unsyncedRecords = await context.database.runQuery(listUnsyncedRecords);
  const pendingRecords = unsyncedRecords.filter(({ record }) => record.syncState === 'pending');
  for (const batch of splitIntoBatches(pendingRecords.filter(isBatchRecord))) {
    await saveOutcomes(context, await pushBatch(context, batch));
  }
  for (const record of pendingRecords.filter(pending => !isBatchRecord(pending))) {
    await saveOutcomes(context, [await pushRecord(context, record)]);
  }
}

async function saveOutcomes(context: SyncContext, outcomes: PushOutcome[]): Promise<void> {
  await context.database.runTransaction(transaction => savePushOutcomes(transaction, outcomes));
  context.onTablesChanged([...new Set(outcomes.map(({ sent }) => sent.type))]);
}
