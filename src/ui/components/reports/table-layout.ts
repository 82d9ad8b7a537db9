import { type Formatters, sumBy } from '../../../core/lib';
import type { ReportTable } from '../../../core/statistics';
import { SPACING } from '../../theme';
import { formatCells, listHeaderCells } from './table-cells';

export interface TableLayout {
  cellWidths: number[];
  /** Where a row does not fit, `stacked` moves its cells below its label, and `list` gives each a titled line. */
  mode: 'row' | 'stacked' | 'list';
}

export const ROW_PADDING = SPACING.md;

const SAMPLE_ROW_COUNT = 50;
const CHARACTER_WIDTH = 8.4;
const NARROW_CHARACTER_PATTERN = /[.,'’\sijlrt]/g;
const CELL_GAP = SPACING.sm;
const MAX_EXTRA_CELL_WIDTH = SPACING.xl;
/** A longer label wraps. */
const MAX_RESERVED_LABEL_WIDTH = 110;

/** Sizes the columns from the first rows and the total, because a virtualized list cannot measure its content. */
export function calculateTableLayout(
  table: ReportTable,
  formatters: Formatters,
  tableWidth: number,
  fontScale: number,
): TableLayout {
  const sampleRows = Array.from({ length: Math.min(table.rowCount, SAMPLE_ROW_COUNT) }, (_, rowIndex) =>
    table.getRow(rowIndex),
  );
  if (table.totalRow) sampleRows.push(table.totalRow);
  const cellRows = sampleRows.map((row) => formatCells(table, row.values, formatters));
  const measureTexts = (texts: string[]): number =>
    Math.ceil(Math.max(...texts.map(measureText)) * fontScale);

  const minCellWidths = listHeaderCells(table).map((cell, cellIndex) => {
    const texts = cellRows.flatMap((cells) => cells[cellIndex] ?? []).map((line) => line.text);
    return measureTexts([...cell.map((line) => line.title), ...texts]) + CELL_GAP;
  });
  const labelWidth = measureTexts([table.labelTitle, ...sampleRows.map((row) => row.label)]);
  const freeWidth = tableWidth - 2 * ROW_PADDING - sumBy(minCellWidths, (width) => width);
  const extraWidth = Math.max(
    0,
    Math.min(MAX_EXTRA_CELL_WIDTH, (freeWidth - labelWidth) / (minCellWidths.length + 1)),
  );
  return {
    cellWidths: minCellWidths.map((width) => width + Math.floor(extraWidth)),
    mode: chooseMode(freeWidth, Math.min(labelWidth, MAX_RESERVED_LABEL_WIDTH * fontScale)),
  };
}

function chooseMode(freeWidth: number, labelWidth: number): TableLayout['mode'] {
  if (freeWidth < 0) return 'list';
  return freeWidth < labelWidth ? 'stacked' : 'row';
}

function measureText(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTER_PATTERN)?.length ?? 0;
  return (text.length - narrowCount / 2) * CHARACTER_WIDTH;
}
