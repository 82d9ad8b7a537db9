import { type ScaleLinear, scaleLinear } from 'd3-scale';

type ValueScale = ScaleLinear<number, number>;

export interface BarLayout {
  /** The start of the first band. Each band holds one bar of every series. */
  left: number;
  bandWidth: number;
  valueScale: ValueScale;
  /** Draws a zero as a bar of the minimum length. */
  hasZeroBars?: boolean;
}

const BAND_FILL_RATIO = 0.74;
const MAX_BAR_WIDTH = 44;
const MIN_BAR_LENGTH = 2;
const MAX_CORNER_RADIUS = 3;

/** Returns a scale whose domain contains 0 and all `values`, and is never empty. */
export function createValueScale(values: readonly number[]): ValueScale {
  const min = values.reduce((a, b) => Math.min(a, b), 0);
  const max = values.reduce((a, b) => Math.max(a, b), 0);
  return scaleLinear().domain([min, max === min ? 1 : max]);
}

/** Returns the SVG path of one series. One path costs one native view, however many bars it has. */
export function buildSeriesPath(
  values: readonly number[],
  { left, bandWidth, valueScale, hasZeroBars }: BarLayout,
  seriesIndex = 0,
  seriesCount = 1,
): string {
  const slotWidth = Math.min(MAX_BAR_WIDTH, (bandWidth * BAND_FILL_RATIO) / seriesCount);
  const gap = seriesCount > 1 ? Math.min(1.5, slotWidth / 6) : 0;
  const offset = left + (bandWidth - slotWidth * seriesCount + gap) / 2 + slotWidth * seriesIndex;
  const baseline = valueScale(0);
  return values
    .map((value, bandIndex) => {
      if (value === 0 && !hasZeroBars) return '';
      const length = Math.max(MIN_BAR_LENGTH, Math.abs(valueScale(value) - baseline));
      return buildBarPath(
        offset + bandIndex * bandWidth,
        baseline,
        slotWidth - gap,
        value < 0 ? length : -length,
      );
    })
    .join('');
}

/** Returns the index of the band at `x`, or of the nearest one. */
export function findBandIndex(x: number, { left, bandWidth }: BarLayout, bandCount: number): number {
  return Math.max(0, Math.min(bandCount - 1, Math.floor((x - left) / bandWidth)));
}

/** The bar extends by `deltaY` from `baseline`, and its far end is rounded. */
function buildBarPath(x: number, baseline: number, width: number, deltaY: number): string {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2, Math.abs(deltaY));
  const endY = baseline + deltaY;
  const cornerY = endY - Math.sign(deltaY) * radius;
  const right = x + width;
  return `M${x} ${baseline}V${cornerY}Q${x} ${endY} ${x + radius} ${endY}H${right - radius}Q${right} ${endY} ${right} ${cornerY}V${baseline}Z`;
}
