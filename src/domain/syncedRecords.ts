import type {
  Contact,
  Instant,
  LogEntry,
  MonthSetting,
  Report,
  Stored,
  Talk,
  Visit,
} from './records';

export interface RecordByType {
  logEntries: LogEntry;
  contacts: Contact;
  visits: Visit;
  monthSettings: MonthSetting;
  reports: Report;
  talks: Talk;
}

export type RecordType = keyof RecordByType;
export type SyncedRecord = RecordByType[RecordType];

/** In push order: the server refuses a visit that arrives before its contact. */
export const RECORD_TYPES = [
  'logEntries',
  'contacts',
  'visits',
  'monthSettings',
  'reports',
  'talks',
] as const satisfies RecordType[];

/** A stored record tagged with its type, so that checking `type` narrows `record`. */
export type TypedRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: { type: Key; record: Stored<RecordByType[Key]> };
}[Type];

/** What can wait to be synced: a record, or a photo with the label of its contact. */
export type Change =
  TypedRecord | { type: 'photos'; record: Stored<{ id: string; label: string }> };
export type ChangeType = Change['type'];

export const CHANGE_TYPES = [...RECORD_TYPES, 'photos'] as const satisfies ChangeType[];

/** A member has one record of each per-month type for a month, so the month is its key. */
export function getRecordKey(record: { id: string } | { month: string }): string {
  return 'month' in record ? record.month : record.id;
}

/** Stamps an edit later than the version that it replaces, even when the phone's clock is slow. */
export function getEditTimestamp(now: Date, previousUpdatedAt?: Instant): Instant {
  const earliestTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

export function isDeleted(record: SyncedRecord | Change['record']): boolean {
  return 'deleted' in record && record.deleted;
}

/** Whether only this phone has the record's content. A conflicting row holds the server's copy. */
export function isUnsent({ record }: Change): boolean {
  return record.syncState === 'pending' || record.syncState === 'rejected';
}
