import { type SelectQueryBuilder, sql } from 'kysely';
import { requireRow } from '../lib';
import type { Database, TableName, TableRow } from './schema';

/** Throws `notFound` where `table` has no row with `id`. */
export async function getRowById<Name extends TableName>(
  database: Database,
  table: Name,
  id: string,
): Promise<TableRow<Name>> {
  const { rows } = await sql<TableRow<Name>>`select * from ${sql.table(table)} where id = ${id}`.execute(
    database,
  );
  return requireRow(rows[0]);
}

/** Counts the rows of `query`, which must select no column. */
export async function countRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
): Promise<number> {
  const { rowCount } = await query
    .select(sql`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Unlike `countRows`, stops at the first row of `query`. */
export async function hasRows<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
): Promise<boolean> {
  const rows = await query.select(sql.lit(1).as('one')).limit(sql.lit(1)).execute();
  return rows.length > 0;
}
