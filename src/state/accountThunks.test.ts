import { is, Table } from 'drizzle-orm';
import { signInPhone, type TestPhone } from '../../test/TestPhone';
import { buildContact, buildLogEntry } from '../../test/builders';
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
