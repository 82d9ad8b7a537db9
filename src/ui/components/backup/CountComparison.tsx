import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COUNTED_TABLES, type ValidatedBackup } from '../../../core/backup';
import { useFormatters } from '../../hooks';
import { Column, Row, Text } from '../base';

/** The backup's record counts beside the current ones, in red where they are lower. */
export function CountComparison({ backup: { counts, current } }: { backup: ValidatedBackup }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const hasPayments = counts.payments > 0 || Boolean(current?.counts.payments);
  const countNames = hasPayments ? [...COUNTED_TABLES, 'payments' as const] : COUNTED_TABLES;
  return (
    <Column role="table" gap="xs">
      <Row role="row">
        {(['records', 'current', 'backup'] as const).map((column) => (
          <Text
            key={column}
            role="columnheader"
            variant="label"
            color="neutral"
            style={column === 'records' ? styles.label : styles.count}
          >
            {t(`backup.restore.columns.${column}`)}
          </Text>
        ))}
      </Row>
      {countNames.map((name) => (
        <Row key={name} role="row">
          <Text role="rowheader" style={styles.label}>
            {t(`backup.restore.counts.${name}`)}
          </Text>
          <Text role="cell" style={styles.count}>
            {current ? formatCount(current.counts[name]) : '—'}
          </Text>
          <Text
            role="cell"
            variant="strong"
            color={current && counts[name] < current.counts[name] ? 'danger' : 'text'}
            style={styles.count}
          >
            {formatCount(counts[name])}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 4 }, count: { flex: 3, textAlign: 'end' } });
