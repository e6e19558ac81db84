import type { SqlExecutor, SqlValue } from '../services/database';

/** Rows per page in every list. */
export const PAGE_SIZE = 30;

/** Ids per statement in bulk operations. Android's SQLite accepts at most 999 parameters. */
export const BATCH_SIZE = 200;

/** Returns "?, ?, …" with one placeholder per value. */
export function createPlaceholders(values: SqlValue[]): string {
  return values.map(() => '?').join(', ');
}

/** For a statement that always yields a row, such as an aggregate. */
export async function selectRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await executor.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row, received none: ${sql}`);
  }
  return row;
}

/** `table` and the keys of `values` become SQL, so they must be literals. */
export async function insertRow(
  executor: SqlExecutor,
  table: string,
  values: Record<string, SqlValue>,
): Promise<void> {
  const parameters = Object.values(values);
  await executor.execute(
    `INSERT INTO ${table} (${Object.keys(values).join(', ')})
     VALUES (${createPlaceholders(parameters)})`,
    parameters,
  );
}

/** `table` and the keys of `values` become SQL, so they must be literals. */
export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: string,
  values: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(values).map(column => `${column} = ?`);
  await executor.execute(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(values),
    id,
  ]);
}

/** `source` becomes SQL, so it must be a literal: a table name, with or without a WHERE clause. */
export async function countRows(executor: SqlExecutor, source: string): Promise<number> {
  const row = await selectRow<{ row_count: number }>(
    executor,
    `SELECT COUNT(*) AS row_count FROM ${source}`,
  );
  return row.row_count;
}
