import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { type Page, type PageOrder, type PageRequest, seekCursor } from './pagination';
import type { Database } from './schema';

/** A column's name, or any other SQL expression that yields no BLOB. */
export type TupleElement = string | Expression<unknown>;
export type Tuple = (string | number | null)[];

/** Yields a JSON array with the values of `elements` for each row of `query`, which must select no column. */
export function aggregateTuples<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
  elements: readonly TupleElement[],
): RawBuilder<string> {
  const expressions = elements.map((element) => (typeof element === 'string' ? sql.ref(element) : element));
  const tuples = query.select(sql`json_array(${sql.join(expressions)})`.as('tuple'));
  return sql<string>`(select concat('[', group_concat(tuple), ']') from ${tuples})`;
}

/** Reads `aggregateTuples`, which is faster than reading rows, because a driver converts each cell separately. */
export async function selectTuples<Schema, Table extends keyof Schema>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, object>,
  elements: readonly TupleElement[],
): Promise<Tuple[]> {
  const { json } = await database
    .selectNoFrom(aggregateTuples(query, elements).as('json'))
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as Tuple[];
}

/** Like `selectTuples` for one page. */
export async function selectTuplePage<Schema, Table extends keyof Schema>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, object>,
  elements: readonly TupleElement[],
  order: PageOrder,
  { cursor, pageSize }: Required<PageRequest>,
): Promise<Page<Tuple>> {
  const remainingRows = seekCursor(query, order, cursor);
  const rows = await selectTuples(database, remainingRows.limit(sql.lit(pageSize)), elements);
  if (rows.length < pageSize) return { rows, nextCursor: null };
  const lastRow = remainingRows.limit(sql.lit(1)).offset(sql.lit(pageSize - 1));
  const keyElements = order.columns.map((column) => `${order.table}.${column}`);
  const [nextCursor = null] = await selectTuples(database, lastRow, keyElements);
  return { rows, nextCursor };
}
