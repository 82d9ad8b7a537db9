import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { Action } from '../../hooks';
import { type ColorName, type IconName, RADIUS, SIZES, SPACING, useColors, useLayoutMode } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps extends Action {
  variant?: 'filled' | 'tonal' | 'text';
  /** The button's share of the free width in a `ButtonRow`. */
  grow?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  isDestructive,
  variant = 'filled',
  grow,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const tone = isDestructive ? 'danger' : 'primary';
  const backgroundColor = { filled: colors[tone], tonal: colors[`${tone}Container`], text: undefined }[
    variant
  ];
  const color = variant === 'filled' ? 'onPrimary' : tone;
  // A growing button gets its padding from the free width, and gives up its icon before its row wraps.
  const isGrowing = grow !== undefined;
  const isCompact = useLayoutMode() !== 'regular' && isGrowing;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        isGrowing && styles.growing,
        isCompact && styles.compact,
        { backgroundColor, flexGrow: grow },
        style,
      ]}
    >
      {icon && !isCompact && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconAction extends Action {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ label, icon, color, onPress }: IconAction): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
  growing: { minWidth: SIZES.touchTarget + SPACING.xl, paddingHorizontal: SPACING.sm },
  compact: { paddingHorizontal: SPACING.sm - SPACING.xxs },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
