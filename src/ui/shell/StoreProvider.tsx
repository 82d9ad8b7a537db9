import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import type { Store } from '../../core/database';
import { getSettings } from '../../core/settings';
import { openStore } from '../../core/workflows';
import { SettingsContext, StoreContext, usePlatform } from '../hooks';
import { RecoveryView } from './RecoveryView';

/** Opens the database, and provides the store, its query cache and the settings. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const platform = usePlatform();
  const [attemptCount, setAttemptCount] = useState(1);
  const [outcome, setOutcome] = useState<{ store: Store } | { error: unknown }>();

  useEffect(() => {
    const opening = openStore(platform, platform.locale).then(
      (store) => ({ store }),
      (error: unknown) => ({ error }),
    );
    void opening.then(setOutcome);
    return () => void opening.then((result) => ('store' in result ? result.store.close() : undefined));
  }, [platform, attemptCount]);

  function reopenStore(): void {
    setOutcome(undefined);
    setAttemptCount(attemptCount + 1);
  }

  if (!outcome) return null;
  if ('error' in outcome)
    return <RecoveryView reason="openFailed" error={outcome.error} onRetry={reopenStore} />;
  return <OpenStoreProvider store={outcome.store}>{children}</OpenStoreProvider>;
}

function OpenStoreProvider({ store, children }: { store: Store; children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => store.subscribeToCommits(() => void queryClient.invalidateQueries()), [store, queryClient]);
  const settings = useQuery(
    { queryKey: ['settings'], queryFn: () => store.runQuery(getSettings) },
    queryClient,
  );

  if (settings.isPending) return null;
  if (!settings.data)
    return <RecoveryView reason="openFailed" error={settings.error} onRetry={settings.refetch} />;
  return (
    <StoreContext value={store}>
      <QueryClientProvider client={queryClient}>
        <SettingsContext value={settings.data}>
          <Portal.Host>{children}</Portal.Host>
        </SettingsContext>
      </QueryClientProvider>
    </StoreContext>
  );
}

function createQueryClient(): QueryClient {
  // Only a commit makes a result stale. Without `networkMode`, queries would pause while offline.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
  });
}
