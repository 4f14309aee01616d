import { and, desc, eq, gte, lt, max, or } from 'drizzle-orm';
import type { Instant, Stored, Talk } from '../domain/records';
import type { TalkInput, TalkPeriod } from '../domain/talks';
import type { Transaction } from './Database';
import { findRecord, saveLocalEdit, selectRecords } from './recordRepository';
import { talks } from './schema';

export interface TalkFilter {
  period: TalkPeriod;
  startOfToday: Instant;
}

// A talk whose deletion the server refused still takes place.
const IS_SCHEDULED = or(eq(talks.deleted, false), eq(talks.syncState, 'rejected'));

/** The talk that is nearest to today comes first. */
export function listTalks(
  transaction: Transaction,
  { period, startOfToday }: TalkFilter,
): Promise<Stored<Talk>[]> {
  const isUpcoming = period === 'upcoming';
  const isInPeriod = isUpcoming ? gte(talks.date, startOfToday) : lt(talks.date, startOfToday);
  const order = isUpcoming ? talks.date : desc(talks.date);
  return selectRecords(transaction, 'talks', and(IS_SCHEDULED, isInPeriod), order, talks.id);
}

export async function findLatestTalkDate({ db }: Transaction): Promise<Instant | null> {
  const [row] = await db
    .select({ date: max(talks.date) })
    .from(talks)
    .where(eq(talks.deleted, false));
  return row?.date ?? null;
}

export async function saveTalk(
  transaction: Transaction,
  input: TalkInput,
  now: Date,
): Promise<void> {
  // The server sets `updatedBy` from the session.
  await saveLocalEdit(transaction, 'talks', { ...input, updatedBy: null, deleted: false }, now);
}

export async function deleteTalk(transaction: Transaction, id: string, now: Date): Promise<void> {
  const talk = await findRecord(transaction, 'talks', id);
  if (talk && !talk.deleted) {
    await saveLocalEdit(transaction, 'talks', { ...talk, deleted: true }, now);
  }
}
