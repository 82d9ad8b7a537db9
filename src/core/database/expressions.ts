import { type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { splitSearchTerms } from '../lib';

/** A subquery for `in` that binds any number of `values` as one parameter. */
export function selectValues<Value extends string | number>(values: Iterable<Value>): RawBuilder<Value> {
  return sql<Value>`(select value from json_each(${JSON.stringify([...values])}))`;
}

/** True where the search key in `column` contains the normalized `term`. Wildcards stay text. */
export function containsTerm(column: string, term: string): Expression<SqlBool> {
  return sql<SqlBool>`instr(${sql.ref(column)}, ${term}) > 0`;
}

/** True where the search key in `column` contains every word of `searchText`, in any order. */
export function matchesSearch(column: string, searchText = ''): Expression<SqlBool> {
  const conditions = splitSearchTerms(searchText).map((term) => containsTerm(column, term));
  return conditions.length === 0 ? sql<SqlBool>`true` : sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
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
