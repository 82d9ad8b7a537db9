import { sumBy } from '../lib';
import {
  type Block,
  type Cell,
  type StyledText,
  createTextCell,
  layOutRow,
  mergeBlocks,
  prependHeading,
} from './blocks';
import { TEXT_STYLES, type TextStyleName } from './stylesheet';
import { estimateTextWidth } from './text-wrapping';

export interface TableColumn<Row> {
  label: string;
  getTexts: (row: Row) => StyledText[];
  alignment?: Cell['alignment'];
  /** Marks the one column that takes the width that the others leave. They fit their content. */
  isFlexible?: boolean;
  isHidden?: boolean;
}

export interface Table<Row> {
  columns: TableColumn<Row>[];
  rows: readonly Row[];
}

export const TABLE_PADDING = 8;
const COLUMN_GAP = 8;
const FITTED_COLUMN_MARGIN = 6;
const MAX_FITTED_COLUMN_WIDTH = 125;
const MIN_FLEXIBLE_COLUMN_WIDTH = 80;

export function createFigureColumn<Row>(
  label: string,
  formatFigure: (row: Row) => StyledText[1],
  style: TextStyleName = 'body',
): TableColumn<Row> {
  return { label, alignment: 'end', getTexts: (row) => [[style, formatFigure(row)]] };
}

/** Returns the table's rows under a header that each later page repeats. */
export function layOutTable<Row>({ columns, rows }: Table<Row>, width: number): Block[] {
  const visibleColumns = columns
    .filter((column) => !column.isHidden)
    .map((column) => {
      const headerTexts: StyledText[] = [['label', column.label]];
      const textsByRow = rows.map(column.getTexts);
      const fittedWidth = column.isFlexible
        ? 0
        : calculateFittedWidth([...headerTexts, ...textsByRow.flat()]);
      return { ...column, headerTexts, textsByRow, fittedWidth };
    });
  const availableWidth = width - 2 * TABLE_PADDING - (visibleColumns.length - 1) * COLUMN_GAP;
  const fittedWidths = limitWidths(
    visibleColumns.map((column) => column.fittedWidth),
    availableWidth - MIN_FLEXIBLE_COLUMN_WIDTH,
  );
  const flexibleWidth = availableWidth - sumBy(fittedWidths, (fittedWidth) => fittedWidth);

  function layOutTableRow(
    decoration: 'ruled' | 'tinted',
    getTexts: (column: (typeof visibleColumns)[number]) => StyledText[],
  ): Block[] {
    const cells = visibleColumns.map((column, columnIndex) =>
      createTextCell(fittedWidths[columnIndex] || flexibleWidth, getTexts(column), column.alignment),
    );
    return layOutRow(cells, { decoration, paddingBlock: 4, paddingInline: TABLE_PADDING });
  }

  const continuationHeader = mergeBlocks(layOutTableRow('tinted', (column) => column.headerTexts));
  const rowBlocks = rows.flatMap((_, rowIndex) =>
    layOutTableRow('ruled', (column) => column.textsByRow[rowIndex] ?? []),
  );
  return prependHeading(
    [continuationHeader],
    rowBlocks.map((block) => ({ ...block, continuationHeader })),
  );
}

function calculateFittedWidth(texts: StyledText[]): number {
  const contentWidth = texts.reduce(
    (maxWidth, [style, text]) => Math.max(maxWidth, estimateTextWidth(text || '', TEXT_STYLES[style])),
    0,
  );
  return Math.ceil(contentWidth) + FITTED_COLUMN_MARGIN;
}

/** Narrows only the widest columns until all fit `maxTotalWidth`, so that short figures stay on one line. */
function limitWidths(widths: number[], maxTotalWidth: number): number[] {
  let maxWidth = MAX_FITTED_COLUMN_WIDTH;
  while (sumBy(widths, (width) => Math.min(width, maxWidth)) > maxTotalWidth) maxWidth--;
  return widths.map((width) => Math.min(width, maxWidth));
}
