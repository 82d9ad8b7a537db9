import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);

function createPaperTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.selection,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.neutral,
      inverseSurface: inverseColors.neutralContainer,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
      outline: colors.controlOutline,
      outlineVariant: colors.outline,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
