import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Platform } from '../platform';
import { ErrorBoundary } from './shell/ErrorBoundary';
import { LocaleProvider } from './shell/LocaleProvider';
import { RootNavigator } from './shell/RootNavigator';
import { StoreProvider } from './shell/StoreProvider';
import { FeedbackProvider } from './components';
import { PlatformContext } from './hooks';
import { DARK_THEME, DarkModeContext, LIGHT_THEME } from './theme';

export function App({ platform }: { platform: Platform }): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar />
      <PlatformContext value={platform}>
        <DarkModeContext value={theme.dark}>
          <SafeAreaProvider>
            <PaperProvider theme={theme}>
              <LocaleProvider>
                <FeedbackProvider>
                  <StoreProvider>
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </StoreProvider>
                </FeedbackProvider>
              </LocaleProvider>
            </PaperProvider>
          </SafeAreaProvider>
        </DarkModeContext>
      </PlatformContext>
    </GestureHandlerRootView>
  );
}
