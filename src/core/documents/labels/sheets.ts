import { requireRow } from '../../lib';
import type { PaperSize } from '../../settings';

/** A grid of die-cut labels, centred on the paper, with no gap between its rows. Lengths are in the unit of its paper. */
export interface LabelSheet {
  /** Avery's product code, which other makers also quote. */
  id: string;
  paperSize: PaperSize;
  columnCount: number;
  rowCount: number;
  width: number;
  height: number;
  columnPitch: number;
}

/** In points, from the top left corner of the paper. */
export interface LabelBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Exact, unlike the whole points of a `PageFormat`. A4 is measured in millimetres and Letter in inches. */
const PAPERS: Record<PaperSize, { width: number; height: number; pointsPerUnit: number }> = {
  a4: { width: 210, height: 297, pointsPerUnit: 72 / 25.4 },
  letter: { width: 8.5, height: 11, pointsPerUnit: 72 },
};

/** The first sheet of each paper size is its default. */
export const LABEL_SHEETS: readonly LabelSheet[] = (
  [
    ['L7160', 'a4', 3, 7, 63.5, 38.1, 66.04],
    ['L7159', 'a4', 3, 8, 63.5, 33.9, 66.04],
    ['3475', 'a4', 3, 8, 70, 36, 70],
    ['L7654', 'a4', 4, 10, 45.7, 25.4, 48.26],
    ['L7651', 'a4', 5, 13, 38.1, 21.2, 40.64],
    ['L7163', 'a4', 2, 7, 99.1, 38.1, 101.6],
    ['5160', 'letter', 3, 10, 2.625, 1, 2.75],
    ['5161', 'letter', 2, 10, 4, 1, 4.1875],
    ['5163', 'letter', 2, 5, 4, 2, 4.1875],
  ] as const
).map(([id, paperSize, columnCount, rowCount, width, height, columnPitch]) => ({
  id,
  paperSize,
  columnCount,
  rowCount,
  width,
  height,
  columnPitch,
}));

/** Returns the sheet `id`, or else the default for `paperSize`. */
export function getLabelSheet(id: string | null, paperSize?: PaperSize): LabelSheet {
  return requireRow(
    LABEL_SHEETS.find((sheet) => sheet.id === id) ??
      LABEL_SHEETS.find((sheet) => sheet.paperSize === paperSize),
  );
}

export function countSheetLabels({ columnCount, rowCount }: LabelSheet): number {
  return columnCount * rowCount;
}

/** `labelIndex` counts row by row from the top left, in every text direction. */
export function getLabelBounds(sheet: LabelSheet, labelIndex: number): LabelBounds {
  const { columnCount, rowCount, width, height, columnPitch } = sheet;
  const paper = PAPERS[sheet.paperSize];
  const sideMargin = (paper.width - (columnCount - 1) * columnPitch - width) / 2;
  const topMargin = (paper.height - rowCount * height) / 2;
  return {
    x: (sideMargin + (labelIndex % columnCount) * columnPitch) * paper.pointsPerUnit,
    y: (topMargin + Math.floor(labelIndex / columnCount) * height) * paper.pointsPerUnit,
    width: width * paper.pointsPerUnit,
    height: height * paper.pointsPerUnit,
  };
}
