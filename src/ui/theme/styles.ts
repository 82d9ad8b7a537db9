import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export const DarkModeContext = createContext(false);

export function useColors(): Colors {
  return use(DarkModeContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds the styles once for each colour scheme, and returns a hook that picks the current ones. */
export function createStyleHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return use(DarkModeContext) ? darkStyles : lightStyles;
  };
}
