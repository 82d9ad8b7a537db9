import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import type { StockCountSummary } from '../../../core/counting';
import { Column, Row, Text } from '../../components';
import { RADIUS, SPACING } from '../../theme';

export function CountProgress({
  summary: { categoryName, countedCount, productCount },
}: {
  summary: StockCountSummary;
}): ReactNode {
  const { t } = useTranslation();
  const label = t('stockCount.progress', { countedCount, productCount });
  return (
    <Column gap="xs">
      <Row>
        <Text variant="caption" color="neutral" numberOfLines={1} style={styles.scope}>
          {categoryName ?? t('products.all')}
        </Text>
        <Text variant="label">{label}</Text>
      </Row>
      <View style={styles.track}>
        <ProgressBar aria-label={label} progress={countedCount / Math.max(productCount, 1)} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  scope: { flex: 1 },
  track: { height: SPACING.xs, marginBottom: SPACING.xs, overflow: 'hidden', borderRadius: RADIUS.sm },
});
