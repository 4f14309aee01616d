import type { CalendarDate, Contact, ContactStatus, Visit } from './records';

export const CONTACT_STATUSES = [
  'active',
  'study',
  'not_interested',
  'moved',
] as const satisfies ContactStatus[];

/** The statuses of people whom the member no longer visits. */
export const INACTIVE_STATUSES: ContactStatus[] = ['not_interested', 'moved'];

export const CONTACT_FILTERS = ['all', 'due', ...CONTACT_STATUSES] as const;
export const SCHEDULE_GROUPS = ['due', 'upcoming', 'unscheduled'] as const;

export type ContactFilter = (typeof CONTACT_FILTERS)[number];
type ScheduleGroup = (typeof SCHEDULE_GROUPS)[number];

export type ContactFields = Omit<Contact, 'id' | 'updatedAt' | 'deleted'>;
export type VisitFields = Pick<Visit, 'date' | 'topic' | 'note'>;

/** What a list shows of a contact. */
export interface ContactSummary extends Omit<ContactFields, 'photoId'> {
  id: string;
  lastVisitDate: CalendarDate | null;
}

/** The fields of a new contact, and all that a deleted one keeps. */
export const BLANK_CONTACT_FIELDS: ContactFields = {
  label: '',
  address: '',
  photoId: null,
  topics: [],
  nextVisitAt: null,
  status: 'active',
};

export function getScheduleGroup(
  nextVisitAt: CalendarDate | null,
  today: CalendarDate,
): ScheduleGroup {
  if (nextVisitAt === null) {
    return 'unscheduled';
  }
  return nextVisitAt <= today ? 'due' : 'upcoming';
}

export function filterContacts(
  contacts: ContactSummary[],
  filter: ContactFilter,
  today: CalendarDate,
): ContactSummary[] {
  if (filter === 'all') {
    return contacts;
  }
  return contacts.filter(({ nextVisitAt, status }) =>
    filter === 'due' ? getScheduleGroup(nextVisitAt, today) === 'due' : status === filter,
  );
}

/** A visit fulfils a next visit planned for its date or earlier. One planned for later remains. */
export function getRemainingNextVisit(
  nextVisitAt: CalendarDate | null,
  visitDate: CalendarDate,
): CalendarDate | null {
  return getScheduleGroup(nextVisitAt, visitDate) === 'upcoming' ? nextVisitAt : null;
}

export function toVisitTombstone(visit: Visit): Visit {
  return { ...visit, topic: '', note: null, deleted: true };
}
