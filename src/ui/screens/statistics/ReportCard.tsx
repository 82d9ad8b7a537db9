import type { ReactNode } from 'react';
import type { Report } from '../../../core/statistics';
import { ComparisonHeadline, TotalHeadline } from './headlines';
import { SummaryCard } from './report-parts';
import { ReportChart } from './ReportChart';

export function ReportCard({ report, isLoading }: { report: Report; isLoading: boolean }): ReactNode {
  // A new key clears the chart's selection.
  const chartKey = JSON.stringify([report.scope.dateRange, 'unit' in report && report.unit]);
  return (
    <SummaryCard isLoading={isLoading}>
      {report.type === 'comparison' ? (
        <ComparisonHeadline report={report} />
      ) : (
        <TotalHeadline report={report} />
      )}
      <ReportChart key={chartKey} report={report} />
    </SummaryCard>
  );
}
