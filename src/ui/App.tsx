import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Platform } from '../platform';
import { FeedbackProvider, loadIconFont } from './components';
import { PlatformContext } from './hooks';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { LocaleProvider } from './shell/LocaleProvider';
import { RootNavigator } from './shell/RootNavigator';
import { StoreProvider } from './shell/StoreProvider';
import { ThemedRoot } from './shell/ThemedRoot';

export function App({ platform }: { platform: Platform }): ReactNode {
  useEffect(() => void loadIconFont(), []);
  return (
    <ThemedRoot>
      <StatusBar />
      <PlatformContext value={platform}>
        <SafeAreaProvider>
          <LocaleProvider>
            <FeedbackProvider>
              <StoreProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </StoreProvider>
            </FeedbackProvider>
          </LocaleProvider>
        </SafeAreaProvider>
      </PlatformContext>
    </ThemedRoot>
  );
}
