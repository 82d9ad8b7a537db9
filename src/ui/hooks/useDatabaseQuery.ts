import { useIsFocused, useRoute } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { Cursor, Page, PageRequest, Query } from '../../core/database';
import { AppError, filterBySearch } from '../../core/lib';
import { useStore } from './contexts';

export type PagedQueryResult<Row> = UseInfiniteQueryResult<Row[]>;
type PagedData<Row> = InfiniteData<Page<Row>, Cursor | null>;

/** Identifies query functions, whose names do not survive minification. */
const queryIds = new Map<unknown, number>();

/** Runs a core query, and runs it again after each commit. The previous result stays until a new one arrives. */
export function useDatabaseQuery<Arguments extends unknown[], Result>(
  query: Query<Arguments, Result>,
  ...args: Arguments
): UseQueryResult<Result> {
  const store = useStore();
  return useQuery({
    ...useScreenScope(query, args),
    queryFn: ({ signal }) => store.runQuery(createAbortableQuery(query, signal), ...args),
    placeholderData: keepPreviousData,
  });
}

/** Runs a core query once and ignores later commits, for a screen that owns the result from then on. */
export function useInitialDatabaseQuery<Arguments extends unknown[], Result>(
  query: Query<Arguments, Result>,
  ...args: Arguments
): UseQueryResult<Result> {
  const store = useStore();
  return useQuery({
    ...useScreenScope(query, ['initial', ...args]),
    queryFn: () => store.runQuery(query, ...args),
    staleTime: 'static',
  });
}

/** Like `useDatabaseQuery` for a paged core query; `data` holds the rows of all loaded pages. */
export function useInfiniteDatabaseQuery<Filter, Row>(
  query: Query<[filter: Filter, page: PageRequest], Page<Row>>,
  filter: NoInfer<Filter>,
  getPlaceholder: (previousData?: PagedData<Row>) => PagedData<Row> | undefined = keepPreviousData,
): PagedQueryResult<Row> {
  const store = useStore();
  return useInfiniteQuery({
    ...useScreenScope(query, ['pages', filter]),
    queryFn: ({ pageParam, signal }) =>
      store.runQuery(createAbortableQuery(query, signal), filter, { cursor: pageParam }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Row>,
    placeholderData: getPlaceholder,
  });
}

/**
 * Like `useInfiniteDatabaseQuery` for a query that searches only its rows' `searchKey`. The loaded rows that still
 * match are shown with the keystroke itself, however long the query takes to scan the rest.
 */
export function useSearchQuery<Filter extends { searchText?: string }, Row extends { searchKey: string }>(
  query: Query<[filter: Filter, page: PageRequest], Page<Row>>,
  filter: NoInfer<Filter>,
): PagedQueryResult<Row> {
  return useInfiniteDatabaseQuery(query, filter, (previousData) => {
    if (!previousData) return undefined;
    const rows = filterBySearch(flattenPages(previousData), filter.searchText ?? '', (row) => row.searchKey);
    return rows.length > 0
      ? { pages: [{ rows: [...rows], nextCursor: null }], pageParams: [null] }
      : previousData;
  });
}

/** Skips `query` where `signal` aborted while it waited for the connection, as a later keystroke or commit does. */
function createAbortableQuery<Arguments extends unknown[], Result>(
  query: Query<Arguments, Result>,
  signal: AbortSignal,
): Query<Arguments, Result> {
  return (database, ...args) =>
    signal.aborted ? Promise.reject(new AppError('cancelled', {})) : query(database, ...args);
}

/** Gives each screen its own cache entry, so a form never starts from another screen's stale result. */
function useScreenScope(query: unknown, args: unknown[]): { queryKey: QueryKey; enabled: boolean } {
  return { queryKey: [useRoute().key, getQueryId(query), ...args], enabled: useIsFocused() };
}

function getQueryId(query: unknown): number {
  const queryId = queryIds.get(query) ?? queryIds.size;
  queryIds.set(query, queryId);
  return queryId;
}

function flattenPages<Row>({ pages }: InfiniteData<Page<Row>>): Row[] {
  return pages.flatMap((page) => page.rows);
}
