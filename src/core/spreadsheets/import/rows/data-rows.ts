import { AppError } from '../../../lib';
import { ENTITY_COLUMNS, type SpreadsheetEntity } from '../../entities';
import { TOTAL_LABELS } from '../aliases/vocabulary';
import { createPhraseKeys, splitWords } from '../columns/header-keys';
import type { ImportTable } from '../columns/locate-table';
import type { ImportIssues } from '../model';
import {
  type SheetRow,
  type Spreadsheet,
  countFilledCells,
  getCellText,
  getRowWidth,
  isFilled,
} from '../reading/sheet';
import { estimateNumber, parseNumberText } from './number-text';
import { selectTableRows } from './table-rows';

/** `errors` has the rows whose cells cannot be trusted to lie under their headers or to describe a record. */
interface DataRows extends ImportIssues {
  rows: SheetRow[];
  totalRowNumber: number | null;
}

/** A label such as "Total drinks" is `partial`, since it can also name a product. */
type TotalLabelMatch = 'exact' | 'partial' | undefined;

const WORDS_PATTERN = /^\P{Nd}+$/u;
/** A total can be followed by lines such as "Printed on 7 January". */
const MAX_FOOTER_ROW_COUNT = 3;

/** Leaves out ruled lines, repeated headers and a closing total. */
export function selectDataRows(
  spreadsheet: Spreadsheet,
  table: ImportTable,
  entity: SpreadsheetEntity,
): DataRows {
  const { rows, errors } = selectTableRows(table, spreadsheet.exportId !== null);
  const matchTotalLabel = createTotalLabelMatcher(table, entity);
  const lastRow = rows
    .slice(1)
    .slice(-1 - MAX_FOOTER_ROW_COUNT)
    .findLast((row) => countFilledCells(row) > 1);
  const labelMatch = lastRow && matchTotalLabel(lastRow);
  const totalRow =
    lastRow && (labelMatch === 'exact' || (labelMatch && hasColumnSum(lastRow, rows))) ? lastRow : undefined;
  if (totalRow) rows.length = rows.indexOf(totalRow);

  const findLengthError = createLengthCheck(spreadsheet, table, rows);
  const singleCellRows = new Set(rows.filter((row) => countFilledCells(row) === 1));
  const result: DataRows = {
    rows: [],
    errors,
    warnings: [],
    totalRowNumber: totalRow?.rowNumber ?? null,
  };

  function addIssue(type: keyof ImportIssues, { rowNumber }: SheetRow, reason: AppError): void {
    result[type].push({ rowNumber, field: null, reason });
  }

  for (const row of rows) {
    const match = matchTotalLabel(row);
    const error = findLengthError(row) ?? (match === 'exact' && new AppError('rowIsSubtotal', {}));
    if (error) addIssue('errors', row, error);
    else result.rows.push(row);
    if (match === 'partial') addIssue('warnings', row, new AppError('rowIsSubtotal', {}));
    if (singleCellRows.has(row) && singleCellRows.size * 2 <= rows.length) {
      addIssue(
        'warnings',
        row,
        new AppError('rowIsHeading', { text: getCellText(row.cells.find(isFilled)) }),
      );
    }
  }
  return result;
}

/** A total has one label and otherwise only numbers. A record named Total also has a code or more text. */
function createTotalLabelMatcher(
  { mapping }: ImportTable,
  entity: SpreadsheetEntity,
): (row: SheetRow) => TotalLabelMatch {
  const labelKeys = new Set(createPhraseKeys(TOTAL_LABELS));
  const nameIndexes = mapping.name ?? mapping.company ?? [];
  const codeIndexes = ENTITY_COLUMNS[entity].flatMap(({ field, type }) =>
    type === 'code' ? (mapping[field] ?? []) : [],
  );
  return ({ cells }) => {
    const labelIndex = cells.findIndex((cell) => typeof cell === 'string' && cell !== '');
    if (
      cells.some((cell, index) => index > labelIndex && typeof cell === 'string' && WORDS_PATTERN.test(cell))
    )
      return undefined;
    const words = splitWords(getCellText(cells[labelIndex]).replace(/\(.*/, ''));
    const isExact = labelKeys.has(words.join(''));
    if (!isExact && !words.some((word) => labelKeys.has(word))) return undefined;
    if (nameIndexes.includes(labelIndex) && codeIndexes.some((index) => isFilled(cells[index])))
      return undefined;
    const otherCells = cells.filter((cell, columnIndex) => columnIndex !== labelIndex && isFilled(cell));
    if (otherCells.length === 0 || !otherCells.every((cell) => parseNumberText(getCellText(cell))))
      return undefined;
    return isExact ? 'exact' : 'partial';
  };
}

/** True where a number in `totalRow` is the sum of at least two others, which are the rest of its column. */
function hasColumnSum(totalRow: SheetRow, rows: readonly SheetRow[]): boolean {
  return totalRow.cells.some((cell, columnIndex) => {
    const total = estimateNumber(cell);
    if (!total) return false;
    const terms = rows
      .map((row) => (row === totalRow ? 0 : estimateNumber(row.cells[columnIndex])))
      .filter(Boolean);
    return terms.length > 1 && terms.reduce((sum, term) => sum + term).toFixed(2) === total.toFixed(2);
  });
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
