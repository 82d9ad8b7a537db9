import type { ReactNode } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { useColors } from '../../theme';
import type { BarLayout } from './geometry';

export interface Tick {
  value: number;
  label: string;
}

interface AxisProps {
  layout: BarLayout;
  width: number;
}

/** Phones use the first family, and browsers the first that they have. */
const FONT = { fontFamily: 'System, Roboto, system-ui, sans-serif', fontSize: 11 };
const CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 8;

/** Estimates the width of the longest of `labels`, with the gap beside it. */
export function measureLabels(labels: readonly string[]): number {
  return Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH + LABEL_GAP;
}

export function ValueAxis({
  ticks,
  layout: { left, valueScale },
  width,
}: AxisProps & { ticks: Tick[] }): ReactNode {
  const colors = useColors();
  return ticks.map(({ value, label }) => {
    const y = valueScale(value);
    return (
      <G key={value}>
        <Line
          x1={left}
          x2={width}
          y1={y}
          y2={y}
          stroke={value === 0 ? colors.controlOutline : colors.outline}
        />
        <Text {...FONT} x={left - LABEL_GAP + 2} y={y + 4} textAnchor="end" fill={colors.neutral}>
          {label}
        </Text>
      </G>
    );
  });
}

interface BandAxisProps extends AxisProps {
  y: number;
  bandCount: number;
  getLabel: (bandIndex: number) => string;
}

/** Labels as many bands as fit, at even steps. */
export function BandAxis({
  layout: { left, bandWidth },
  width,
  y,
  bandCount,
  getLabel,
}: BandAxisProps): ReactNode {
  const colors = useColors();
  // Labels between the first and the last can be longer than both.
  const labelWidth = 1.25 * measureLabels([getLabel(0), getLabel(bandCount - 1)]);
  const step = Math.ceil(labelWidth / bandWidth);
  return Array.from({ length: Math.ceil(bandCount / step) }, (_, labelIndex) => {
    const label = getLabel(labelIndex * step);
    const x = left + (labelIndex * step + 0.5) * bandWidth;
    const halfWidth = (label.length * CHARACTER_WIDTH) / 2;
    return (
      x + halfWidth <= width && (
        <Text
          key={labelIndex}
          {...FONT}
          x={Math.max(x, halfWidth)}
          y={y}
          textAnchor="middle"
          fill={colors.neutral}
        >
          {label}
        </Text>
      )
    );
  });
}
