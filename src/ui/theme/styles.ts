import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Colors, LIGHT_COLORS } from './colors';

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook that builds the styles once for each colour scheme in use. */
export function createStyleHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(createStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useColors());
  };
}

/** Returns a style for each of `tokens`. Unlike an inline style, one from a style sheet is processed only once. */
export function mapTokens<Name extends string, Value, const Style>(
  tokens: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, createStyle(value)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

export const useTextColorStyles = createStyleHook((colors) => mapTokens(colors, (color) => ({ color })));

export const useBackgroundStyles = createStyleHook((colors) =>
  mapTokens(colors, (backgroundColor) => ({ backgroundColor })),
);
