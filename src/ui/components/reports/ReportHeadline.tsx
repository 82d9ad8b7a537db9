import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Percent } from '../../../core/lib';
import { useFormatters } from '../../hooks';
import { Badge, Row, Text } from '../base';
import { getVariationTone } from './table-cells';

interface ReportHeadlineProps {
  label: string;
  value: string;
  /** Shown as a badge; null shows a dash. */
  variation?: Percent | null;
  detail?: string | null;
}

export function ReportHeadline({ label, value, variation, detail }: ReportHeadlineProps): ReactNode {
  const { formatVariation } = useFormatters();
  return (
    <View role="group" aria-label={label}>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
      <Row style={styles.valueRow}>
        <Text variant="display" selectable style={styles.value}>
          {value}
        </Text>
        {variation !== undefined && (
          <Badge label={formatVariation(variation)} tone={getVariationTone(variation)} />
        )}
      </Row>
      {detail ? (
        <Text variant="caption" color="neutral">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ valueRow: { flexWrap: 'wrap', rowGap: 0 }, value: { flexShrink: 1 } });
