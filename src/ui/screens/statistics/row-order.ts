import type { MarginReport, Report } from '../../../core/statistics';

type PeriodRow = Extract<Report | MarginReport, { type: 'period' }>['rows'][number];

/**
 * Starts a table of periods with the newest one, and leaves out the empty ones that start after today. The chart
 * and the export stay chronological.
 */
export function orderRowsForScreen<Result extends Report | MarginReport>(report: Result): Result {
  if (report.type !== 'period') return report;
  const rows = report.rows.filter((row) => row.dateRange.from <= report.request.today || !isRowEmpty(row));
  return { ...report, rows: rows.reverse() };
}

function isRowEmpty(row: PeriodRow): boolean {
  return 'netSales' in row ? row.netSales === 0 && row.cost === 0 : row.orderCount === 0 && !row.credit;
}
