import { and, desc, eq, inArray, max, sql, type SQL } from 'drizzle-orm';
import {
  BLANK_CONTACT_FIELDS,
  INACTIVE_STATUSES,
  toVisitTombstone,
  type ContactFields,
  type ContactSummary,
} from '../domain/contacts';
import { getChangedFields, hasChanges, type Edit } from '../domain/edits';
import { AppError } from '../domain/errors';
import { MAX_TOPICS_PER_CONTACT } from '../domain/limits';
import type { Contact } from '../domain/records';
import { mergeTopics } from '../domain/topics';
import type { Transaction } from './Database';
import { deletePhoto, savePhoto } from './photoRepository';
import {
  findRecord,
  getPendingColumns,
  ROWS_PER_STATEMENT,
  saveLocalEdit,
  selectRecords,
  upsertRecords,
} from './recordRepository';
import { contacts, visits } from './schema';

export interface ContactEdit extends Edit<ContactFields> {
  id: string;
  /** The image of `edited.photoId`, if the member has just picked it. */
  photoBase64: string | null;
}

/** Orders by next visit. Among equals, inactive contacts come last and the recently seen first. */
export async function listContacts(transaction: Transaction): Promise<ContactSummary[]> {
  const { db } = transaction;
  const lastVisitQuery = db
    .select({ date: max(visits.date) })
    .from(visits)
    .where(isVisitOf(contacts.id));
  const lastVisitDate = sql<string | null>`${lastVisitQuery}`.as('last_visit_date');
  const rows = await db
    .select({ id: contacts.id, lastVisitDate })
    .from(contacts)
    .where(eq(contacts.deleted, false))
    .orderBy(
      contacts.nextVisitAt,
      inArray(contacts.status, INACTIVE_STATUSES),
      desc(sql`coalesce(${lastVisitDate}, ${contacts.updatedAt})`),
      contacts.label,
    );

  const summaries: ContactSummary[] = [];
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT);
    summaries.push(...(await addContactFields(transaction, batch)));
  }
  return summaries;
}

/** Keeps the order of `rows`. */
async function addContactFields(
  { db, cipher }: Transaction,
  rows: Pick<ContactSummary, 'id' | 'lastVisitDate'>[],
): Promise<ContactSummary[]> {
  const { id, label, address, topics, nextVisitAt, status } = contacts;
  const ids = rows.map(row => row.id);
  const fieldRows = await db
    .select({ id, label, address, topics, nextVisitAt, status })
    .from(contacts)
    .where(inArray(id, ids));
  const fieldsById = new Map(fieldRows.map(fields => [fields.id, fields]));
  return rows.flatMap(row => {
    const fields = fieldsById.get(row.id);
    return fields ? { ...row, ...fields, address: cipher.decryptText(fields.address) } : [];
  });
}

/** Lists the topics of all contacts, the most used first. */
export async function listTopics({ db }: Transaction): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    select topic.value from ${contacts}, json_each(${contacts.topics}) as topic
    group by topic.value collate nocase
    order by count(*) desc, topic.value
  `);
  return rows.map(([topic]) => topic);
}

/** Resolves null for a deleted contact too. */
export async function findContact(transaction: Transaction, id: string): Promise<Contact | null> {
  const contact = await findRecord(transaction, 'contacts', id);
  return contact?.deleted ? null : contact;
}

/** Rejects if the contact is deleted, so that an edit from a stale screen cannot restore it. */
export async function getContact(transaction: Transaction, id: string): Promise<Contact> {
  const contact = await findContact(transaction, id);
  if (!contact) {
    throw new AppError('contact_deleted', `Contact ${id} is deleted or does not exist.`);
  }
  return contact;
}

export async function createContact(
  transaction: Transaction,
  edit: ContactEdit,
  now: Date,
): Promise<void> {
  const contact = { ...edit.edited, id: edit.id, deleted: false };
  await saveLocalEdit(transaction, 'contacts', contact, now);
  await savePickedPhoto(transaction, edit);
}

/** Saves only what the form changed. */
export async function editContact(
  transaction: Transaction,
  edit: ContactEdit,
  now: Date,
): Promise<void> {
  const contact = await getContact(transaction, edit.id);
  const topics = mergeTopics(contact.topics, edit.initial.topics, edit.edited.topics);
  if (topics.length > MAX_TOPICS_PER_CONTACT) {
    throw new AppError(
      'topic_limit_exceeded',
      `topics has ${topics.length} items; the limit is ${MAX_TOPICS_PER_CONTACT}.`,
    );
  }
  await updateContact(transaction, edit.id, { ...getChangedFields(edit), topics }, now);
  await savePickedPhoto(transaction, edit);
}

/** Writes nothing if no value differs: a new `updatedAt` would supersede another phone's edit. */
export async function updateContact(
  transaction: Transaction,
  id: string,
  changes: Partial<Contact>,
  now: Date,
): Promise<void> {
  const initial = await getContact(transaction, id);
  const edited = { ...initial, ...changes };
  if (hasChanges({ initial, edited })) {
    await saveLocalEdit(transaction, 'contacts', edited, now);
  }
  if (initial.photoId !== null && initial.photoId !== edited.photoId) {
    await deletePhoto(transaction, initial.photoId);
  }
}

/** Deletes a photo and its contact's reference to it. */
export async function removeContactPhoto(
  transaction: Transaction,
  photoId: string,
  now: Date,
): Promise<void> {
  const owners = await selectRecords(transaction, 'contacts', eq(contacts.photoId, photoId));
  for (const { id } of owners) {
    await updateContact(transaction, id, { photoId: null }, now);
  }
}

/** Leaves blank tombstones of the contact and its visits, and deletes its photo. */
export async function deleteContact(
  transaction: Transaction,
  id: string,
  now: Date,
): Promise<void> {
  await updateContact(transaction, id, { ...BLANK_CONTACT_FIELDS, deleted: true }, now);
  const contactVisits = await selectRecords(transaction, 'visits', isVisitOf(id));
  const tombstones = contactVisits.map(visit => ({
    ...toVisitTombstone(visit),
    ...getPendingColumns(now, visit.updatedAt),
  }));
  await upsertRecords(transaction, 'visits', tombstones);
}

/** The condition for a contact's visits that are not deleted. */
export function isVisitOf(contactId: string | typeof contacts.id): SQL | undefined {
  return and(eq(visits.contactId, contactId), eq(visits.deleted, false));
}

async function savePickedPhoto(
  transaction: Transaction,
  { edited: { photoId }, photoBase64 }: ContactEdit,
): Promise<void> {
  if (photoId !== null && photoBase64 !== null) {
    await savePhoto(transaction, { id: photoId, base64: photoBase64, syncState: 'pending' });
  }
}
