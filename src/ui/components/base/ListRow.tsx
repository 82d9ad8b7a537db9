import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SIZES, SPACING } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleLineCount?: number;
  /** Shown below the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Stacked and aligned to the end of the row. */
  trailing?: ReactNode;
  /** Tells screen readers that this is the chosen one of several rows. */
  isSelected?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount = 2,
  children,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="neutral" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '50%' },
});
