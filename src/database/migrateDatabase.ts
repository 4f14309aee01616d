import { sql } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import type { Transaction } from './Database';
import statementsByMigration from './migrations/statements.json';

/** Applies the migrations that `PRAGMA user_version` does not count yet. */
export async function migrateDatabase({ db }: Transaction): Promise<void> {
  const latestVersion = statementsByMigration.length;
  const [version] = await db.get<[number]>(sql`PRAGMA user_version`);
  if (version === latestVersion) {
    return;
  }
  if (version > latestVersion) {
    throw new AppError(
      'database_too_new',
      `The database has user_version ${version}; this release supports up to ${latestVersion}.`,
    );
  }
  for (const statement of statementsByMigration.slice(version).flat()) {
    await db.run(sql.raw(statement));
  }
  await db.run(sql.raw(`PRAGMA user_version = ${latestVersion}`));
}
