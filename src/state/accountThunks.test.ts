import { is, Table } from 'drizzle-orm';
import { createSyncedPhone } from '../../test/TestPhone';
import { buildContact, buildLogEntry } from '../../test/builders';
import { PHOTO_BASE64, saveContactWithPhoto } from '../../test/photos';
import * as schema from '../database/schema';
import { exportLocalData } from './accountThunks';

test('the export covers every table of the local database', async () => {
  const phone = await createSyncedPhone();
  const tableNames = Object.keys(schema).filter(name => is(schema[name], Table));

  const exported = await phone.readExport();

  expect(Object.keys(exported).sort()).toEqual(['exportedAt', ...tableNames].sort());
});

test('the export holds encrypted fields as readable text', async () => {
  const contact = buildContact({ address: 'Rua São João 7 🏠' });
  const phone = await createSyncedPhone({ contacts: [contact] });

  const exported = await phone.readExport();

  expect(exported.contacts).toMatchObject([contact]);
});

test('the export holds changes that have not synced', async () => {
  const phone = await createSyncedPhone();
  await phone.saveRecord('logEntries', buildLogEntry({ minutes: 150 }));

  const exported = await phone.readExport();

  expect(exported.logEntries).toMatchObject([{ minutes: 150, syncState: 'pending' }]);
});

describe('an export with two photos', () => {
  async function createPhoneWithTwoPhotos() {
    const phone = await createSyncedPhone();
    await saveContactWithPhoto(phone);
    await saveContactWithPhoto(phone);
    return phone;
  }

  test('holds both images', async () => {
    const phone = await createPhoneWithTwoPhotos();

    const exported = await phone.readExport();

    expect(exported.photos).toMatchObject([{ base64: PHOTO_BASE64 }, { base64: PHOTO_BASE64 }]);
  });

  test('writes each image as a chunk of its own', async () => {
    const phone = await createPhoneWithTwoPhotos();
    const chunks: string[] = [];
    phone.services.shareSheet.shareFile = file =>
      file.writeChunks(async base64 => {
        chunks.push(Buffer.from(base64, 'base64').toString());
      });

    await phone.store.dispatch(exportLocalData());

    expect(chunks.filter(chunk => chunk.includes(PHOTO_BASE64))).toHaveLength(2);
  });
});
