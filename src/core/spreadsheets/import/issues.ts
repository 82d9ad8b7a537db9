import { type AppError, groupBy } from '../../lib';
import type { CellValue, Table } from '../table';
import type { ImportTable } from './columns/locate-table';
import { findColumnTarget } from './columns/mapping';
import type { ImportIssue, ImportIssues } from './model';
import { type Cell, getCellText, getColumnLetter, isFilled } from './reading/sheet';
import { expandVariantRows } from './rows/variants';

interface RejectedRowLabels {
  sheetName: string;
  rowNumberHeader: string;
  reasonHeader: string;
  describeReason: (reason: AppError) => string;
}

/** Excel's limit, past which SheetJS refuses to write. A cell of a CSV file can exceed it. */
const MAX_CELL_LENGTH = 32_767;

/** Sorts the issues of all `stages` by row. A skipped row needs no warning, and a column's currency only one. */
export function mergeIssues(
  { mapping }: ImportTable,
  stages: readonly Partial<ImportIssues>[],
): ImportIssues {
  function listIssues(type: keyof ImportIssues): ImportIssue[] {
    return stages
      .flatMap((stage) => stage[type] ?? [])
      .map((issue) => ({
        ...issue,
        columnIndex: issue.columnIndex ?? (issue.field ? mapping[issue.field]?.[0] : undefined),
      }))
      .sort((a, b) => a.rowNumber - b.rowNumber);
  }

  const errors = listIssues('errors');
  const rejectedRowNumbers = new Set(errors.map(({ rowNumber }) => rowNumber));
  const warningGroups = groupBy(
    listIssues('warnings').filter(({ rowNumber }) => !rejectedRowNumbers.has(rowNumber)),
    (issue) => (issue.reason.code === 'currencyDiffers' ? issue.field + issue.reason.message : issue),
  );
  return { errors, warnings: [...warningGroups.values()].flatMap((group) => group.slice(0, 1)) };
}

/** Returns the column's header, or its letter where it has none. */
function getColumnName({ headers }: ImportTable, columnIndex: number): string {
  return headers[columnIndex] || getColumnLetter(columnIndex);
}

/** Returns the names of the columns that have values but are not imported. */
export function listUnmappedColumnNames(table: ImportTable): string[] {
  return [...table.headers.keys()]
    .filter(
      (index) =>
        !findColumnTarget(table.mapping, index) && table.bodyRows.some(({ cells }) => isFilled(cells[index])),
    )
    .map((index) => getColumnName(table, index));
}

/** Returns the rows with `errors` under the file's own headers, so that they can be corrected and imported. */
export function createRejectedRowTable(
  table: ImportTable,
  errors: readonly ImportIssue[],
  labels: RejectedRowLabels,
): Table {
  const errorsByRow = groupBy(errors, ({ rowNumber }) => rowNumber);
  const rows = expandVariantRows(table.bodyRows, table.mapping).flatMap(({ rowNumber, cells }) => {
    const reasons = errorsByRow.get(rowNumber)?.map(({ columnIndex, reason }) => {
      const description = labels.describeReason(reason);
      return columnIndex === undefined ? description : `${getColumnName(table, columnIndex)}: ${description}`;
    });
    if (!reasons) return [];
    const values = table.headers.map((_, index) => toCellValue(cells[index]));
    return [[...values, rowNumber, toCellValue(reasons.join(' '))]];
  });
  const headers = [...table.headers, labels.rowNumberHeader, labels.reasonHeader];
  return { name: labels.sheetName, columns: headers.map((header) => ({ header, type: 'text' })), rows };
}

function toCellValue(cell: Cell | undefined): CellValue {
  return typeof cell === 'number' ? cell : getCellText(cell).slice(0, MAX_CELL_LENGTH);
}
