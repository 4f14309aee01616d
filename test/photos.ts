import { randomUUID } from 'node:crypto';
import { createContact } from '../src/database/contactRepository';
import { photos } from '../src/database/schema';
import type { TestPhone } from './TestPhone';
import { buildContact } from './builders';

/** A JPEG's first bytes. They are not valid UTF-8, so a transfer as text would change them. */
export const PHOTO_BASE64 = '/9j/4AAQSkZJRgAB';

/** Saves a pending contact with a pending photo, without starting a sync. */
export async function saveContactWithPhoto(phone: TestPhone) {
  const contact = { ...buildContact(), photoId: randomUUID() };
  const edit = { id: contact.id, initial: contact, edited: contact, photoBase64: PHOTO_BASE64 };
  await phone.runWrite(createContact, edit);
  return contact;
}

export function listPhotos(phone: TestPhone) {
  return phone.database.runQuery(({ db }) => db.select().from(photos));
}
