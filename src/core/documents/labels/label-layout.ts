import Mustache from 'mustache';
import { sumBy } from '../../lib';
import { type Font, type TextLine, estimateTextWidth, wrapText } from '../text-wrapping';
import type { PrintableProduct } from './model';
import type { LabelBounds } from './sheets';

/** The lengths below are those of a label of this height. Other labels scale them. */
const REFERENCE_HEIGHT = 72;
const MAX_SCALE = 1.3;
const VERTICAL_PADDING = 5;
const NAME_FONT_SIZE = 7;
const PRICE_FONT_SIZE = 10;
const CODE_FONT_SIZE = 6;
const BAR_GAP = 1.5;
const LINE_HEIGHT_FACTOR = 1.2;
/** From the top of a line to its baseline, in em. */
const BASELINE_FACTOR = 1.02;
const TEXT_WIDTH_FRACTION = 0.88;
const MAX_NAME_LINE_COUNT = 2;
const ELLIPSIS = '…';

const LABEL_TEMPLATE =
  '{{#lines}}<text y="{{y}}" font-size="{{size}}" font-weight="{{weight}}" direction="{{direction}}">{{text}}</text>{{/lines}}' +
  '<path transform="translate({{barX}} {{barY}}) scale({{moduleWidth}} {{barHeight}})" d="{{barPath}}"/>';

interface LabelLine extends TextLine, Font {}

/** Returns SVG elements whose origin is the middle of the label's top edge. The bars take the height that the texts leave. */
export function renderLabel(
  { name, barcode, symbol: { modules, moduleWidth } }: PrintableProduct,
  priceText: string | null,
  { width, height }: LabelBounds,
): string {
  const scale = Math.min(height / REFERENCE_HEIGHT, MAX_SCALE);
  const textWidth = width * TEXT_WIDTH_FRACTION;
  const padding = (VERTICAL_PADDING * height) / REFERENCE_HEIGHT;
  const topLines = [
    ...truncateText(name, { size: NAME_FONT_SIZE * scale }, textWidth),
    ...shrinkText(priceText, { size: PRICE_FONT_SIZE * scale, isBold: true }, textWidth),
  ];
  const codeLines = shrinkText(barcode, { size: CODE_FONT_SIZE * scale }, textWidth);
  const barY = padding + sumLineHeights(topLines) + BAR_GAP * scale;
  const codeY = height - padding - sumLineHeights(codeLines);
  return Mustache.render(LABEL_TEMPLATE, {
    lines: [...positionLines(topLines, padding), ...positionLines(codeLines, codeY)],
    barX: ((-modules.length * moduleWidth) / 2).toFixed(2),
    barY: barY.toFixed(2),
    barHeight: (codeY - barY).toFixed(2),
    barPath: [...modules.matchAll(/1+/g)]
      .map(({ 0: bar, index }) => `M${index} 0h${bar.length}v1H${index}z`)
      .join(''),
    moduleWidth,
  });
}

function truncateText(text: string, font: Font, maxWidth: number): LabelLine[] {
  const lines = wrapText(text, font, maxWidth).map((line) => ({ ...line, ...font }));
  const lastLine = lines[MAX_NAME_LINE_COUNT - 1];
  if (lastLine && lines.length > MAX_NAME_LINE_COUNT) {
    const [shortenedLine = lastLine] = wrapText(
      lastLine.text,
      font,
      maxWidth - estimateTextWidth(ELLIPSIS, font),
    );
    lastLine.text = shortenedLine.text + ELLIPSIS;
  }
  return lines.slice(0, MAX_NAME_LINE_COUNT);
}

/** Returns `text` as one line, in a smaller font where it would exceed `maxWidth`. */
function shrinkText(text: string | null, font: Font, maxWidth: number): LabelLine[] {
  if (text === null) return [];
  const size = font.size * Math.min(1, maxWidth / estimateTextWidth(text, font));
  return wrapText(text, font, Infinity).map((line) => ({ ...line, ...font, size }));
}

function sumLineHeights(lines: readonly LabelLine[]): number {
  return sumBy(lines, ({ size }) => size * LINE_HEIGHT_FACTOR);
}

function positionLines(lines: readonly LabelLine[], top: number): object[] {
  return lines.map(({ text, direction, size, isBold }, lineIndex) => ({
    text,
    direction,
    size: size.toFixed(2),
    weight: isBold ? 700 : 400,
    y: (top + sumLineHeights(lines.slice(0, lineIndex)) + size * BASELINE_FACTOR).toFixed(2),
  }));
}
