import { AppError } from '../../../lib';
import type { SpreadsheetEntity } from '../../entities';
import { SHEET_NAMES } from '../aliases/vocabulary';
import type { ImportIssue } from '../model';
import { findBest } from '../ranking';
import { type Sheet, type SheetRow, type Spreadsheet, getRowWidth } from '../reading/sheet';
import { analyzeHeader, createHeaderKey, createPhraseKeys } from './header-keys';
import { detectHeader, getHeaderAt } from './header-rows';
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

const REMEMBERED_SCORE = 100;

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

  function scoreHeader(texts: string[]): number {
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
  const { rowNumber: headerRowNumber, texts } =
    options.headerRowNumber === undefined ? best : getHeaderAt(sheet, options.headerRowNumber, scoreHeader);
  const bodyRows = sheet.rows.filter(({ rowNumber }) => rowNumber > headerRowNumber);
  const columnCount = bodyRows.reduce((count, row) => Math.max(count, getRowWidth(row)), texts.length);
  const headers = Array.from({ length: columnCount }, (_, columnIndex) => texts[columnIndex] ?? '');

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
