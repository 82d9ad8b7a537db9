import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING, createStyleHook, useLayoutMode } from '../../theme';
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
  const isRow = useLayoutMode() !== 'stacked';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, isRow && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isRow && styles.rowSegment, isSelected && styles.selected]}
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
    // The background shows through the gaps as dividers.
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.controlOutline,
    backgroundColor: colors.controlOutline,
  },
  row: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
    backgroundColor: colors.surface,
  },
  rowSegment: { flex: 1 },
  selected: { backgroundColor: colors.selection },
  label: { textAlign: 'center' },
}));
