import { type DB, isSQLCipher, open } from '@op-engineering/op-sqlite';
import * as RNFS from 'react-native-fs';
import type { DatabaseConnection, DatabaseDriver, SqlValue } from '../services';
import { deletePath } from './fileSystem';

const DATABASE_DIRECTORY = `${RNFS.DocumentDirectoryPath}/database`;
const DATABASE_NAME = 'sheaf.sqlite';
const KEY_PATTERN = /^[0-9a-f]{64}$/;

let openHandle: { database: DB; connection: DatabaseConnection } | null = null;

export const databaseDriver: DatabaseDriver = {
  hasDatabase: () => RNFS.exists(`${DATABASE_DIRECTORY}/${DATABASE_NAME}`),

  async openDatabase(key) {
    // An iCloud backup would restore the database without its key.
    await RNFS.mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    if (!openHandle) {
      const database = openEncryptedDatabase(key);
      openHandle = { database, connection: createConnection(database) };
    }
    return openHandle.connection;
  },

  async deleteDatabase() {
    openHandle?.database.close();
    openHandle = null;
    await deletePath(DATABASE_DIRECTORY);
  },
};

/** op-sqlite silently writes plaintext without SQLCipher or with an empty key, so both throw. */
function openEncryptedDatabase(key: string): DB {
  if (!isSQLCipher()) {
    throw new Error('op-sqlite was built without SQLCipher; set op-sqlite.sqlcipher to true.');
  }
  if (!KEY_PATTERN.test(key)) {
    throw new Error('key must be 64 lowercase hex digits.');
  }

  // SQLCipher takes x'…' as a raw key and skips its 256,000 PBKDF2 rounds.
  const encryptionKey = `x'${key}'`;
  const database = open({ name: DATABASE_NAME, location: DATABASE_DIRECTORY, encryptionKey });
  try {
    // open() succeeds with a wrong key; the first read fails.
    database.executeRawSync('SELECT count(*) FROM sqlite_master');
    const cipherStatus = database.executeRawSync('PRAGMA cipher_status').rawRows[0]?.[0];
    if (cipherStatus !== '1') {
      throw new Error(`PRAGMA cipher_status must be 1, got ${cipherStatus}.`);
    }
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

function createConnection(database: DB): DatabaseConnection {
  return {
    async executeStatement(sql, parameters) {
      const { rawRows } = await database.executeRaw(sql, parameters);
      // The schema has no BLOB column, so every value is a SqlValue.
      return rawRows as SqlValue[][];
    },
  };
}
