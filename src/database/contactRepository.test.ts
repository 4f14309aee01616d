import { createSyncedPhone } from '../../test/TestPhone';
import { buildContact, buildVisit } from '../../test/builders';
import { listPhotos, PHOTO_BASE64, saveContactWithPhoto } from '../../test/photos';
import type { ServerOptions } from '../../test/startServer';
import type { Contact } from '../domain/records';
import { deleteContact, editContact, listContacts, listTopics } from './contactRepository';
import { ROWS_PER_STATEMENT } from './recordRepository';
import { listUnsyncedChanges } from './syncRepository';

const contact = buildContact({ topics: ['Prayer'], nextVisitAt: '2026-04-10' });
const visit = buildVisit({ contactId: contact.id, note: 'Works night shifts' });

async function createPhone(options: ServerOptions = { contacts: [contact], visits: [visit] }) {
  return createSyncedPhone(options);
}

function buildEdit(initial: Contact, changes: Partial<Contact>) {
  return { id: initial.id, initial, edited: { ...initial, ...changes }, photoBase64: null };
}

describe('privacy', () => {
  test.each([
    ['contacts', 'Hill Road'],
    ['visits', 'night shifts'],
  ])('the raw row in %s does not hold "%s"', async (table, privateText) => {
    const phone = await createPhone();

    const rows = await phone.services.databaseDriver.executeStatement(`select * from ${table}`);

    expect(rows.map(String)).toEqual([expect.not.stringContaining(privateText)]);
  });

  test('list queries load no photo bytes', async () => {
    const phone = await createPhone({});
    await saveContactWithPhoto(phone);
    const executeStatement = jest.spyOn(phone.services.databaseDriver, 'executeStatement');

    await phone.database.runQuery(listContacts);
    await phone.database.runQuery(listUnsyncedChanges);

    const results = await Promise.all(executeStatement.mock.results.map(({ value }) => value));
    expect(String(results)).toContain('Tom Adeyemi');
    expect(String(results)).not.toContain(PHOTO_BASE64);
  });
});

describe('lists', () => {
  test("a contact's last visit is the latest of its own that is not deleted", async () => {
    const otherContact = buildContact();
    const phone = await createPhone({
      contacts: [contact, otherContact],
      visits: [
        buildVisit({ contactId: contact.id, date: '2026-03-02' }),
        buildVisit({ contactId: contact.id, date: '2026-03-09' }),
        buildVisit({ contactId: contact.id, date: '2026-03-16', deleted: true }),
      ],
    });

    expect(await phone.database.runQuery(listContacts)).toMatchObject([
      { id: otherContact.id, lastVisitDate: null },
      { id: contact.id, lastVisitDate: '2026-03-09' },
    ]);
  });

  test('contacts without a next visit list inactive ones last', async () => {
    const moved = buildContact({ label: 'Ann', status: 'moved' });
    const phone = await createPhone({ contacts: [moved, buildContact({ label: 'Zoe' })] });

    const contacts = await phone.database.runQuery(listContacts);

    expect(contacts.map(({ label }) => label)).toEqual(['Zoe', 'Ann']);
  });

  test('contacts that take several statements to read keep their order', async () => {
    const labels = Array.from(
      { length: ROWS_PER_STATEMENT + 1 },
      (_, index) => `Flat ${100 + index}`,
    );
    const phone = await createPhone({ contacts: labels.map(label => buildContact({ label })) });

    const contacts = await phone.database.runQuery(listContacts);

    expect(contacts.map(({ label }) => label)).toEqual(labels);
  });

  test('topics are listed once, the most used first', async () => {
    const phone = await createPhone({
      contacts: [contact, buildContact({ topics: ['Hope', 'Prayer'] })],
    });

    expect(await phone.database.runQuery(listTopics)).toEqual(['Prayer', 'Hope']);
  });
});

describe('editing', () => {
  test('keeps a field that changed while the form was open', async () => {
    const phone = await createPhone({ contacts: [{ ...contact, address: '3 Mill Court' }] });

    await phone.runWrite(editContact, buildEdit(contact, { label: 'Thomas' }));

    expect(await phone.listRecords('contacts')).toMatchObject([
      { label: 'Thomas', address: '3 Mill Court' },
    ]);
  });

  test('writes nothing when no field changed', async () => {
    const phone = await createPhone();

    await phone.runWrite(editContact, buildEdit(contact, {}));

    expect(await phone.listRecords('contacts')).toMatchObject([{ syncState: 'synced' }]);
  });

  test('refuses a contact that was deleted while the form was open', async () => {
    const phone = await createPhone({ contacts: [{ ...contact, deleted: true }] });

    const result = phone.runWrite(editContact, buildEdit(contact, { label: 'Thomas' }));

    await expect(result).rejects.toMatchObject({ code: 'contact_deleted' });
  });

  test('refuses a 51st topic', async () => {
    const topics = Array.from({ length: 50 }, (_, index) => `Topic ${index}`);
    const phone = await createPhone({ contacts: [{ ...contact, topics }] });

    const result = phone.runWrite(editContact, buildEdit(contact, { topics: ['Hope'] }));

    await expect(result).rejects.toMatchObject({ code: 'topic_limit_exceeded' });
  });

  test('deletes the photo that a new one replaces', async () => {
    const phone = await createPhone({});
    const edit = buildEdit(await saveContactWithPhoto(phone), { photoId: 'new-photo' });

    await phone.runWrite(editContact, { ...edit, photoBase64: PHOTO_BASE64 });

    expect(await listPhotos(phone)).toMatchObject([{ id: 'new-photo', syncState: 'pending' }]);
  });
});

describe('deleting', () => {
  test('leaves a blank, pending tombstone of the contact', async () => {
    const phone = await createPhone();

    await phone.runWrite(deleteContact, contact.id);

    expect(await phone.listRecords('contacts')).toMatchObject([
      {
        label: '',
        address: '',
        topics: [],
        nextVisitAt: null,
        deleted: true,
        syncState: 'pending',
      },
    ]);
  });

  test('leaves blank, pending tombstones of its visits', async () => {
    const phone = await createPhone();

    await phone.runWrite(deleteContact, contact.id);

    expect(await phone.listRecords('visits')).toMatchObject([
      { topic: '', note: null, deleted: true, syncState: 'pending' },
    ]);
  });

  test("keeps another contact's visits", async () => {
    const otherContact = buildContact();
    const phone = await createPhone({ contacts: [contact, otherContact], visits: [visit] });

    await phone.runWrite(deleteContact, otherContact.id);

    expect(await phone.listRecords('visits')).toMatchObject([visit]);
  });

  test('deletes the photo', async () => {
    const phone = await createPhone({});
    const { id } = await saveContactWithPhoto(phone);

    await phone.runWrite(deleteContact, id);

    expect(await listPhotos(phone)).toEqual([]);
  });
});
