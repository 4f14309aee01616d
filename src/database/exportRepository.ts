import { RECORD_TYPES } from '../domain/syncedRecords';
import type { Database, Transaction } from './Database';
import { findPhoto } from './photoRepository';
import { findProfile } from './profileRepository';
import { selectRecords } from './recordRepository';
import { photos, timer } from './schema';

/** Writes every table, decrypted, as one JSON object. Only one image is in memory at a time. */
export async function writeExport(
  database: Database,
  exportedAt: Date,
  appendText: (text: string) => Promise<void>,
): Promise<void> {
  const tables = await database.runQuery(readTablesWithoutPhotos);
  const { id, syncState, rejectionCode } = photos;
  const photoRows = await database.runQuery(({ db }) =>
    db.select({ id, syncState, rejectionCode }).from(photos),
  );

  await appendText('{\n');
  for (const [name, value] of Object.entries({ exportedAt, ...tables })) {
    await appendText(`"${name}": ${JSON.stringify(value, null, 2)},\n`);
  }
  await appendText('"photos": [');
  for (const [index, row] of photoRows.entries()) {
    const base64 = await database.runQuery(transaction => findPhoto(transaction, row.id));
    await appendText(`${index > 0 ? ',' : ''}\n  ${JSON.stringify({ ...row, base64 })}`);
  }
  await appendText('\n]\n}\n');
}

async function readTablesWithoutPhotos(transaction: Transaction): Promise<Record<string, unknown>> {
  const tables: Record<string, unknown> = { profile: await findProfile(transaction) };
  for (const type of RECORD_TYPES) {
    tables[type] = await selectRecords(transaction, type);
  }
  tables.timer = await transaction.db.select().from(timer);
  return tables;
}
