import type { ReactNode } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { SIZES, TYPOGRAPHY, createStyleHook, useColors } from '../../theme';

/** A themed input without a frame. */
export function TextInput({ style, ...props }: TextInputProps & { 'aria-label': string }): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.neutral}
      cursorColor={colors.primary}
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: { ...TYPOGRAPHY.input, color: colors.text, minWidth: 0, minHeight: SIZES.touchTarget, padding: 0 },
}));
