import { createSyncedPhone } from '../../test/TestPhone';
import { buildContact, buildVisit } from '../../test/builders';
import type { Contact, Visit } from '../domain/records';
import { addVisit, deleteVisit, editVisit, restoreVisit } from './visitRepository';

const contact = buildContact();
const visit = buildVisit({ contactId: contact.id, date: '2026-04-03', topic: 'Hope', note: 'Tea' });
const topicEdit = { id: visit.id, initial: visit, edited: { ...visit, topic: 'Peace' } };

async function createPhone(contactFields: Partial<Contact>, visits: Visit[] = []) {
  return createSyncedPhone({ contacts: [{ ...contact, ...contactFields }], visits });
}

test("a visit adds its topic to the contact's", async () => {
  const phone = await createPhone({ topics: ['Prayer'] });

  await phone.runWrite(addVisit, visit);

  expect(await phone.listRecords('contacts')).toMatchObject([{ topics: ['Prayer', 'Hope'] }]);
});

test('a visit adds no topic to a contact at the limit', async () => {
  const topics = Array.from({ length: 50 }, (_, index) => `Topic ${index}`);
  const phone = await createPhone({ topics });

  await phone.runWrite(addVisit, visit);

  expect(await phone.listRecords('contacts')).toMatchObject([{ topics }]);
});

test.each([
  ['clears a due next visit', '2026-04-01', undefined, null],
  ['keeps a later next visit', '2026-04-20', undefined, '2026-04-20'],
  ['sets the chosen next visit', '2026-04-20', '2026-04-10', '2026-04-10'],
  ['clears the next visit on request', '2026-04-20', null, null],
])('a visit %s', async (_behaviour, plannedDate, chosenDate, expected) => {
  const phone = await createPhone({ nextVisitAt: plannedDate });

  await phone.runWrite(addVisit, { ...visit, nextVisitAt: chosenDate });

  expect(await phone.listRecords('contacts')).toMatchObject([{ nextVisitAt: expected }]);
});

test('a visit that changes nothing about its contact does not rewrite it', async () => {
  const phone = await createPhone({ topics: ['hope'] });

  await phone.runWrite(addVisit, visit);

  expect(await phone.listRecords('contacts')).toMatchObject([{ syncState: 'synced' }]);
});

test('a visit cannot be added to a deleted contact', async () => {
  const phone = await createPhone({ deleted: true });

  await expect(phone.runWrite(addVisit, visit)).rejects.toMatchObject({ code: 'contact_deleted' });
});

test('an edit keeps a field that changed while the form was open', async () => {
  const phone = await createPhone({}, [{ ...visit, note: 'Coffee' }]);

  await phone.runWrite(editVisit, topicEdit);

  expect(await phone.listRecords('visits')).toMatchObject([{ topic: 'Peace', note: 'Coffee' }]);
});

test('a deleted visit cannot be edited', async () => {
  const phone = await createPhone({}, [{ ...visit, deleted: true }]);

  await expect(phone.runWrite(editVisit, topicEdit)).rejects.toMatchObject({
    code: 'visit_deleted',
  });
});

test('a deleted visit keeps no topic or note', async () => {
  const phone = await createPhone({}, [visit]);

  await phone.runWrite(deleteVisit, visit.id);

  expect(await phone.listRecords('visits')).toMatchObject([
    { topic: '', note: null, deleted: true },
  ]);
});

test('a visit cannot be restored after its contact was deleted', async () => {
  const phone = await createPhone({ deleted: true }, [{ ...visit, deleted: true }]);

  await expect(phone.runWrite(restoreVisit, visit)).rejects.toMatchObject({
    code: 'contact_deleted',
  });
});
