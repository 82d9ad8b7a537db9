import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  isSelected?: boolean;
  /** Makes the chip a drop-down, with a button that clears it while it is selected. */
  onClear?: () => void;
  /** Shows the drop-down arrow on a chip that always has a value. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  onClear,
  hasMenu = Boolean(onClear),
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const isClearable = isSelected && onClear;
  const toggleProps =
    isSelected !== undefined && !hasMenu && ({ role: 'checkbox', 'aria-checked': isSelected } as const);
  return (
    <View style={styles.chip}>
      <View style={[styles.background, isSelected && styles.selected]} />
      <Touchable
        {...toggleProps}
        onPress={onPress}
        style={[styles.content, isClearable && styles.clearableContent]}
      >
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && !isClearable && <Icon name="menu-down" color={color} size={SIZES.smallIcon} />}
      </Touchable>
      {isClearable && (
        <Touchable aria-label={t('common.clear', { label })} onPress={onClear} style={styles.content}>
          <Icon name="close" color={color} size={SIZES.smallIcon} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: { flexDirection: 'row', maxWidth: '100%' },
  // The outline is inset, so that the chip looks compact while its touch target keeps the full height.
  background: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    start: 0,
    end: 0,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selection, backgroundColor: colors.selection },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  clearableContent: { paddingEnd: 0 },
  label: { flexShrink: 1 },
}));
