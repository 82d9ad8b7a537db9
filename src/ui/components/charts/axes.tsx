import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';
import { removeBidiControls } from '../../../core/lib';
import { useColors } from '../../theme';
import { Text } from '../base';
import type { BarLayout } from './geometry';

export interface Tick {
  value: number;
  label: string;
}

interface AxisProps {
  layout: BarLayout;
  width: number;
}

const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 8;

/** Estimates the width of the longest of `labels`, with the gap beside it. */
export function measureLabels(labels: readonly string[]): number {
  return Math.max(...labels.map((label) => removeBidiControls(label).length)) * CHARACTER_WIDTH + LABEL_GAP;
}

export function GridLines({
  ticks,
  layout: { left, valueScale },
  width,
}: AxisProps & { ticks: Tick[] }): ReactNode {
  const colors = useColors();
  return ticks.map(({ value }) => (
    <Line
      key={value}
      x1={left}
      x2={width}
      y1={valueScale(value)}
      y2={valueScale(value)}
      stroke={value === 0 ? colors.controlOutline : colors.outline}
    />
  ));
}

export function ValueAxis({ ticks, layout }: { ticks: Tick[]; layout: BarLayout }): ReactNode {
  return ticks.map(({ value, label }) => (
    <AxisLabel
      key={value}
      text={label}
      alignment="end"
      x={-LABEL_GAP}
      y={layout.valueScale(value)}
      width={layout.left + 2}
    />
  ));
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
  // Labels between the first and the last can be longer than both.
  const labelWidth = 1.25 * measureLabels([getLabel(0), getLabel(bandCount - 1)]);
  const step = Math.ceil(labelWidth / bandWidth);
  return Array.from({ length: Math.ceil(bandCount / step) }, (_, labelIndex) => {
    const label = getLabel(labelIndex * step);
    const x = left + (labelIndex * step + 0.5) * bandWidth;
    const halfWidth = (measureLabels([label]) - LABEL_GAP) / 2;
    return (
      x + halfWidth <= width && (
        <AxisLabel
          key={labelIndex}
          text={label}
          alignment="center"
          x={Math.max(x, halfWidth) - labelWidth}
          y={y}
          width={2 * labelWidth}
        />
      )
    );
  });
}

interface AxisLabelProps {
  text: string;
  alignment: 'center' | 'end';
  /** The start edge and the vertical centre of the label's box. */
  x: number;
  y: number;
  width: number;
}

/** Native text over the drawing, because SVG text on Android is drawn letter by letter, which breaks Arabic. */
function AxisLabel({ text, alignment, x, y, width }: AxisLabelProps): ReactNode {
  return (
    <Text
      color="neutral"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, styles[alignment], { start: x, top: y - LABEL_HEIGHT / 2, width }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 11, lineHeight: LABEL_HEIGHT },
  center: { textAlign: 'center' },
  end: { textAlign: 'end' },
});
