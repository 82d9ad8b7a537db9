import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Amount } from '../../../core/lib';
import { Card, EmptyState, ErrorState, LoadingIndicator, LoadingState, Text } from '../../components';
import { RankingChart } from '../../components/charts';
import { SPACING } from '../../theme';

const TOP_ENTRY_COUNT = 5;

export function FilterChips({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.filters}>{children}</View>;
}

/** `isLoading` marks `children` as the answer to earlier choices. */
export function SummaryCard({ isLoading, children }: { isLoading: boolean; children: ReactNode }): ReactNode {
  return (
    <Card gap="md">
      {children}
      {isLoading && <LoadingIndicator style={styles.indicator} />}
    </Card>
  );
}

export function ReportNote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="neutral">
      {text}
    </Text>
  );
}

interface TopRowsChartProps<Row> {
  /** In descending order of value. */
  rows: readonly Row[];
  currency: string;
  toEntry: (row: Row) => { label: string; value: Amount };
}

export function TopRowsChart<Row>({ rows, currency, toEntry }: TopRowsChartProps<Row>): ReactNode {
  const { t } = useTranslation();
  const entries = rows.slice(0, TOP_ENTRY_COUNT).map(toEntry);
  return (
    <>
      <RankingChart label={t('statistics.chart')} currency={currency} entries={entries} />
      {rows.length > entries.length && (
        <ReportNote text={t('statistics.topEntries', { topCount: entries.length })} />
      )}
    </>
  );
}

/** Stands in for the table of a report that has failed, is loading or is empty. */
export function ReportPlaceholder({
  query,
  ...emptyState
}: { query: UseQueryResult } & ComponentProps<typeof EmptyState>): ReactNode {
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending || query.isPlaceholderData) return <LoadingState />;
  return <EmptyState {...emptyState} />;
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  indicator: { position: 'absolute', top: SPACING.lg, end: SPACING.lg },
});
