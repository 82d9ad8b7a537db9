import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { Row, Text } from '../base';

interface ChartLegendProps {
  /** Names the selected bars, whose values the entries then hold. */
  title: string | null;
  entries: { color: string; label?: string; value: string | null }[];
}

export function ChartLegend({ title, entries }: ChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const visibleEntries = entries.filter(({ label, value }) => label ?? value);
  return (
    <Row role="status" aria-live="polite" style={styles.legend}>
      {title && <Text variant="label">{title}</Text>}
      {visibleEntries.length === 0 && (
        <Text variant="caption" color="neutral">
          {t('statistics.chartHint')}
        </Text>
      )}
      {visibleEntries.map(({ color, label, value }, entryIndex) => (
        <Row key={entryIndex} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          {label && (
            <Text variant="caption" color="neutral">
              {label}
            </Text>
          )}
          {value && <Text variant="label">{value}</Text>}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xxs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
