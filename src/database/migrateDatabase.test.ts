import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import initSqlJs from 'sql.js';
import drizzleConfig from '../../drizzle.config';
import { TestPhone } from '../../test/TestPhone';
import { DEFAULT_NOW } from '../../test/builders';
import { addCleanupTask } from '../../test/cleanup';
import { createTestServices } from '../../test/createTestServices';
import expected from '../../test/fixtures/phone-1.0.0.json';
import { listPhotos } from '../../test/photos';
import { RECORD_TYPES } from '../domain/syncedRecords';
import { generateHexKey } from './fieldCipher';
import statementsByMigration from './migrations/statements.json';
import { findTimer } from './timerRepository';

/** Returns the SQL that creates `schema.ts` in an empty database. */
function generateSchemaSql() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sheaf-schema-'));
  addCleanupTask(() => rmSync(outputDirectory, { recursive: true }));
  const options = Object.entries({ ...drizzleConfig, out: outputDirectory, name: 'schema' });
  const flags = options.map(([name, value]) => `--${name}=${value}`);
  execFileSync('node_modules/.bin/drizzle-kit', ['generate', ...flags]);
  return readFileSync(join(outputDirectory, '0000_schema.sql'), 'utf8');
}

async function listColumnsAndIndexes(sql) {
  const database = new (await initSqlJs()).Database();
  database.exec(sql);
  return database.exec(`
    SELECT tbl_name, info.name, info.type, "notnull", dflt_value, pk
    FROM sqlite_schema, pragma_table_info(sqlite_schema.name) AS info ORDER BY 1, 2;
    SELECT name, sql FROM sqlite_schema WHERE type = 'index' ORDER BY name;
  `);
}

test('the migrations create the columns and indexes of schema.ts', async () => {
  const migrationSql = statementsByMigration.flat().join('\n');

  expect(await listColumnsAndIndexes(migrationSql)).toEqual(
    await listColumnsAndIndexes(generateSchemaSql()),
  );
});

describe('a database of release 1.0.0', () => {
  let phone;

  beforeEach(async () => {
    phone = new TestPhone(createTestServices('http://127.0.0.1', DEFAULT_NOW));
    const { databaseDriver, keystore } = phone.services;
    const databaseKey = generateHexKey();
    await keystore.setSecret('databaseKey', databaseKey);
    await keystore.setSecret('fieldKey', expected.fieldKey);
    await databaseDriver.openDatabase(databaseKey);
    databaseDriver.file.database.exec(readFileSync('test/fixtures/phone-1.0.0.sql', 'utf8'));

    await phone.restartApp();
  });

  test('keeps its profile', () => {
    expect(phone.store.getState().session.profile).toMatchObject(expected.profile);
  });

  test.each(RECORD_TYPES)('keeps its %s and their sync states', async type => {
    expect(await phone.listRecords(type)).toMatchObject(expected[type]);
  });

  test('keeps its photos', async () => {
    expect(await listPhotos(phone)).toMatchObject(expected.photos);
  });

  test('keeps its running timer', async () => {
    expect(await phone.database.runQuery(findTimer)).toMatchObject(expected.timer);
  });
});
