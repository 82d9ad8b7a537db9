import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, TYPOGRAPHY, type TextVariant, useColors } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return <NativeText {...props} style={[styles.text, styles[variant], { color: colors[color] }, style]} />;
}

/** Joins the non-empty `parts` of a subtitle with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, text: { fontVariant: ['tabular-nums'] } });
