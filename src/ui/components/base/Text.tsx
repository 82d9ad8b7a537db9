import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { DETAIL_SEPARATOR, markParagraph } from '../../../core/lib';
import { type ColorName, TYPOGRAPHY, type TextVariant, useTextColorStyles } from '../../theme';
import { useDirection } from './DirectionView';

/** Text that is already large grows less with the phone's text size, as in the system's own screens. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, headline: 1.5 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, children, ...props }: TextProps): ReactNode {
  const colorStyles = useTextColorStyles();
  const direction = useDirection();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.text, styles[variant], colorStyles[color], style]}
    >
      {typeof children === 'string' ? markParagraph(children, direction) : children}
    </NativeText>
  );
}

/** Joins the non-empty `parts` of a subtitle with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { fontVariant: ['tabular-nums'], textAlign: 'start' },
});
