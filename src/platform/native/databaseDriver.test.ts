import { type DB, isSQLCipher, open } from '@op-engineering/op-sqlite';
import { storedFiles } from '../../../test/fakeReactNativeFs';
import { databaseDriver } from './databaseDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));
jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakeReactNativeFs'));

const KEY = 'ab'.repeat(32);
const database = { executeRawSync: jest.fn(), executeRaw: jest.fn(), close: jest.fn() };

beforeEach(async () => {
  await databaseDriver.deleteDatabase();
  jest.resetAllMocks();
  jest.mocked(isSQLCipher).mockReturnValue(true);
  jest.mocked(open).mockReturnValue(database as unknown as DB);
  database.executeRawSync.mockReturnValue({ rawRows: [['1']] });
});

test('passes the key to SQLCipher as a raw key', async () => {
  await databaseDriver.openDatabase(KEY);

  expect(open).toHaveBeenCalledWith(expect.objectContaining({ encryptionKey: `x'${KEY}'` }));
});

test('resolves the rows of a statement as arrays', async () => {
  database.executeRaw.mockResolvedValue({ rawRows: [['2026-03', 150]] });
  const connection = await databaseDriver.openDatabase(KEY);

  const rows = await connection.executeStatement('SELECT ?, ?', ['2026-03', 150]);

  expect(rows).toEqual([['2026-03', 150]]);
});

test('gives concurrent callers the same connection', async () => {
  const [appConnection, widgetConnection] = await Promise.all([
    databaseDriver.openDatabase(KEY),
    databaseDriver.openDatabase(KEY),
  ]);

  expect(widgetConnection).toBe(appConnection);
});

test('refuses a build without SQLCipher', async () => {
  jest.mocked(isSQLCipher).mockReturnValue(false);

  await expect(databaseDriver.openDatabase(KEY)).rejects.toThrow('without SQLCipher');
});

test('refuses an empty key', async () => {
  await expect(databaseDriver.openDatabase('')).rejects.toThrow('64 lowercase hex digits');
});

test('refuses a connection that is not encrypted', async () => {
  database.executeRawSync.mockReturnValue({ rawRows: [['0']] });

  await expect(databaseDriver.openDatabase(KEY)).rejects.toThrow('cipher_status must be 1');
});

test('closes the connection when the key is wrong', async () => {
  database.executeRawSync.mockImplementation(() => {
    throw new Error('file is not a database');
  });

  await expect(databaseDriver.openDatabase(KEY)).rejects.toThrow('file is not a database');
  expect(database.close).toHaveBeenCalled();
});

test('finds an existing database without opening it', async () => {
  storedFiles.set('/documents/database/sheaf.sqlite', '');

  expect(await databaseDriver.hasDatabase()).toBe(true);
});

test('deletes the database and its journal without a key', async () => {
  storedFiles.set('/documents/database/sheaf.sqlite', '');
  storedFiles.set('/documents/database/sheaf.sqlite-journal', '');

  await databaseDriver.deleteDatabase();

  expect(storedFiles.size).toBe(0);
});
