import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { StoreContext } from './contexts';
import { useDatabaseQuery, useInfiniteDatabaseQuery, useSearchQuery } from './useDatabaseQuery';

jest.mock('@react-navigation/native', () => ({
  useRoute: () => ({ key: 'screen' }),
  useIsFocused: () => true,
}));

/** Returns a store whose queries wait in order until `releaseConnection` is called. */
function createBusyStore() {
  let releaseConnection;
  let lastResult = new Promise((resolve) => (releaseConnection = resolve));
  function runQuery(query, ...args) {
    lastResult = Promise.allSettled([lastResult]).then(() => query(null, ...args));
    return lastResult;
  }
  return { runQuery, releaseConnection };
}

function createWrapper(store) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: 0, retry: false } } });
  return function Wrapper({ children }) {
    return (
      <QueryClientProvider client={client}>
        <StoreContext value={store}>{children}</StoreContext>
      </QueryClientProvider>
    );
  };
}

test.each([
  ['useDatabaseQuery', useDatabaseQuery],
  ['useInfiniteDatabaseQuery', useInfiniteDatabaseQuery],
])('%s runs only the last of the keystrokes that wait for the connection', async (_name, useQueryHook) => {
  const store = createBusyStore();
  const query = jest.fn(async (_database, searchText) => ({ rows: [searchText], nextCursor: null }));
  const { result, rerender } = await renderHook((searchText) => useQueryHook(query, searchText).status, {
    initialProps: 'm',
    wrapper: createWrapper(store),
  });
  for (const searchText of ['mu', 'mug', 'mugs', 'mug']) await rerender(searchText);
  store.releaseConnection();
  await waitFor(() => expect(result.current).toBe('success'));
  expect(query.mock.calls.map(([, searchText]) => searchText)).toEqual(['mug']);
});

test('useSearchQuery narrows the loaded rows while the query waits, unless none of them matches', async () => {
  const rows = [{ searchKey: 'blue jar' }, { searchKey: 'blue mug' }];
  const runQuery = jest
    .fn(() => new Promise(() => {}))
    .mockResolvedValueOnce({ rows, nextCursor: ['blue mug'] });
  const query = jest.fn();
  const { result, rerender } = await renderHook((searchText) => useSearchQuery(query, { searchText }).data, {
    initialProps: 'blue',
    wrapper: createWrapper({ runQuery }),
  });
  await waitFor(() => expect(result.current).toEqual(rows));
  await rerender('blue M');
  expect(result.current).toEqual([rows[1]]);
  await rerender('blue v');
  expect(result.current).toEqual(rows);
});
