import { AppError } from '../../../lib';
import type { ImportTable } from '../columns/locate-table';
import type { ImportIssue } from '../model';
import { type SheetRow, countFilledCells, getCellText } from '../reading/sheet';

const RULE_PATTERN = /^[-=_*~`:\s]*$/;
const MIN_SHARED_HEADER_COUNT = 2;

/**
 * Leaves out rules and repeated headers. The rows below a header with other columns are errors, because their cells
 * do not lie under `headers`. An export of the app is known to hold one table.
 */
export function selectTableRows(
  { headers, bodyRows }: ImportTable,
  isExport: boolean,
): { rows: SheetRow[]; errors: ImportIssue[] } {
  const headerKeys = headers.map((header) => header.toLowerCase());
  const rows: SheetRow[] = [];
  const errors: ImportIssue[] = [];
  let otherTableError: AppError | undefined;

  /** True where at least half of the row's cells are among the headers. */
  function isOtherHeader(row: SheetRow, keys: string[]): boolean {
    const sharedCount = new Set(keys.filter((key) => key && headerKeys.includes(key))).size;
    return !isExport && sharedCount >= Math.max(MIN_SHARED_HEADER_COUNT, countFilledCells(row) / 2);
  }

  for (const row of bodyRows) {
    const { rowNumber, cells } = row;
    const keys = cells.some((cell) => typeof cell !== 'string')
      ? undefined
      : cells.map((cell) => getCellText(cell).toLowerCase());
    if (keys?.every((key) => RULE_PATTERN.test(key))) continue;
    if (keys && headerKeys.every((key, columnIndex) => key === (keys[columnIndex] ?? ''))) {
      otherTableError = undefined;
      continue;
    }
    if (keys && isOtherHeader(row, keys))
      otherTableError = new AppError('rowInOtherTable', { headerRowNumber: rowNumber });
    if (otherTableError) errors.push({ rowNumber, field: null, reason: otherTableError });
    else rows.push(row);
  }
  return { rows, errors };
}
