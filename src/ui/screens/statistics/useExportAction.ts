import { useTranslation } from 'react-i18next';
import { type Report, type ReportTable, buildReportTable, getReport } from '../../../core/statistics';
import type { IconAction } from '../../components';
import { toSpreadsheetTable, useReportLocale } from '../../components/reports';
import { useSpreadsheetExport, useStore } from '../../hooks';
import { usePeriodFormatter } from './usePeriodFormatter';

export function useExportAction(
  report: Report | undefined,
  table: ReportTable | undefined,
): IconAction | undefined {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const { exportTables } = useSpreadsheetExport();
  const store = useStore();
  const locale = useReportLocale();
  if (!report || !table) return undefined;

  const { dateRange, isNet } = report.scope;
  const kind = t(`statistics.kind.${report.scope.kind}`);
  // The columns of a comparison are named after its years, so only the title can state the tax basis.
  const period =
    report.type === 'comparison'
      ? t(`statistics.headline.${isNet ? 'net' : 'gross'}`, {
          period: report.years.map(({ year }) => year).join(' '),
        })
      : formatPeriod(dateRange);
  const title = t('statistics.exportTitle', { kind, grouping: table.labelTitle, period });
  return {
    label: t('statistics.export'),
    icon: 'export-variant',
    onPress: () =>
      exportTables(title, async () => {
        const fullReport = await store.runQuery(getReport, { ...report.request, rowLimit: undefined });
        return [toSpreadsheetTable(kind, buildReportTable(fullReport, locale))];
      }),
  };
}
