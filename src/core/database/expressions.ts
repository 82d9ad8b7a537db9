import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { type DateRange, splitSearchTerms } from '../lib';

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

/** True where the calendar date in `column` lies in the range, both ends included. */
export function isInDateRange(column: string, { from, to }: DateRange): Expression<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} between ${from} and ${to}`;
}

/** Yields the entry of `results` whose key is the value of `key`. */
export function mapValue(
  key: string | Expression<string>,
  results: Record<string, string>,
): RawBuilder<string> {
  const branches = Object.entries(results).map(([value, result]) => sql`when ${value} then ${result}`);
  return sql<string>`case ${typeof key === 'string' ? sql.ref(key) : key} ${sql.join(branches, sql` `)} end`;
}
