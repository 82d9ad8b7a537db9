import { AppError, MAX_LONG_TEXT_LENGTH, groupBy } from '../../../lib';
import { unescapeFormula } from '../../csv-writer';
import { findBest } from '../ranking';
import {
  type Cell,
  HEADER_SEARCH_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  type SheetRow,
  type Spreadsheet,
  isFilled,
} from './sheet';

interface CsvRecord {
  fields: string[];
  hasUnclosedQuote: boolean;
}

/** The comma is last because it also occurs in numbers and text, so it must not win a tie. */
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_DECLARATION_PATTERN = /^"?sep=([\t;|,])"?(?:\r\n?|\n)/i;
const SAMPLE_LENGTH = 50_000;
/** As in Excel and LibreOffice. */
const MAX_COLUMN_COUNT = 16_384;
/** A spreadsheet's error values in the app's languages, such as `#N/A`, `#DIV/0!` and `#¡VALOR!`. */
const CELL_ERROR_PATTERN = /^(?:#(?:N\/[AD]|NV|[¡¿]?[A-ZÜ/0]{3,9}[!?])|Err:\d{3})$/;
/** `="007"` and `'007`, which other systems write to keep leading zeros. */
const PROTECTED_TEXT_PATTERN = /^="([^"]*)"$|^'(\d+)$/;

/** `countKnownHeaders` returns how many fields of a record are column names. */
export function readCsv(text: string, countKnownHeaders: (fields: string[]) => number): Spreadsheet {
  const [declaration = '', declaredSeparator] = SEPARATOR_DECLARATION_PATTERN.exec(text) ?? [];
  const separator = declaredSeparator ?? detectSeparator(text.slice(0, SAMPLE_LENGTH), countKnownHeaders);
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  for (const { fields, hasUnclosedQuote } of splitRecords(text.slice(declaration.length), separator)) {
    rowNumber++;
    if (hasUnclosedQuote) throw new AppError('quoteUnclosed', { rowNumber });
    if (fields.some(isFilled)) rows.push({ rowNumber, cells: fields.map(toCell) });
    if (rows.length > MAX_SHEET_ROW_COUNT) break;
  }
  const isUnterminated = !text.endsWith('\n') && !text.endsWith('\r');
  return { format: 'csv', sheets: [{ name: '', isHidden: false, rows }], exportId: null, isUnterminated };
}

/** Prefers the separator that reveals a header, then the one that gives the most records one length. */
function detectSeparator(sample: string, countKnownHeaders: (fields: string[]) => number): string {
  const candidates = SEPARATORS.filter((separator) => sample.includes(separator));
  const bestSeparator = findBest(candidates, (separator) => {
    const records: string[][] = [];
    for (const { fields } of splitRecords(sample, separator)) {
      if (fields.some(isFilled) && records.push(fields) === HEADER_SEARCH_ROW_COUNT) break;
    }
    const recordsByLength = groupBy(
      records.filter(({ length }) => length > 1),
      ({ length }) => length,
    );
    return [
      Math.max(0, ...records.map(countKnownHeaders)),
      Math.max(0, ...Array.from(recordsByLength.values(), ({ length }) => length)),
    ];
  });
  return bestSeparator ?? ',';
}

/**
 * Splits RFC 4180 text, also with mixed line ends and spaces around a quoted field. SheetJS's CSV parser
 * splits the latter at its inner separators, and reads all rows after an unclosed quote as one cell.
 */
function* splitRecords(text: string, separator: string): Generator<CsvRecord> {
  // Unbounded, the repetition of doubled quotes can overflow the stack.
  const fieldPattern = new RegExp(
    `(?: *"([^"]*(?:""[^"]*){0,${MAX_LONG_TEXT_LENGTH}})" *|([^${separator}\\r\\n]*))([${separator}]|\\r\\n?|\\n|$)`,
    'y',
  );
  while (fieldPattern.lastIndex < text.length) {
    const record: CsvRecord = { fields: [], hasUnclosedQuote: false };
    let match;
    do {
      match = fieldPattern.exec(text);
      const plainText = match?.[2]?.trim() ?? '';
      record.fields.push(match?.[1]?.replaceAll('""', '"').trim() ?? plainText);
      record.hasUnclosedQuote ||= plainText.startsWith('"') && plainText.split('"').length % 2 === 0;
      if (record.fields.length > MAX_COLUMN_COUNT) {
        throw new AppError('importTooManyColumns', { maxColumnCount: MAX_COLUMN_COUNT });
      }
    } while (match?.[3] === separator);
    yield record;
  }
}

function toCell(text: string): Cell {
  if (CELL_ERROR_PATTERN.test(text)) return { type: 'error', text };
  return unescapeFormula(text.replace(PROTECTED_TEXT_PATTERN, '$1$2'));
}
