import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MARGIN_GROUPINGS,
  type MarginRequest,
  type ReportTable,
  buildMarginTable,
  getMarginReport,
} from '../../../../core/statistics';
import { Column, DateRangeChip, Screen } from '../../../components';
import { CurrencyChip, ReportTableList, toSpreadsheetTable } from '../../../components/reports';
import { useDatabaseQuery, useSpreadsheetExport, useStore } from '../../../hooks';
import { GroupingChips } from '../GroupingChips';
import { FilterChips, ReportNote, ReportPlaceholder } from '../report-parts';
import { orderRowsForScreen } from '../row-order';
import { usePeriodFormatter } from '../usePeriodFormatter';
import { useReportRequest } from '../useReportRequest';
import { MarginCard } from './MarginCard';
import { useCostingLocale } from './useCostingLocale';

export function MarginsScreen(): ReactNode {
  const { t } = useTranslation();
  const { exportTables } = useSpreadsheetExport();
  const store = useStore();
  const formatPeriod = usePeriodFormatter();
  const locale = useCostingLocale();
  const [request, updateRequest] = useReportRequest<MarginRequest>();
  const query = useDatabaseQuery(getMarginReport, request);
  const report = query.isSuccess && query.data.currencies.length > 0 ? query.data : undefined;
  const table = report && buildMarginTable(orderRowsForScreen(report), locale);
  const title = t('costing.margins.title');

  function exportReport({ labelTitle }: ReportTable): Promise<void> {
    const period = formatPeriod(request.dateRange);
    return exportTables(
      t('statistics.exportTitle', { kind: title, grouping: labelTitle, period }),
      async () => {
        const fullReport = await store.runQuery(getMarginReport, { ...request, rowLimit: undefined });
        return [toSpreadsheetTable(title, buildMarginTable(fullReport, locale))];
      },
    );
  }

  return (
    <Screen
      title={title}
      actions={[
        table && {
          label: t('statistics.export'),
          icon: 'export-variant',
          onPress: () => exportReport(table),
        },
      ]}
    >
      <ReportTableList
        table={table}
        header={
          <Column gap="xs">
            <View>
              <GroupingChips
                kind="sale"
                options={MARGIN_GROUPINGS}
                value={request.grouping}
                onChange={(value) => updateRequest({ grouping: value })}
              />
              <FilterChips>
                <DateRangeChip
                  value={request.dateRange}
                  onChange={(dateRange) => updateRequest({ dateRange })}
                />
                {report && (
                  <CurrencyChip
                    currencies={report.currencies}
                    value={report.scope.currency}
                    onChange={(value) => updateRequest({ currency: value })}
                  />
                )}
              </FilterChips>
            </View>
            {report && <MarginCard report={report} isLoading={query.isPlaceholderData} />}
          </Column>
        }
        footer={report && <ReportNote text={t('costing.margins.explanation')} />}
        onEndReached={() =>
          report &&
          !query.isPlaceholderData &&
          report.rows.length === request.rowLimit &&
          updateRequest({ rowLimit: undefined })
        }
        placeholder={
          <ReportPlaceholder
            query={query}
            icon="chart-line"
            title={t('costing.margins.empty')}
            message={t('statistics.emptyHint')}
            action={
              request.dateRange && {
                label: t('statistics.showAllDates'),
                onPress: () => updateRequest({ dateRange: undefined }),
              }
            }
          />
        }
      />
    </Screen>
  );
}
