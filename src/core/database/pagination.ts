import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';

const DEFAULT_PAGE_SIZE = 40;

/** The sort key of the last row of the previous page. */
export type Cursor = readonly unknown[];

export interface PageRequest {
  cursor?: Cursor | null;
  pageSize?: number;
}

export interface Page<Row> {
  rows: Row[];
  nextCursor: Cursor | null;
}

export interface PageOrder<Column extends string = string> {
  table: string;
  /** Columns of `table` that are unique together. */
  columns: readonly Column[];
  direction: 'asc' | 'desc';
}

/** Reads one page by keyset, so that the last page costs as little as the first. */
export async function selectPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: PageOrder<keyof Row & string>,
  { cursor, pageSize = DEFAULT_PAGE_SIZE }: PageRequest = {},
): Promise<Page<Row>> {
  const rows = (await seekCursor(query, order, cursor)
    .limit(sql.lit(pageSize + 1))
    .execute()) as Row[];
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: lastRow ? order.columns.map((column) => lastRow[column]) : null,
  };
}

/** Sorts `query`, and leaves the rows after `cursor`. */
export function seekCursor<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { table, columns, direction }: PageOrder,
  cursor: PageRequest['cursor'],
): SelectQueryBuilder<Schema, Table, Row> {
  const references = columns.map((column) => sql.ref(`${table}.${column}`));
  const sortedQuery = references.reduce((sorted, reference) => sorted.orderBy(reference, direction), query);
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return cursor
    ? sortedQuery.where(sql<SqlBool>`(${sql.join(references)}) ${operator} (${sql.join(cursor)})`)
    : sortedQuery;
}

/** Yields the rows of every page, and reads a page only when it is requested. */
export async function* iteratePages<Row>(
  readPage: (page: Required<PageRequest>) => Promise<Page<Row>>,
  pageSize: number,
): AsyncGenerator<Row[]> {
  let cursor: Cursor | null = null;
  do {
    const page: Page<Row> = await readPage({ cursor, pageSize });
    yield page.rows;
    cursor = page.nextCursor;
  } while (cursor);
}
