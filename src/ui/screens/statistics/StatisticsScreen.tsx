import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Report,
  type ReportRequest,
  buildReportTable,
  getReport,
  hasOrders,
  isTruncated,
} from '../../../core/statistics';
import { Screen } from '../../components';
import { ReportTableList, useReportLocale } from '../../components/reports';
import { useDatabaseQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { ReportNote, ReportPlaceholder } from './report-parts';
import { orderRowsForScreen } from './row-order';
import { ReportCard } from './ReportCard';
import { ReportControls } from './ReportControls';
import { useExportAction } from './useExportAction';
import { useReportRequest } from './useReportRequest';

const LINE_REPORT_TYPES: readonly Report['type'][] = ['product', 'category'];

export function StatisticsScreen({ navigation }: ScreenProps<'Statistics'>): ReactNode {
  const { t } = useTranslation();
  const locale = useReportLocale();
  const [choices, updateRequest] = useReportRequest<ReportRequest>();
  const request: ReportRequest = { kind: 'sale', ...choices };
  const query = useDatabaseQuery(getReport, request);
  const report = query.isSuccess && hasOrders(query.data) ? query.data : undefined;
  const table = report && buildReportTable(orderRowsForScreen(report), locale);
  const exportAction = useExportAction(report, table);
  const showAllDates = {
    label: t('statistics.showAllDates'),
    onPress: () => updateRequest({ dateRange: undefined }),
  };

  return (
    <Screen
      title={t('statistics.title')}
      actions={[exportAction]}
      menuActions={[
        {
          label: t('costing.margins.title'),
          icon: 'chart-line',
          onPress: () => navigation.navigate('Margins'),
        },
        {
          label: t('costing.valuation.title'),
          icon: 'warehouse',
          onPress: () => navigation.navigate('StockValue', {}),
        },
      ]}
    >
      <ReportTableList
        table={table}
        header={
          <ReportControls request={request} report={query.data} onChange={updateRequest}>
            {report && <ReportCard report={report} isLoading={query.isPlaceholderData} />}
          </ReportControls>
        }
        footer={
          report &&
          LINE_REPORT_TYPES.includes(report.type) && <ReportNote text={t('statistics.sharedOrdersNote')} />
        }
        onEndReached={() =>
          report && !query.isPlaceholderData && isTruncated(report) && updateRequest({ rowLimit: undefined })
        }
        placeholder={
          <ReportPlaceholder
            query={query}
            icon="chart-bar"
            title={t('statistics.empty')}
            message={t('statistics.emptyHint')}
            action={request.dateRange && !request.isComparison ? showAllDates : undefined}
          />
        }
      />
    </Screen>
  );
}
