import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Amount } from '../../../core/lib';
import { useFormatters } from '../../hooks';
import { useColors } from '../../theme';
import { Column, Row, Text } from '../base';
import { createValueScale } from './geometry';

interface RankingChartProps {
  label: string;
  currency: string;
  entries: readonly { label: string; value: Amount }[];
}

const BAR_THICKNESS = 10;
const MIN_BAR_LENGTH = 2;

/** Horizontal bars, which leave room for long names. Values may be negative. */
export function RankingChart({ label, currency, entries }: RankingChartProps): ReactNode {
  const colors = useColors();
  const { formatAmount } = useFormatters();
  const toPercent = createValueScale(entries.map((entry) => entry.value)).range([0, 100]);
  return (
    <Column role="group" aria-label={label} gap="sm">
      {entries.map(({ label: entryLabel, value }, entryIndex) => {
        const barStyle: ViewStyle = {
          marginStart: `${toPercent(Math.min(0, value))}%`,
          width: `${Math.abs(toPercent(value) - toPercent(0))}%`,
          minWidth: value === 0 ? 0 : MIN_BAR_LENGTH,
        };
        return (
          <Column key={entryIndex} gap="xxs">
            <Row>
              <Text variant="caption" numberOfLines={1} style={styles.label}>
                {entryLabel}
              </Text>
              <Text variant="label">{formatAmount(value, currency)}</Text>
            </Row>
            <View style={barStyle}>
              <Svg width="100%" height={BAR_THICKNESS}>
                <Rect
                  width="100%"
                  height={BAR_THICKNESS}
                  rx={3}
                  fill={value < 0 ? colors.danger : colors.primary}
                />
              </Svg>
            </View>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
