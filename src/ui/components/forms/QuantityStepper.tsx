import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import type { NumberText } from '../../hooks';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import { IconButton, TextInput } from '../base';

const DIGIT_WIDTH = 10;
const MAX_VISIBLE_DIGIT_COUNT = 9;

interface QuantityStepperProps {
  /** What is counted, for the accessible names. */
  name: string;
  numberText: NumberText;
  onStep: (unitCount: 1 | -1) => void;
}

export function QuantityStepper({
  name,
  numberText: { text, changeText },
  onStep,
}: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const textWidth =
    Math.min(text.length, MAX_VISIBLE_DIGIT_COUNT) * DIGIT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.stepper}>
      <View style={styles.outline} />
      <IconButton icon="minus" label={t('orders.decrease', { name })} onPress={() => onStep(-1)} />
      <TextInput
        aria-label={t('orders.quantityOf', { name })}
        inputMode="decimal"
        placeholder="0"
        selectTextOnFocus
        value={text}
        onChangeText={changeText}
        style={[styles.input, { width: Math.max(SIZES.touchTarget, textWidth) }]}
      />
      <IconButton icon="plus" label={t('orders.increase', { name })} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  outline: {
    position: 'absolute',
    pointerEvents: 'none',
    inset: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    borderColor: colors.controlOutline,
  },
  input: { marginHorizontal: -SPACING.sm, textAlign: 'center', fontWeight: '500' },
}));
