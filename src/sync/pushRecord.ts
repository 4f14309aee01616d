// Pushes the record types that have a route of their own.
import type { Schemas } from '../api/schemas';
import type { PushOutcome } from '../database/syncRepository';
import type { TypedRecord } from '../domain/syncedRecords';
import type { SyncContext } from './SyncContext';
import {
  assertContentRefusal,
  buildAcceptedOutcome,
  buildRejectedOutcome,
  toRequestBody,
} from './pushOutcomes';

export async function pushRecord(
  context: SyncContext,
  sent: TypedRecord<'reports' | 'talks'>,
): Promise<PushOutcome> {
  try {
    return await (sent.type === 'reports' ? pushReport(context, sent) : pushTalk(context, sent));
  } catch (error) {
    assertContentRefusal(error);
    return buildRejectedOutcome(sent, error.code);
  }
}

async function pushReport(
  { api, signal }: SyncContext,
  sent: TypedRecord<'reports'>,
): Promise<PushOutcome> {
  // The server decides whether a submitted report is late.
  const status = sent.record.status === 'draft' ? 'draft' : 'submitted';
  const body = { ...toRequestBody(sent), status };
  const { data } = await api.post<Schemas['ReportResponse']>('/reports', body, { signal });
  return buildAcceptedOutcome(sent, data.outcome, data.report);
}

async function pushTalk(
  { api, signal }: SyncContext,
  sent: TypedRecord<'talks'>,
): Promise<PushOutcome> {
  const { id, deleted, updatedAt } = sent.record;
  const { data } = deleted
    ? await api.delete<Schemas['TalkResponse']>(`/talks/${id}`, { params: { updatedAt }, signal })
    : await api.put<Schemas['TalkResponse']>(`/talks/${id}`, toRequestBody(sent), { signal });
  return buildAcceptedOutcome(sent, data.outcome, data.talk ?? undefined);
}
