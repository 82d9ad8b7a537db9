import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone, useColors, useLayoutMode } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => unknown;
}

/** Gives its tiles equal widths and heights. */
export function StatTileRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.tiles, useLayoutMode() !== 'stacked' && styles.row]}>{children}</View>;
}

/** A figure above its label. */
export function StatTile({ label, value, tone, onPress }: StatTileProps): ReactNode {
  const colors = useColors();
  const layoutMode = useLayoutMode();
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.surface;
  const style = [
    styles.tile,
    styles[layoutMode],
    { backgroundColor, borderColor: tone ? backgroundColor : colors.outline },
  ];
  const content = (
    <>
      <Text variant="headline" color={tone}>
        {value}
      </Text>
      <Text variant="caption" color={tone ?? 'neutral'}>
        {label}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: { borderWidth: 1, borderRadius: RADIUS.lg, paddingVertical: SPACING.sm },
  regular: { flex: 1, paddingHorizontal: SPACING.md },
  compact: { flex: 1, paddingStart: SPACING.md, paddingEnd: SPACING.xxs },
  stacked: { paddingHorizontal: SPACING.md },
});
