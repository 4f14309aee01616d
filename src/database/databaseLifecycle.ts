import { AppError } from '../domain/errors';
import type { Keystore, SecretName, Services } from '../platform/services';
import { Database } from './Database';
import { createFieldCipher, generateHexKey } from './fieldCipher';
import { migrateDatabase } from './migrateDatabase';

export type StorageServices = Pick<Services, 'keystore' | 'databaseDriver'>;

export function readSecret(keystore: Keystore, name: SecretName): Promise<string | null> {
  return keystore.getSecret(name).catch((error: Error) => {
    throw new AppError('keystore_unavailable', `Reading ${name} failed: ${error.message}`);
  });
}

/** Resolves null if the phone has no database. Never replaces a key or a file that fails. */
export async function openExistingDatabase(services: StorageServices): Promise<Database | null> {
  return (await services.databaseDriver.hasDatabase()) ? openDatabase(services) : null;
}

export async function createDatabase(services: StorageServices): Promise<Database> {
  // The keys are stored first, so an interruption cannot leave a database without its keys.
  await services.keystore.setSecret('databaseKey', generateHexKey());
  await services.keystore.setSecret('fieldKey', generateHexKey());
  return openDatabase(services);
}

export async function deleteDatabase({ databaseDriver, keystore }: StorageServices): Promise<void> {
  await databaseDriver.deleteDatabase();
  await keystore.deleteSecret('databaseKey');
  await keystore.deleteSecret('fieldKey');
}

async function openDatabase({ databaseDriver, keystore }: StorageServices): Promise<Database> {
  const databaseKey = await readSecret(keystore, 'databaseKey');
  const fieldKey = await readSecret(keystore, 'fieldKey');
  if (databaseKey === null || fieldKey === null) {
    throw new AppError('key_missing', 'The keystore has no databaseKey or no fieldKey.');
  }
  const connection = await databaseDriver.openDatabase(databaseKey).catch((error: Error) => {
    throw new AppError('database_unreadable', `Opening the database failed: ${error.message}`);
  });
  const database = new Database(connection, createFieldCipher(fieldKey));
  await database.runTransaction(migrateDatabase);
  return database;
}
