import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type TextVariant } from '../../theme';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  /** The row is left out where this is empty. */
  value: string | false | null | undefined;
  variant?: Extract<TextVariant, 'caption' | 'body' | 'headline'>;
}

/** A label with its value at the end of the line, or below it where both do not fit. */
export function ValueRow({ label, value, variant = 'body' }: ValueRowProps): ReactNode {
  if (!value) return null;
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant={variant} color={variant === 'headline' ? 'text' : 'neutral'} style={styles.text}>
        {label}
      </Text>
      <Text variant={variant} selectable style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.lg },
  text: { flexShrink: 1 },
});
