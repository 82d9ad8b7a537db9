import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ColorsContext, DARK_COLORS, LIGHT_COLORS, LayoutModeContext, getLayoutMode } from '../theme';

/** The root view. Provides the colours and the layout mode that follow from the device's settings. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const layoutMode = getLayoutMode(useWindowDimensions());
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ColorsContext value={colors}>
        <LayoutModeContext value={layoutMode}>{children}</LayoutModeContext>
      </ColorsContext>
    </GestureHandlerRootView>
  );
}
