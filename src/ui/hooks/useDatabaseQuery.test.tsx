import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { StoreContext } from './contexts';
import { useDatabaseQuery, useInfiniteDatabaseQuery } from './useDatabaseQuery';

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

test.each([
  ['useDatabaseQuery', useDatabaseQuery],
  ['useInfiniteDatabaseQuery', useInfiniteDatabaseQuery],
])('%s runs only the last of the keystrokes that wait for the connection', async (_name, useQueryHook) => {
  const store = createBusyStore();
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: 0, retry: false } } });
  const query = jest.fn(async (_database, searchText) => ({ rows: [searchText], nextCursor: null }));
  const { result, rerender } = await renderHook((searchText) => useQueryHook(query, searchText).status, {
    initialProps: 'm',
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>
        <StoreContext value={store}>{children}</StoreContext>
      </QueryClientProvider>
    ),
  });
  for (const searchText of ['mu', 'mug', 'mugs', 'mug']) await rerender(searchText);
  store.releaseConnection();
  await waitFor(() => expect(result.current).toBe('success'));
  expect(query.mock.calls.map(([, searchText]) => searchText)).toEqual(['mug']);
});
