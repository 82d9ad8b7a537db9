import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { SPACING } from '../../theme';
import { type IconAction, IconButton, Text, TextInput } from '../base';
import { FieldFrame } from './FieldFrame';
import type { FieldView } from './useFormField';

export interface LabelledInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit or currency after the text. */
  suffix?: string;
  action?: IconAction;
  onBlur?: () => void;
  frameRef?: Ref<FieldView>;
}

export function LabelledInput({
  label,
  error,
  hint,
  suffix,
  action,
  onBlur,
  frameRef,
  ...inputProps
}: LabelledInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame ref={frameRef} error={error} hint={hint} isFocused={isFocused}>
      <View style={styles.content}>
        <Text aria-hidden variant="caption" color={isFocused ? 'primary' : 'neutral'} style={styles.label}>
          {label}
        </Text>
        <View style={styles.inputRow}>
          <TextInput
            aria-label={label}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
              Boolean(suffix) && styles.suffixedInput,
            ]}
          />
          {suffix ? (
            <Text variant="caption" color="neutral" numberOfLines={1} style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <IconButton color="primary" {...action} />}
    </FieldFrame>
  );
}

const LABEL_OVERLAP = 26;

const styles = StyleSheet.create({
  content: { flex: 1 },
  label: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
  // The input extends over its label, so that a tap anywhere in the frame focuses it.
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', marginTop: -LABEL_OVERLAP },
  input: {
    flex: 1,
    minHeight: 55,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  multilineInput: { minHeight: 50, marginTop: LABEL_OVERLAP, paddingTop: SPACING.xxs, verticalAlign: 'top' },
  suffixedInput: { paddingEnd: SPACING.xs },
  suffix: { maxWidth: '40%', paddingEnd: SPACING.md, paddingBottom: SPACING.sm },
});
