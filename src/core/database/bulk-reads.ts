import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import { convertBooleanColumns } from './dialect';
import type { Database } from './schema';

/**
 * Returns the rows of `query`, transferred as one JSON value, because a driver converts each cell separately.
 * `query` must name each of its columns, and select no BLOB.
 */
export async function selectManyRows<Schema, Table extends keyof Schema, Row>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
): Promise<Row[]> {
  const { rowsJson } = await database
    .selectNoFrom(jsonArrayFrom(query).$castTo<string>().as('rowsJson'))
    .executeTakeFirstOrThrow();
  const rows = JSON.parse(rowsJson) as Record<string, unknown>[];
  convertBooleanColumns(rows);
  return rows as Row[];
}
