import { AppError } from '../../../lib';
import { ENTITY_COLUMNS, type SpreadsheetEntity } from '../../entities';
import { TOTAL_LABELS } from '../aliases/vocabulary';
import { createHeaderKey, createPhraseKeys } from '../columns/header-keys';
import type { ImportTable } from '../columns/locate-table';
import type { ImportIssue } from '../model';
import { type SheetRow, type Spreadsheet, getCellText, getRowWidth, isFilled } from '../reading/sheet';
import { parseNumberText } from './number-text';

export interface DataRows {
  rows: SheetRow[];
  /** The rows whose cells cannot be trusted to lie under their headers or to describe a record. */
  errors: ImportIssue[];
  totalRowNumber: number | null;
}

const RULE_PATTERN = /^[-=_*~`:\s]*$/;
/** A total can be followed by lines such as "Printed on 7 January". */
const MAX_FOOTER_ROW_COUNT = 3;

/** Leaves out ruled lines, repeated headers and a closing total. */
export function selectDataRows(
  spreadsheet: Spreadsheet,
  table: ImportTable,
  entity: SpreadsheetEntity,
): DataRows {
  const rows = table.bodyRows.filter(
    ({ cells }) =>
      !cells.every((cell) => typeof cell === 'string' && RULE_PATTERN.test(cell)) &&
      !table.headers.every((header, columnIndex) => header === (cells[columnIndex] ?? '')),
  );
  const isTotalRow = createTotalRowTest(table, entity);
  const lastTableRow = rows
    .slice(-1 - MAX_FOOTER_ROW_COUNT)
    .findLast(({ cells }) => cells.filter(isFilled).length > 1);
  const totalRow =
    lastTableRow && rows[0] !== lastTableRow && isTotalRow(lastTableRow) ? lastTableRow : undefined;
  if (totalRow) rows.length = rows.indexOf(totalRow);

  const findLengthError = createLengthCheck(spreadsheet, table, rows);
  const result: DataRows = { rows: [], errors: [], totalRowNumber: totalRow?.rowNumber ?? null };
  for (const row of rows) {
    const reason = findLengthError(row) ?? (isTotalRow(row) && new AppError('rowIsSubtotal', {}));
    if (reason) result.errors.push({ rowNumber: row.rowNumber, field: null, reason });
    else result.rows.push(row);
  }
  return result;
}

/** A total has one label and otherwise only numbers. A record named Total also has a code or more text. */
function createTotalRowTest({ mapping }: ImportTable, entity: SpreadsheetEntity): (row: SheetRow) => boolean {
  const labelKeys = createPhraseKeys(TOTAL_LABELS);
  const nameIndexes = mapping.name ?? mapping.company ?? [];
  const codeIndexes = ENTITY_COLUMNS[entity].flatMap(({ field, type }) =>
    type === 'code' ? (mapping[field] ?? []) : [],
  );
  return ({ cells }) => {
    const labelIndex = cells.findIndex((cell) => typeof cell === 'string' && cell !== '');
    if (!labelKeys.includes(createHeaderKey(getCellText(cells[labelIndex]).replace(/\(.*/, ''))))
      return false;
    if (nameIndexes.includes(labelIndex) && codeIndexes.some((index) => isFilled(cells[index]))) return false;
    const otherCells = cells.filter((cell, columnIndex) => columnIndex !== labelIndex && isFilled(cell));
    return otherCells.length > 0 && otherCells.every((cell) => parseNumberText(getCellText(cell)));
  };
}

/** An unquoted separator, as in `4,49`, shifts the rest of a CSV row under the wrong headers. */
function createLengthCheck(
  { format, isUnterminated }: Spreadsheet,
  { sheet, headerRowNumber }: ImportTable,
  rows: readonly SheetRow[],
): (row: SheetRow) => AppError | undefined {
  const headerLength = sheet.rows.find(({ rowNumber }) => rowNumber === headerRowNumber)?.cells.length;
  if (format !== 'csv' || headerLength === undefined) return () => undefined;
  const hasTrailingSeparators =
    rows.length > 1 && rows.every(({ cells }) => cells.length > headerLength && cells.at(-1) === '');
  const shortRows = rows.filter(({ cells }) => cells.length < headerLength);
  const isTruncated = isUnterminated && rows.length > 1 && shortRows[0] === sheet.rows.at(-1);
  return (row) => {
    if ((hasTrailingSeparators ? getRowWidth(row) : row.cells.length) > headerLength)
      return new AppError('rowTooLong', {});
    return isTruncated && row === shortRows[0] ? new AppError('rowTruncated', {}) : undefined;
  };
}
