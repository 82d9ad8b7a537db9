import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { type ValidatedBackup, recoverFromBackup } from '../../core/backup';
import { type Store, isCorruptionError } from '../../core/database';
import { AppError } from '../../core/lib';
import { getSettings } from '../../core/settings';
import { openStore } from '../../core/workflows';
import { DialogHost } from '../components';
import { RestoreOptions } from '../components/backup/RestoreOptions';
import { SettingsContext, StoreContext, usePlatform } from '../hooks';
import { LanguageGate } from './LocaleProvider';
import { RecoveryView } from './RecoveryView';
import { useDailyMaintenance } from './useDailyMaintenance';

/** Opens the database, and provides the store, its query cache and the settings. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { fileCache } = usePlatform();
  const [attemptCount, setAttemptCount] = useState(1);
  useEffect(() => {
    try {
      fileCache.clearStaleFiles();
    } catch (error) {
      console.warn('clearStaleFiles failed; the next launch retries', error);
    }
  }, [fileCache]);

  return (
    <StoreAttempt key={attemptCount} onRetry={() => setAttemptCount((count) => count + 1)}>
      {children}
    </StoreAttempt>
  );
}

/** Offers recovery where the database fails to open, or a query finds it damaged. */
function StoreAttempt({ onRetry, children }: { onRetry: () => void; children: ReactNode }): ReactNode {
  const platform = usePlatform();
  const [store, setStore] = useState<Store>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const [queryClient] = useState(() => createQueryClient((error) => setFailure({ error })));

  useEffect(() => {
    const opening = openStore(platform, platform.locale).catch(
      (error: unknown) => void setFailure({ error }),
    );
    void opening.then(setStore);
    return () => void opening.then((openedStore) => openedStore?.close());
  }, [platform]);

  async function recoverDatabase(backup: ValidatedBackup): Promise<void> {
    await store?.close();
    await recoverFromBackup(platform, backup);
    onRetry();
  }

  return (
    <QueryClientProvider client={queryClient}>
      {failure ? (
        <LanguageGate>
          <RecoveryView
            reason="openFailed"
            error={isCorruptionError(failure.error) ? new AppError('databaseDamaged', {}) : failure.error}
            onRetry={onRetry}
          >
            <RestoreOptions installBackup={recoverDatabase} />
          </RecoveryView>
        </LanguageGate>
      ) : (
        store && <OpenStoreProvider store={store}>{children}</OpenStoreProvider>
      )}
    </QueryClientProvider>
  );
}

function OpenStoreProvider({ store, children }: { store: Store; children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  useEffect(() => store.subscribeToCommits(() => void queryClient.invalidateQueries()), [store, queryClient]);
  useDailyMaintenance(store);
  const settings = useQuery({ queryKey: ['settings'], queryFn: () => store.runQuery(getSettings) });

  if (settings.isPending) return null;
  if (!settings.data)
    return (
      <LanguageGate>
        <RecoveryView reason="openFailed" error={settings.error} onRetry={settings.refetch} />
      </LanguageGate>
    );
  return (
    <StoreContext value={store}>
      <SettingsContext value={settings.data}>
        <LanguageGate setting={settings.data.language}>
          <DialogHost>{children}</DialogHost>
        </LanguageGate>
      </SettingsContext>
    </StoreContext>
  );
}

function createQueryClient(onCorruption: (error: Error) => void): QueryClient {
  // Only a commit makes a result stale. Without `networkMode`, queries would pause while offline.
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (isCorruptionError(error)) onCorruption(error);
      },
    }),
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
  });
}
