import { type ReactNode, useState } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { SIZES, TYPOGRAPHY, createStyleHook, useColors } from '../../theme';
import { useDirection } from './DirectionView';

/** A themed input without a frame. */
export function TextInput({
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: TextInputProps & { 'aria-label': string }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <NativeTextInput
      placeholderTextColor={colors.neutral}
      cursorColor={colors.primary}
      // iOS scrolls a multiline input clear of the keyboard only if the input does not scroll by itself.
      scrollEnabled={props.multiline ? false : undefined}
      // Android selects again when the focused input first moves or grows, and the next digit would replace the rest.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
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
