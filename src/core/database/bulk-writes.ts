import { type RawBuilder, sql } from 'kysely';
import type { Database, NewTableRow, TableName, TableRow } from './schema';

/**
 * Inserts `rows` with one statement and one JSON parameter, because each statement and each bound
 * value is a native call on a phone. Every row must have the keys of the first, and no BLOB.
 */
export async function insertRows<Name extends TableName>(
  transaction: Database,
  table: Name,
  rows: readonly NewTableRow<Name>[],
): Promise<void> {
  if (rows[0]) await buildInsert(table, Object.keys(rows[0]), rows).execute(transaction);
}

/** Like `insertRows`, except that a row whose `id` exists updates the columns that it names. */
export async function upsertRows<Name extends TableName>(
  transaction: Database,
  table: Name,
  rows: readonly (NewTableRow<Name> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite parses ON as a join constraint.
  await sql`${buildInsert(table, columns, rows)} where true on conflict (id) do update set ${sql.raw(assignments.join(', '))}`.execute(
    transaction,
  );
}

/** Like `upsertRows` for rows that exist, so that `rows` need only the columns to change. */
export async function updateRows<Name extends TableName>(
  transaction: Database,
  table: Name,
  rows: readonly (Partial<TableRow<Name>> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).filter((column) => column !== 'id');
  const assignments = columns.map(
    (column, columnIndex) => `${column} = changes.value ->> ${columnIndex + 1}`,
  );
  await sql`
    update ${sql.table(table)} set ${sql.raw(assignments.join(', '))}
    from jsonb_each(${toRowsJson(['id', ...columns], rows)}) as changes
    where ${sql.table(table)}.id = changes.value ->> 0`.execute(transaction);
}

function buildInsert(
  table: TableName,
  columns: string[],
  rows: readonly Record<string, unknown>[],
): RawBuilder<unknown> {
  // Columns that are null in every row, often a third of them, stay out of the JSON.
  const jsonColumns = columns.filter((column) => rows.some((row) => row[column] !== null));
  const rowsJson = toRowsJson(jsonColumns, rows);
  const selections = sql.raw(
    columns
      .map((column) => (jsonColumns.includes(column) ? `value ->> ${jsonColumns.indexOf(column)}` : 'null'))
      .join(', '),
  );
  const columnNames = sql.raw(columns.join(', '));
  return sql`insert into ${sql.table(table)} (${columnNames}) select ${selections} from jsonb_each(${rowsJson})`;
}

function toRowsJson(columns: string[], rows: readonly Record<string, unknown>[]): string {
  return JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
}
