import { is, Table } from 'drizzle-orm';
import { signInPhone, type TestPhone } from '../../test/TestPhone';
import { buildContact, buildLogEntry } from '../../test/builders';
import { PHOTO_BASE64, saveContactWithPhoto } from '../../test/photos';
import { startServer } from '../../test/startServer';
import * as schema from '../database/schema';
import { exportLocalData } from './accountThunks';

async function readExport(phone: TestPhone) {
  await phone.store.dispatch(exportLocalData());
  const [file] = phone.services.shareSheet.sharedFiles;
  return JSON.parse(Buffer.from(file.base64, 'base64').toString());
}

test('the export covers every table of the local database', async () => {
  const phone = await signInPhone(await startServer());
  const tableNames = Object.keys(schema).filter(name => is(schema[name], Table));

  const exported = await readExport(phone);

  expect(Object.keys(exported).sort()).toEqual(['exportedAt', ...tableNames].sort());
});

test('the export holds encrypted fields as readable text', async () => {
  const contact = buildContact({ address: 'Rua São João 7 🏠' });
  const phone = await signInPhone(await startServer({ contacts: [contact] }));

  const exported = await readExport(phone);

  expect(exported.contacts).toMatchObject([contact]);
});

test('the export holds changes that have not synced', async () => {
  const phone = await signInPhone(await startServer());
  await phone.saveRecord('logEntries', buildLogEntry({ minutes: 150 }));

  const exported = await readExport(phone);

  expect(exported.logEntries).toMatchObject([{ minutes: 150, syncState: 'pending' }]);
});

describe('an export with two photos', () => {
  async function createPhoneWithTwoPhotos() {
    const phone = await signInPhone(await startServer());
    await saveContactWithPhoto(phone);
    await saveContactWithPhoto(phone);
    return phone;
  }

  test('holds both images', async () => {
    const exported = await readExport(await createPhoneWithTwoPhotos());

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
