import { useTranslation } from 'react-i18next';
import type { Report, ReportTable } from '../../../core/statistics';
import type { IconAction } from '../../components';
import { toSpreadsheetTable } from '../../components/reports';
import { useFormatters, useSpreadsheetExport } from '../../hooks';

export function useExportAction(
  report: Report | undefined,
  table: ReportTable | undefined,
): IconAction | undefined {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { exportTables } = useSpreadsheetExport();
  if (!report || !table) return undefined;

  const { dateRange, isNet } = report.scope;
  const kind = t(`statistics.kind.${report.scope.kind}`);
  const rangeLabel = dateRange ? formatDateRange(dateRange) : t('statistics.allDates');
  // The columns of a comparison are named after its years, so only the title can state the tax basis.
  const period =
    report.type === 'comparison'
      ? t(`statistics.headline.${isNet ? 'net' : 'gross'}`, {
          period: report.years.map(({ year }) => year).join(' '),
        })
      : rangeLabel;
  const title = t('statistics.exportTitle', { kind, grouping: table.labelTitle, period });
  return {
    label: t('statistics.export'),
    icon: 'export-variant',
    onPress: () => exportTables(title, () => [toSpreadsheetTable(kind, table)]),
  };
}
