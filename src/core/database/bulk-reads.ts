import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { type Page, type PageOrder, type PageRequest, restrictToPage, toPage } from './pagination';
import type { Database } from './schema';

/** A column's name, or any other SQL expression that yields no BLOB. */
export type TupleElement = string | Expression<unknown>;
export type Tuple = (string | number | null)[];

/**
 * Returns the values of `elements` for each row of `query`, which must select no column. They are transferred as one
 * JSON value, because a driver converts each cell separately.
 */
export async function selectTuples<Schema, Table extends keyof Schema>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, object>,
  elements: readonly TupleElement[],
): Promise<Tuple[]> {
  const expressions = elements.map((element) => (typeof element === 'string' ? sql.ref(element) : element));
  const tuples = query.select(sql`json_array(${sql.join(expressions)})`.as('tuple'));
  const { rows } = await sql<{
    json: string | null;
  }>`select group_concat(tuple) as json from ${tuples}`.execute(database);
  return JSON.parse(`[${rows[0]?.json ?? ''}]`) as Tuple[];
}

/** Like `selectTuples` for one page. Each tuple ends with the values of the columns of `order`. */
export async function selectTuplePage<Schema, Table extends keyof Schema>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, object>,
  elements: readonly TupleElement[],
  order: PageOrder,
  page: PageRequest,
): Promise<Page<Tuple>> {
  const keyElements = order.columns.map((column) => `${order.table}.${column}`);
  const tuples = await selectTuples(database, restrictToPage(query, order, page), [
    ...elements,
    ...keyElements,
  ]);
  return toPage(tuples, page, (tuple) => tuple.slice(elements.length));
}
