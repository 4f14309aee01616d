// The in-memory server's rules for pushed records and reports.
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/schemas';
import { toVisitTombstone } from '../../src/domain/contacts';
import { isPastDeadline, isReportOpen } from '../../src/domain/deadlines';
import { MAX_MINUTES_PER_DAY } from '../../src/domain/limits';
import type { Congregation, Contact, LogEntry, Report, Visit } from '../../src/domain/records';
import { getRecordKey } from '../../src/domain/syncedRecords';
import { groupByType, type RecordLists, type RecordStore } from './RecordStore';

type WriteResult = Omit<Schemas['PushResult'], 'id'>;

export function pushRecords(
  store: RecordStore,
  body: Partial<RecordLists>,
): Schemas['PushResponse'] {
  const writes = [
    ...(body.logEntries ?? []).map(record => ({
      type: 'logEntries' as const,
      record,
      ...pushLogEntry(store, record),
    })),
    ...(body.contacts ?? []).map(record => ({
      type: 'contacts' as const,
      record,
      ...pushContact(store, record),
    })),
    ...(body.visits ?? []).map(record => ({
      type: 'visits' as const,
      record,
      ...pushVisit(store, record),
    })),
    ...(body.monthSettings ?? []).map(record => ({
      type: 'monthSettings' as const,
      record,
      outcome: store.mergeRecord('monthSettings', record),
      code: null,
    })),
  ];
  const storedCopies = writes
    .filter(({ outcome }) => outcome === 'superseded')
    .map(({ type, record }) => ({
      type,
      record: store.findRecord(type, getRecordKey(record)) ?? record,
    }));
  const { logEntries, contacts, visits, monthSettings } = groupByType(storedCopies);
  const results = writes.map(({ record, outcome, code }) => ({
    id: getRecordKey(record),
    outcome,
    code,
  }));
  return { results, logEntries, contacts, visits, monthSettings };
}

function pushLogEntry(store: RecordStore, entry: LogEntry): WriteResult {
  const dayMinutes = [
    entry,
    ...store.listRecords('logEntries').filter(other => other.id !== entry.id),
  ]
    .filter(({ date, deleted }) => date === entry.date && !deleted)
    .reduce((sum, { minutes }) => sum + minutes, 0);
  return dayMinutes > MAX_MINUTES_PER_DAY
    ? { outcome: 'rejected', code: 'daily_limit_exceeded' }
    : { outcome: store.mergeRecord('logEntries', entry), code: null };
}

function pushContact(store: RecordStore, contact: Contact): WriteResult {
  const outcome = store.mergeRecord('contacts', contact);
  if (outcome === 'applied' && contact.deleted) {
    const visits = store.listRecords('visits').filter(visit => visit.contactId === contact.id);
    for (const visit of visits.filter(({ deleted }) => !deleted)) {
      const { updatedAt } = visit.updatedAt > contact.updatedAt ? visit : contact;
      store.saveRecord('visits', { ...toVisitTombstone(visit), updatedAt });
    }
  }
  return { outcome, code: null };
}

function pushVisit(store: RecordStore, visit: Visit): WriteResult {
  const contact = store.findRecord('contacts', visit.contactId);
  if (!contact) {
    return { outcome: 'rejected', code: 'contact_not_found' };
  }
  return {
    outcome: store.mergeRecord('visits', contact.deleted ? toVisitTombstone(visit) : visit),
    code: null,
  };
}

/** Returns null if the report's month has not opened. */
export function pushReport(
  store: RecordStore,
  sent: Report,
  congregation: Congregation,
  now: Date,
): Schemas['ReportResponse'] | null {
  if (!isReportOpen(sent.month, congregation, now)) {
    return null;
  }
  const stored = store.findRecord('reports', sent.month);
  if (stored?.submittedAt && !sent.submittedAt && isPastDeadline(sent.month, congregation, now)) {
    return { outcome: 'superseded', report: stored };
  }
  const latest = stored && stored.updatedAt > sent.updatedAt ? stored : sent;
  const [earliestSubmittedAt] = [stored?.submittedAt, sent.submittedAt, now.toISOString()]
    .filter(Boolean)
    .sort();
  const submittedAt = (latest.submittedAt && earliestSubmittedAt) ?? null;
  const report: Schemas['Report'] = {
    ...latest,
    id: stored?.id ?? randomUUID(),
    status: getStoredStatus(sent.month, submittedAt, congregation),
    submittedAt,
    receivedAt: submittedAt && (stored?.receivedAt ?? now.toISOString()),
    enteredByName: null,
    countedMonth: null,
  };
  store.saveRecord('reports', report);
  return { outcome: latest === sent ? 'applied' : 'superseded', report };
}

function getStoredStatus(
  month: string,
  submittedAt: string | null,
  congregation: Congregation,
): Report['status'] {
  if (!submittedAt) {
    return 'draft';
  }
  return isPastDeadline(month, congregation, new Date(submittedAt)) ? 'late' : 'received';
}
