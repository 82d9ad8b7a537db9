import { AppError } from '../../../lib';
import type { SpreadsheetEntity } from '../../entities';
import { SHEET_NAMES } from '../aliases/vocabulary';
import type { ImportIssue } from '../model';
import { findBest } from '../ranking';
import {
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
  type SheetRow,
  type Spreadsheet,
  countFilledCells,
  getCellText,
  getRowWidth,
} from '../reading/sheet';
import { analyzeHeader, createHeaderKey, createPhraseKeys } from './header-keys';
import type { ColumnMapping } from './mapping';
import { createColumnMatcher } from './match-columns';
import type { MappingFinder } from './remembered-mappings';
import { PRICE_FIELDS, type PriceField, isOtherTaxMode, isStoredWithTax } from './tax-modes';

/** The trader's choices; each one left out is detected. */
export interface TableOptions {
  sheetName?: string;
  /** `NO_HEADER_ROW` where the data starts in the first row. */
  headerRowNumber?: number;
  mapping?: ColumnMapping;
}

export interface ImportTable {
  sheet: Sheet;
  headerRowNumber: number;
  /** One for each column that has content; empty for a column without a header. */
  headers: string[];
  mapping: ColumnMapping;
  /** The prices that the import converts, because their header names the other tax mode. */
  otherTaxModeFields: PriceField[];
  /** The rows below the header. */
  bodyRows: SheetRow[];
  warnings: ImportIssue[];
}

export const NO_HEADER_ROW = 0;

/** One known word can also be a title or a value. */
const MIN_CERTAIN_SCORE = 2;
const REMEMBERED_SCORE = 100;
/** A number or an email address, which shows a row of unknown words to be data. */
const VALUE_PATTERN = /^(?=\D*\d)\P{L}+$|\w@\w/u;

/** Finds the sheet, the header row and the meaning of each column. */
export function locateTable(
  { sheets }: Spreadsheet,
  entity: SpreadsheetEntity,
  options: TableOptions,
  findRememberedMapping: MappingFinder,
  hasTaxInclusivePrices: boolean,
): ImportTable {
  const matchColumns = createColumnMatcher(entity, hasTaxInclusivePrices);
  const sheetNameKeys = createPhraseKeys(SHEET_NAMES[entity]);

  function scoreHeader({ cells }: SheetRow): number {
    const texts = Array.from(cells, getCellText);
    return findRememberedMapping(texts) ? REMEMBERED_SCORE : Object.keys(matchColumns(texts).mapping).length;
  }

  const candidates = sheets
    .filter(({ name, rows }) => rows.length > 0 && name === (options.sheetName ?? name))
    .map((sheet) => ({ sheet, ...detectHeader(sheet, scoreHeader) }));
  const best = findBest(candidates, ({ sheet, score }) => [
    !sheet.isHidden,
    score > 0 && sheetNameKeys.some((key) => createHeaderKey(sheet.name).includes(key)),
    score,
  ]);
  if (!best) throw new AppError('importFileEmpty', {});

  const { sheet } = best;
  const headerRowNumber = options.headerRowNumber ?? best.rowNumber;
  const headerRow = sheet.rows.find(({ rowNumber }) => rowNumber === headerRowNumber);
  const bodyRows = sheet.rows.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  const columnCount = bodyRows.reduce(
    (count, row) => Math.max(count, getRowWidth(row)),
    headerRow ? getRowWidth(headerRow) : 0,
  );
  const headers = Array.from({ length: columnCount }, (_, columnIndex) =>
    getCellText(headerRow?.cells[columnIndex]),
  );

  const match = matchColumns(headers, bodyRows);
  const mapping = options.mapping ?? findRememberedMapping(headers) ?? match.mapping;
  const warnings = match.warnings.filter(
    ({ field, columnIndex }) => field && mapping[field]?.[0] === columnIndex,
  );
  const otherTaxModeFields = PRICE_FIELDS.filter((field) =>
    isOtherTaxMode(field, analyzeHeader(headers[mapping[field]?.[0] ?? -1] ?? ''), hasTaxInclusivePrices),
  );
  for (const field of otherTaxModeFields) {
    const code = isStoredWithTax(field, hasTaxInclusivePrices) ? 'priceExcludesTax' : 'priceIncludesTax';
    warnings.push({ field, reason: new AppError(code, {}) });
  }
  return {
    sheet,
    headerRowNumber,
    headers,
    mapping,
    otherTaxModeFields,
    bodyRows,
    warnings: warnings.map((warning) => ({ ...warning, rowNumber: headerRowNumber })),
  };
}

function detectHeader(
  { rows }: Sheet,
  scoreHeader: (row: SheetRow) => number,
): { rowNumber: number; score: number } {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({
    rowNumber: row.rowNumber,
    score: scoreHeader(row),
    cellCount: countFilledCells(row),
    hasValue: row.cells.some((cell) => VALUE_PATTERN.test(getCellText(cell))),
  }));
  const bestMatch = findBest(candidates, ({ score }) => [score]);
  if (bestMatch && bestMatch.score >= MIN_CERTAIN_SCORE) return bestMatch;

  // The header is then the first row that spans most of the table; in a single column, the first known word.
  const maxCellCount = Math.max(...candidates.map(({ cellCount }) => cellCount));
  const firstWideRow =
    maxCellCount > 1 ? candidates.find(({ cellCount }) => cellCount * 2 > maxCellCount) : bestMatch;
  const isHeader = firstWideRow && (firstWideRow.score > 0 || (maxCellCount > 1 && !firstWideRow.hasValue));
  return isHeader ? firstWideRow : { rowNumber: NO_HEADER_ROW, score: 0 };
}
