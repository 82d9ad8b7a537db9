import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone, useColors } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => unknown;
}

/** A figure above its label. Tiles in a `Row` share its width and height. */
export function StatTile({ label, value, tone, onPress }: StatTileProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone ? colors[`${tone}Container`] : colors.surface;
  const style = [styles.tile, { backgroundColor, borderColor: tone ? backgroundColor : colors.outline }];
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
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
