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
  page: PageRequest = {},
): Promise<Page<Row>> {
  const rows = (await restrictToPage(query, order, page).execute()) as Row[];
  return toPage(rows, page, (row) => order.columns.map((column) => row[column]));
}

/** Leaves the rows of one page, and one more where a next page exists. */
export function restrictToPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { table, columns, direction }: PageOrder,
  { cursor, pageSize = DEFAULT_PAGE_SIZE }: PageRequest,
): SelectQueryBuilder<Schema, Table, Row> {
  const references = columns.map((column) => sql.ref(`${table}.${column}`));
  let pageQuery = references.reduce((ordered, reference) => ordered.orderBy(reference, direction), query);
  if (cursor) {
    const operator = sql.raw(direction === 'asc' ? '>' : '<');
    pageQuery = pageQuery.where(sql<SqlBool>`(${sql.join(references)}) ${operator} (${sql.join(cursor)})`);
  }
  return pageQuery.limit(sql.lit(pageSize + 1));
}

/** `rows` are the result of `restrictToPage`. */
export function toPage<Row>(
  rows: Row[],
  { pageSize = DEFAULT_PAGE_SIZE }: PageRequest,
  getCursor: (row: Row) => Cursor,
): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { rows: rows.slice(0, pageSize), nextCursor: lastRow ? getCursor(lastRow) : null };
}

/** Yields the rows of every page, and reads a page only when it is requested. */
export async function* iteratePages<Row>(
  readPage: (page: PageRequest) => Promise<Page<Row>>,
  pageSize: number,
): AsyncGenerator<Row[]> {
  let cursor: Cursor | null = null;
  do {
    const page: Page<Row> = await readPage({ cursor, pageSize });
    yield page.rows;
    cursor = page.nextCursor;
  } while (cursor);
}
