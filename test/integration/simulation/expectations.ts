// The conflict rules, stated apart from the code under test.
import { getRecordKey, RECORD_TYPES } from '../../../src/domain/syncedRecords';
import { DEFAULT_NOW } from '../../builders';
import type { SimulatedPhone } from './SimulatedPhone';

/** For each type, the field that the simulation's edits vary. */
const CONTENT_FIELDS = {
  logEntries: 'note',
  contacts: 'address',
  visits: 'note',
  monthSettings: 'priorHours',
  reports: 'hours',
  talks: 'title',
};

export async function expectPhoneToEqualServer(phone: SimulatedPhone, serverRecords) {
  for (const type of RECORD_TYPES) {
    const phoneRecords = await phone.listRecords(type);
    expect(indexComparableRecords(type, phoneRecords)).toEqual(
      indexComparableRecords(type, serverRecords[type]),
    );
    expect(
      phoneRecords.filter(({ syncState }) => ['pending', 'rejected'].includes(syncState)),
    ).toEqual([]);
  }
}

export function expectLatestEditsToWin(phones: SimulatedPhone[], serverRecords) {
  const deletedContactIds = listVersions(phones, 'contacts')
    .filter(({ deleted }) => deleted)
    .map(({ id }) => id);
  for (const type of RECORD_TYPES) {
    const versions = listVersions(phones, type);
    for (const key of new Set([...versions, ...serverRecords[type]].map(getRecordKey))) {
      const hasKey = record => getRecordKey(record) === key;
      const stored = serverRecords[type].find(hasKey);
      const acceptedContents = findLatestVersions(versions.filter(hasKey)).map(version =>
        describeContent(type, version),
      );
      // Deleting a contact deletes its visits, whenever they were edited.
      if (deletedContactIds.includes(stored?.contactId)) {
        acceptedContents.push('deleted');
      }
      expect(acceptedContents).toContain(describeContent(type, stored));
    }
  }
}

export function expectNoVisitOfDeletedContact({ contacts, visits }) {
  const deletedContactIds = contacts.filter(({ deleted }) => deleted).map(({ id }) => id);

  expect(
    visits.filter(visit => !visit.deleted && deletedContactIds.includes(visit.contactId)),
  ).toEqual([]);
}

export function expectOneReportPerMonth({ reports }) {
  const months = reports.map(({ month }) => month);

  expect(months).toEqual([...new Set(months)]);
}

/** Submissions before the latest Unsubmit count only if that Unsubmit arrived too late to apply. */
export function expectEarliestSubmissionTime(phones: SimulatedPhone[], { reports }) {
  const requests = phones
    .flatMap(({ proxy }) => proxy.acceptedWrites)
    .filter(({ path }) => path === '/reports')
    .map(({ body }) => JSON.parse(body));
  for (const report of reports.filter(({ status }) => status !== 'draft')) {
    const monthRequests = requests.filter(({ month }) => month === report.month);
    const [unsubmit] = findLatestVersions(monthRequests.filter(({ status }) => status === 'draft'));
    const submissions = monthRequests.filter(({ status }) => status === 'submitted');
    const submissionsAfterUnsubmit = submissions.filter(
      ({ updatedAt }) => !unsubmit || updatedAt > unsubmit.updatedAt,
    );

    expect(submissions.map(getCappedSubmissionTime)).toContain(report.submittedAt);
    expect(
      submissionsAfterUnsubmit
        .map(getCappedSubmissionTime)
        .filter(time => time < report.submittedAt),
    ).toEqual([]);
  }
}

/** The server caps `submittedAt` at its own time. */
function getCappedSubmissionTime({ submittedAt }) {
  return submittedAt < DEFAULT_NOW ? submittedAt : DEFAULT_NOW;
}

function listVersions(phones: SimulatedPhone[], type) {
  return phones
    .flatMap(phone => phone.savedVersions.filter(version => version.type === type))
    .map(({ record }) => record);
}

/** More than one only for edits at the same instant, of which the first to arrive wins. */
function findLatestVersions(versions) {
  return versions.filter(version => versions.every(other => other.updatedAt <= version.updatedAt));
}

function describeContent(type, record) {
  if (!record || record.deleted) {
    return 'deleted';
  }
  const isDraft = record.status === 'draft';
  return JSON.stringify({
    updatedAt: record.updatedAt,
    content: record[CONTENT_FIELDS[type]],
    isDraft,
  });
}

/** Leaves out what only one side stores, which includes a talk deleted before it was ever sent. */
function indexComparableRecords(type, records) {
  const entries = records
    .filter(record => !(type === 'talks' && record.deleted))
    .map(record => [
      getRecordKey(record),
      { ...record, id: undefined, syncState: undefined, rejectionCode: undefined },
    ]);
  return Object.fromEntries(entries);
}
