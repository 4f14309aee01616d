import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { FakeDatabaseDriver } from '../../dev/fakes/FakeDatabaseDriver';
import { FakeKeystore } from '../../dev/fakes/FakeKeystore';
import { FakeSettingsStorage } from '../../dev/fakes/FakeSettingsStorage';
import { buildContact } from '../../test/builders';
import { createDatabase, openExistingDatabase } from './databaseLifecycle';
import statementsByMigration from './migrations/statements.json';
import { saveLocalEdit, selectRecords } from './recordRepository';

let services;
let database;

beforeEach(async () => {
  services = {
    databaseDriver: new FakeDatabaseDriver(),
    keystore: new FakeKeystore(new FakeSettingsStorage()),
  };
  database = await createDatabase(services);
});

function saveContact(transaction) {
  return saveLocalEdit(transaction, 'contacts', buildContact({ label: 'Tom' }), new Date(0));
}

async function saveContactAndFail(transaction) {
  await saveContact(transaction);
  throw new Error('failure after the write');
}

function listContacts() {
  return database.runQuery(transaction => selectRecords(transaction, 'contacts'));
}

test('a failed transaction is rolled back', async () => {
  await expect(database.runTransaction(saveContactAndFail)).rejects.toThrow();

  expect(await listContacts()).toEqual([]);
});

test('transactions of two Database objects on one connection do not interleave', async () => {
  const secondDatabase = await openExistingDatabase(services);

  await Promise.allSettled([
    database.runTransaction(saveContactAndFail),
    secondDatabase.runTransaction(saveContact),
  ]);

  expect(await listContacts()).toHaveLength(1);
});

test('a read sees a write that was queued before it', async () => {
  const [, contacts] = await Promise.all([database.runTransaction(saveContact), listContacts()]);

  expect(contacts).toHaveLength(1);
});

test('a write waits for a slow read, although a later read has ended', async () => {
  const slowRead = database.runQuery(async transaction => {
    await sleep(20);
    return selectRecords(transaction, 'contacts');
  });

  await Promise.all([listContacts(), database.runTransaction(saveContact)]);

  expect(await slowRead).toEqual([]);
});

test("a failed statement's error holds no bound value", async () => {
  services.databaseDriver.isDiskFull = true;

  await expect(database.runTransaction(saveContact)).rejects.toMatchObject({
    code: 'storage_failed',
    message: 'A SQLite statement failed: database or disk is full',
  });
});

test('a database from a later release is refused', async () => {
  await database.runTransaction(({ db }) => db.run(sql`PRAGMA user_version = 9999`));

  await expect(openExistingDatabase(services)).rejects.toMatchObject({ code: 'database_too_new' });
});

test('a wrong key is reported as an unreadable database', async () => {
  await services.keystore.setSecret('databaseKey', '0'.repeat(64));

  await expect(openExistingDatabase(services)).rejects.toMatchObject({
    code: 'database_unreadable',
  });
});

test('statements.json holds the SQL migration files', () => {
  const migrations = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });

  expect(statementsByMigration).toEqual(
    migrations.map(migration => migration.sql.map(statement => statement.trim())),
  );
});
