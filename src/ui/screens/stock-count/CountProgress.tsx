import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StockCountSummary } from '../../../core/counting';
import { Column, ProgressBar, Row, Text } from '../../components';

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
      <ProgressBar label={label} fraction={countedCount / Math.max(productCount, 1)} />
    </Column>
  );
}

const styles = StyleSheet.create({ scope: { flex: 1 } });
