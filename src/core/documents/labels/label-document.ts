import Mustache from 'mustache';
import { AppError, groupBy, parseInput } from '../../lib';
import { type DocumentOptions, PAGE_FORMATS, type PrintableDocument, toCssLength } from '../model';
import { renderHtmlDocument } from '../pages';
import { renderLabel } from './label-layout';
import {
  type LabelOptionsInput,
  type LabelProduct,
  MAX_LABEL_COUNT,
  labelOptionsSchema,
  planLabels,
} from './model';
import { countSheetLabels, getLabelBounds, getLabelSheet } from './sheets';

export interface LabelRequest extends LabelOptionsInput {
  title: string;
  /** Those that `planLabels` skips get no label. */
  products: readonly LabelProduct[];
  formatProductPrice: (product: LabelProduct) => string | null;
}

/**
 * A sheet is one drawing, because the printer would round the position of each HTML box to a CSS pixel.
 * It ends with the last row of labels, because WebKit follows a full page with a blank one.
 */
const SHEET_TEMPLATE = `<svg viewBox="0 0 {{width}} {{height}}" preserveAspectRatio="xMinYMin slice" text-anchor="middle"
 text-rendering="geometricPrecision" style="width:{{cssWidth}};height:{{cssHeight}}">
{{#labels}}<g transform="translate({{x}} {{y}})">{{{svg}}}</g>{{/labels}}
</svg>`;

export function renderLabelsHtml(
  { title, products, formatProductPrice, ...input }: LabelRequest,
  { language }: Pick<DocumentOptions, 'language'>,
): PrintableDocument {
  const { sheetId, copyCount, startPosition, hasPrices } = parseInput(labelOptionsSchema, input);
  const sheet = getLabelSheet(sheetId);
  const { printableProducts } = planLabels(products, sheet);
  if (printableProducts.length === 0) throw new AppError('noPrintableLabels', {});
  if (printableProducts.length * copyCount > MAX_LABEL_COUNT)
    throw new AppError('tooManyLabels', { maxLabelCount: MAX_LABEL_COUNT }, 'copyCount');

  const sheetLabelCount = countSheetLabels(sheet);
  const lastBounds = getLabelBounds(sheet, sheetLabelCount - 1);
  const labels = printableProducts
    .flatMap((product) =>
      Array<string>(copyCount).fill(
        renderLabel(product, hasPrices ? formatProductPrice(product) : null, lastBounds),
      ),
    )
    .map((svg, index) => {
      const labelIndex = startPosition - 1 + index;
      const { x, y, width } = getLabelBounds(sheet, labelIndex % sheetLabelCount);
      return {
        svg,
        x: (x + width / 2).toFixed(2),
        y: y.toFixed(2),
        pageIndex: Math.floor(labelIndex / sheetLabelCount),
      };
    });

  const width = roundToCssPixels(lastBounds.x + lastBounds.width);
  const height = roundToCssPixels(lastBounds.y + lastBounds.height);
  const size = { width, height, cssWidth: toCssLength(width), cssHeight: toCssLength(height) };
  const pages = [...groupBy(labels, (label) => label.pageIndex).values()].map((pageLabels) =>
    Mustache.render(SHEET_TEMPLATE, { ...size, labels: pageLabels }),
  );
  return {
    html: renderHtmlDocument(title, pages, { language, direction: 'ltr' }),
    pageFormat: { ...PAGE_FORMATS[sheet.paperSize], margin: 0 },
  };
}

/** Rounds down to a multiple of 3 points, which is 4 CSS pixels, so that Chromium does not rescale the drawing. */
function roundToCssPixels(points: number): number {
  return Math.floor(points / 3) * 3;
}
