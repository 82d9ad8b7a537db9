import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Report } from '../../../core/statistics';
import { Card } from '../../components';
import { SPACING, useColors } from '../../theme';
import { ComparisonHeadline, TotalHeadline } from './headlines';
import { ReportChart } from './ReportChart';

/** `isLoading` marks `report` as the answer to earlier choices. */
export function ReportCard({ report, isLoading }: { report: Report; isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // A new key clears the chart's selection.
  const chartKey = JSON.stringify([report.scope.dateRange, 'unit' in report && report.unit]);
  return (
    <Card gap="md">
      {report.type === 'comparison' ? (
        <ComparisonHeadline report={report} />
      ) : (
        <TotalHeadline report={report} />
      )}
      <ReportChart key={chartKey} report={report} />
      {isLoading && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.indicator} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ indicator: { position: 'absolute', top: SPACING.lg, end: SPACING.lg } });
