import { type StrokeOptions, getStroke } from 'perfect-freehand';
import { AppError } from '../lib';
import type { SignatureDrawing } from './signatures';

export type Point = [x: number, y: number];
/** The positions of a finger from touching the pad to leaving it. */
export type Stroke = Point[];

const PEN: StrokeOptions = { size: 4.5, thinning: 0.45, smoothing: 0.6, streamline: 0.45, last: true };
const DRAWING_PADDING = 8;
/** Anything smaller is a tap. */
const MIN_DRAWING_EXTENT = 10;

/** Returns SVG path data for the outline of `stroke`, to be filled. It thins where the finger moved fast. */
export function toStrokePath(stroke: Stroke): string {
  const outline = getStroke(stroke, PEN);
  const midpoints = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length] ?? [x, y];
    return formatPoint([(x + nextX) / 2, (y + nextY) / 2]);
  });
  const curves = outline.map((point, index) => `${formatPoint(point)} ${midpoints[index]}`);
  return outline.length === 0 ? '' : `M${midpoints.at(-1)}Q${curves.join(' ')}Z`;
}

/** Crops `strokes` to their bounds, so that the signature fills its box wherever on the pad it was drawn. */
export function createSignatureDrawing(strokes: readonly Stroke[]): SignatureDrawing {
  const points = strokes.flat();
  const horizontal = calculateRange(points.map(([x]) => x));
  const vertical = calculateRange(points.map(([, y]) => y));
  if (Math.max(horizontal.extent, vertical.extent) < MIN_DRAWING_EXTENT)
    throw new AppError('signatureEmpty', {});
  const croppedStrokes = strokes.map((stroke) =>
    stroke.map(([x, y]): Point => [
      x - horizontal.start + DRAWING_PADDING,
      y - vertical.start + DRAWING_PADDING,
    ]),
  );
  return {
    svgPath: croppedStrokes.map(toStrokePath).join(''),
    width: Math.ceil(horizontal.extent) + 2 * DRAWING_PADDING,
    height: Math.ceil(vertical.extent) + 2 * DRAWING_PADDING,
  };
}

function calculateRange(values: number[]): { start: number; extent: number } {
  const start = values.reduce((minimum, value) => Math.min(minimum, value), Infinity);
  return { start, extent: values.reduce((extent, value) => Math.max(extent, value - start), 0) };
}

function formatPoint(point: Point): string {
  return point.map((coordinate) => Math.round(coordinate * 10) / 10).join(',');
}
