import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Report, buildReportTable, getReport, hasOrders, isTruncated } from '../../../core/statistics';
import { EmptyState, ErrorState, LoadingState, Screen, Text } from '../../components';
import { ReportTableList, useReportLocale } from '../../components/reports';
import { useDatabaseQuery } from '../../hooks';
import { ReportCard } from './ReportCard';
import { ReportControls } from './ReportControls';
import { useExportAction } from './useExportAction';
import { useReportRequest } from './useReportRequest';

const LINE_REPORT_TYPES: readonly Report['type'][] = ['product', 'category'];

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const locale = useReportLocale();
  const [request, updateRequest] = useReportRequest();
  const query = useDatabaseQuery(getReport, request);
  const report = query.isSuccess && hasOrders(query.data) ? query.data : undefined;
  const table = useMemo(() => report && buildReportTable(report, locale), [report, locale]);
  const exportAction = useExportAction(report, table);

  function renderPlaceholder(): ReactElement {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.isPending || query.isPlaceholderData) return <LoadingState />;
    const showAllDates = {
      label: t('statistics.showAllDates'),
      onPress: () => updateRequest({ dateRange: undefined }),
    };
    return (
      <EmptyState
        icon="chart-bar"
        title={t('statistics.empty')}
        message={t('statistics.emptyHint')}
        action={request.dateRange && !request.isComparison ? showAllDates : undefined}
      />
    );
  }

  return (
    <Screen title={t('statistics.title')} actions={[exportAction]}>
      <ReportTableList
        table={table}
        header={
          <ReportControls request={request} report={query.data} onChange={updateRequest}>
            {report && <ReportCard report={report} isLoading={query.isPlaceholderData} />}
          </ReportControls>
        }
        footer={
          report &&
          LINE_REPORT_TYPES.includes(report.type) && (
            <Text variant="caption" color="neutral">
              {t('statistics.sharedOrdersNote')}
            </Text>
          )
        }
        onEndReached={() =>
          report && !query.isPlaceholderData && isTruncated(report) && updateRequest({ rowLimit: undefined })
        }
        placeholder={renderPlaceholder()}
      />
    </Screen>
  );
}
