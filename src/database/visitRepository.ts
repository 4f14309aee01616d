import { desc } from 'drizzle-orm';
import { getRemainingNextVisit, toVisitTombstone, type VisitFields } from '../domain/contacts';
import { getChangedFields, hasChanges, type Edit } from '../domain/edits';
import { AppError } from '../domain/errors';
import { MAX_TOPICS_PER_CONTACT } from '../domain/limits';
import type { CalendarDate, Contact, Visit } from '../domain/records';
import { addTopic } from '../domain/topics';
import type { Transaction } from './Database';
import { findContact, getContact, isVisitOf, updateContact } from './contactRepository';
import { findRecord, saveLocalEdit, selectRecords } from './recordRepository';
import { visits } from './schema';

export interface ContactWithVisits {
  contact: Contact;
  /** The latest first. */
  visits: Visit[];
}

export interface NewVisit extends VisitFields {
  id: string;
  contactId: string;
  /** Null clears the contact's next visit. Undefined keeps it, unless this visit fulfils it. */
  nextVisitAt?: CalendarDate | null;
}

export interface VisitEdit extends Edit<VisitFields> {
  id: string;
}

export async function findContactWithVisits(
  transaction: Transaction,
  contactId: string,
): Promise<ContactWithVisits | null> {
  const contact = await findContact(transaction, contactId);
  return contact && { contact, visits: await listVisits(transaction, contactId) };
}

/** Also adds the visit's topic to its contact, and sets the contact's next visit. */
export async function addVisit(
  transaction: Transaction,
  newVisit: NewVisit,
  now: Date,
): Promise<void> {
  const contact = await getContact(transaction, newVisit.contactId);
  const remainingNextVisit = getRemainingNextVisit(contact.nextVisitAt, newVisit.date);
  const { nextVisitAt = remainingNextVisit, ...visit } = newVisit;
  await saveLocalEdit(transaction, 'visits', { ...visit, deleted: false }, now);
  const topics = addVisitTopic(contact, visit.topic);
  await updateContact(transaction, contact.id, { nextVisitAt, topics }, now);
}

/** Saves only what the form changed. */
export async function editVisit(
  transaction: Transaction,
  edit: VisitEdit,
  now: Date,
): Promise<void> {
  const visit = await getVisit(transaction, edit.id);
  const contact = await getContact(transaction, visit.contactId);
  if (!hasChanges(edit)) {
    return;
  }
  const changes = getChangedFields(edit);
  await saveLocalEdit(transaction, 'visits', { ...visit, ...changes }, now);
  if (changes.topic) {
    const topics = addVisitTopic(contact, changes.topic);
    await updateContact(transaction, contact.id, { topics }, now);
  }
}

/** Resolves the visit as it was, for `restoreVisit`. */
export async function deleteVisit(transaction: Transaction, id: string, now: Date): Promise<Visit> {
  const visit = await getVisit(transaction, id);
  await saveLocalEdit(transaction, 'visits', toVisitTombstone(visit), now);
  return visit;
}

/** Rejects if the visit's contact has been deleted since. */
export async function restoreVisit(
  transaction: Transaction,
  visit: Visit,
  now: Date,
): Promise<void> {
  await getContact(transaction, visit.contactId);
  await saveLocalEdit(transaction, 'visits', visit, now);
}

function listVisits(transaction: Transaction, contactId: string): Promise<Visit[]> {
  const order = [desc(visits.date), desc(visits.updatedAt)];
  return selectRecords(transaction, 'visits', isVisitOf(contactId), ...order);
}

async function getVisit(transaction: Transaction, id: string): Promise<Visit> {
  const visit = await findRecord(transaction, 'visits', id);
  if (!visit || visit.deleted) {
    throw new AppError('visit_deleted', `Visit ${id} is deleted or does not exist.`);
  }
  return visit;
}

/** A contact at the limit gets no further topic; the visit itself still holds it. */
function addVisitTopic({ topics }: Contact, topic: string): string[] {
  return topics.length < MAX_TOPICS_PER_CONTACT ? addTopic(topics, topic) : topics;
}
