// Metro cannot import SQL files, so the app reads drizzle-kit's migrations from one JSON file.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const statementsByMigration = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  migration => migration.sql.map(statement => statement.trim()),
);

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statementsByMigration, null, 2)}\n`,
);
