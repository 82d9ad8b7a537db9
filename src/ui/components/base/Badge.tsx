import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, type Tone, useBackgroundStyles } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundStyles = useBackgroundStyles();
  return (
    <View style={[styles.badge, backgroundStyles[`${tone}Container`]]}>
      <Text variant="small" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs },
});
