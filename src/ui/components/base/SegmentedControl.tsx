import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import type { OptionProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends OptionProps<Value> {
  label: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option, optionIndex) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, optionIndex > 0 && styles.divided, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'primary' : 'text'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget, padding: SPACING.xs },
  divided: { borderStartWidth: 1, borderColor: colors.controlOutline },
  selected: { backgroundColor: colors.selection },
  label: { textAlign: 'center' },
}));
