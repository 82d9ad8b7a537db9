import type { ReactNode } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { SIZES, TYPOGRAPHY, createStyleHook, useColors } from '../../theme';
import { useDirection } from './DirectionView';

/** A themed input without a frame. */
export function TextInput({ style, ...props }: TextInputProps & { 'aria-label': string }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <NativeTextInput
      placeholderTextColor={colors.neutral}
      cursorColor={colors.primary}
      // iOS scrolls a multiline input clear of the keyboard only if the input does not scroll by itself.
      scrollEnabled={props.multiline ? false : undefined}
      {...props}
      style={[styles.input, styles[useDirection()], style]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { ...TYPOGRAPHY.input, color: colors.text, minWidth: 0, minHeight: SIZES.touchTarget, padding: 0 },
  // Unlike `Text`, a native input aligns `start` by its content and not by the layout.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
}));
