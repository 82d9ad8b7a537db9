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
      {COUNTED_TABLES.map((table) => (
        <Row key={table} role="row">
          <Text role="rowheader" style={styles.label}>
            {t(`backup.restore.counts.${table}`)}
          </Text>
          <Text role="cell" style={styles.count}>
            {current ? formatCount(current.counts[table]) : '—'}
          </Text>
          <Text
            role="cell"
            variant="strong"
            color={current && counts[table] < current.counts[table] ? 'danger' : 'text'}
            style={styles.count}
          >
            {formatCount(counts[table])}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 4 }, count: { flex: 3, textAlign: 'end' } });
