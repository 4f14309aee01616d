import { RECORD_TYPES } from '../domain/syncedRecords';
import type { Transaction } from './Database';
import { findProfile } from './profileRepository';
import { selectRecords } from './recordRepository';
import { photos, timer } from './schema';

/** Reads every table, decrypted, under its name in the schema. */
export async function readAllTables(transaction: Transaction): Promise<Record<string, unknown>> {
  const tables: Record<string, unknown> = { profile: await findProfile(transaction) };
  for (const type of RECORD_TYPES) {
    tables[type] = await selectRecords(transaction, type);
  }
  tables.timer = await transaction.db.select().from(timer);
  tables.photos = await transaction.db.select().from(photos);
  return tables;
}
