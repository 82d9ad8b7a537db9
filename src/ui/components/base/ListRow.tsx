import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SIZES, SPACING, useLayoutMode } from '../../theme';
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
  const layoutMode = useLayoutMode();
  const isRegular = layoutMode === 'regular';
  const extraLineCount = isRegular ? 0 : 2;
  const rowStyle = [
    styles.row,
    !isRegular && styles.compactRow,
    layoutMode === 'stacked' && styles.wrappingRow,
  ];
  const content = (
    <>
      {leading}
      <View style={layoutMode === 'stacked' ? styles.wideTexts : styles.texts}>
        <Text variant="strong" color={titleColor} numberOfLines={2 + extraLineCount}>
          {isRegular ? title : preventCodeBreaks(title)}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="neutral" numberOfLines={subtitleLineCount + extraLineCount}>
            {isRegular ? subtitle : preventCodeBreaks(subtitle)}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? (
        <View style={[styles.trailing, layoutMode === 'stacked' && styles.wideTrailing]}>{trailing}</View>
      ) : null}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable isSelected={isSelected} onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  );
}

/** Inserts a word joiner into each code such as SO-00042, so that no line breaks at its hyphen. */
export function preventCodeBreaks(text: string): string {
  return text.replace(/-(?=\d)/g, '-\u2060');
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
  compactRow: { gap: SPACING.sm, paddingEnd: SPACING.md },
  // An icon stays beside the texts, and anything wider moves below them.
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  texts: { flex: 1 },
  wideTexts: { flexGrow: 1, flexBasis: '65%' },
  trailing: { alignItems: 'flex-end', maxWidth: '50%' },
  wideTrailing: { maxWidth: '100%', marginStart: 'auto' },
});
