import { findBest } from '../ranking';
import {
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
  type SheetRow,
  countFilledCells,
  getCellText,
  getRowWidth,
} from '../reading/sheet';

/** Returns the number of known columns among `texts`. */
export type HeaderScorer = (texts: string[]) => number;

export interface Header {
  /** Of a header in two rows, the lower one. */
  rowNumber: number;
  texts: string[];
  score: number;
}

export const NO_HEADER_ROW = 0;

const NO_HEADER: Header = { rowNumber: NO_HEADER_ROW, texts: [], score: 0 };
/** One known word can also be a title or a value. */
const MIN_CERTAIN_SCORE = 2;
/** A number or an email address, which shows a row of unknown words to be data. */
const VALUE_PATTERN = /^(?=\D*\d)\P{L}+$|\w@\w/u;

export function detectHeader({ rows }: Sheet, scoreHeader: HeaderScorer): Header {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, rowIndex) => ({
    ...readHeader(row, rows[rowIndex - 1], scoreHeader),
    cellCount: countFilledCells(row),
  }));
  const bestMatch = findBest(candidates, ({ score, hasGroups }) => [score, hasGroups]);
  if (bestMatch && bestMatch.score >= MIN_CERTAIN_SCORE) return bestMatch;

  // The header is then the first row that spans most of the table; in a single column, the first known word.
  const maxCellCount = Math.max(...candidates.map(({ cellCount }) => cellCount));
  const firstWideRow =
    maxCellCount > 1 ? candidates.find(({ cellCount }) => cellCount * 2 > maxCellCount) : bestMatch;
  const isHeader =
    firstWideRow && (firstWideRow.score > 0 || (maxCellCount > 1 && !hasValue(firstWideRow.texts)));
  return isHeader ? firstWideRow : NO_HEADER;
}

export function getHeaderAt({ rows }: Sheet, rowNumber: number, scoreHeader: HeaderScorer): Header {
  const rowIndex = rows.findIndex((row) => row.rowNumber === rowNumber);
  return rows[rowIndex] ? readHeader(rows[rowIndex], rows[rowIndex - 1], scoreHeader) : NO_HEADER;
}

/** Includes the group titles of `upperRow`, unless `row` is understood better without them. */
function readHeader(
  row: SheetRow,
  upperRow: SheetRow | undefined,
  scoreHeader: HeaderScorer,
): Header & { hasGroups: boolean } {
  const texts = listTexts(row);
  const header = { rowNumber: row.rowNumber, texts, score: scoreHeader(texts), hasGroups: false };
  const groupedTexts =
    upperRow?.rowNumber === row.rowNumber - 1 && joinGroupTitles(listTexts(upperRow), texts);
  if (!groupedTexts) return header;
  const score = scoreHeader(groupedTexts);
  return score >= header.score ? { ...header, texts: groupedTexts, score, hasGroups: true } : header;
}

/** Turns "Price" above "Purchase" and "Sale" into two headers. Returns undefined where no title spans two columns. */
function joinGroupTitles(titles: string[], texts: string[]): string[] | undefined {
  const hasGroup = titles.some(
    (title, index) => title && texts[index] && texts[index + 1] && !titles[index + 1],
  );
  if (!hasGroup || titles.filter(Boolean).length < 2 || hasValue(texts)) return undefined;
  let title = '';
  return Array.from({ length: Math.max(titles.length, texts.length) }, (_, index) => {
    const text = texts[index] ?? '';
    title = titles[index] || (text && title);
    return title === text ? text : `${title} ${text}`.trim();
  });
}

function listTexts(row: SheetRow): string[] {
  return Array.from(row.cells.slice(0, getRowWidth(row)), getCellText);
}

function hasValue(texts: readonly string[]): boolean {
  return texts.some((text) => VALUE_PATTERN.test(text));
}
