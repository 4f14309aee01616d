import type { Database } from 'sql.js';
import type { SqlValue } from '../../src/platform/services';

export function executeSqlJsStatement(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): SqlValue[][] {
  const [result] = database.exec(sql, parameters);
  return (result?.values ?? []) as SqlValue[][];
}
