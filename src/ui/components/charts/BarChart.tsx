import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { type Amount, getCurrencyScale } from '../../../core/lib';
import { useDisabledSwipeBack, useFormatters, useLayoutWidth } from '../../hooks';
import { type ColorName, SPACING, useColors } from '../../theme';
import { Column, DirectionView } from '../base';
import { BandAxis, GridLines, ValueAxis, measureLabels } from './axes';
import { ChartLegend } from './ChartLegend';
import { buildSeriesPath, createValueScale, findBandIndex } from './geometry';
import { useTicks } from './useTicks';

interface ChartSeries {
  /** Needed where there are several series. */
  label?: string;
  values: readonly Amount[];
}

interface BarChartProps {
  label: string;
  currency: string;
  /** Of equal length, which is at least 1. The last series gets the primary colour. */
  series: readonly ChartSeries[];
  getAxisLabel: (bandIndex: number) => string;
  getTitle: (bandIndex: number) => string;
}

const HEIGHT = 184;
const PLOT_TOP = SPACING.sm;
const PLOT_BOTTOM = HEIGHT - 20;
const TICK_COUNT = 4;
const UNSELECTED_OPACITY = 0.5;
const SERIES_COLORS: ColorName[] = ['primary', 'series2', 'series3', 'series4', 'series5', 'series6'];

/**
 * Vertical bars, which may be negative. Time runs left to right in every language.
 * A tap, or a slide along the bars, shows their values.
 */
export function BarChart({ label, currency, series, getAxisLabel, getTitle }: BarChartProps): ReactNode {
  const colors = useColors();
  const { formatAmount } = useFormatters();
  const [width, onLayout] = useLayoutWidth();
  const [touchX, setTouchX] = useState<number | null>(null);
  useDisabledSwipeBack('content');

  const bandCount = series[0]?.values.length ?? 0;
  const valueScale = createValueScale(series.flatMap(({ values }) => values))
    .range([PLOT_BOTTOM, PLOT_TOP])
    .nice(TICK_COUNT);
  const ticks = useTicks(valueScale.ticks(TICK_COUNT), getCurrencyScale(currency));
  const left = measureLabels(ticks.map((tick) => tick.label));
  const layout = { left, bandWidth: (width - left) / bandCount, valueScale };
  const selectedIndex = touchX === null ? null : findBandIndex(touchX, layout, bandCount);

  function getColor(seriesIndex: number): string {
    return colors[SERIES_COLORS[(series.length - 1 - seriesIndex) % SERIES_COLORS.length] ?? 'primary'];
  }

  function renderBars(startIndex: number, endIndex: number, opacity: number): ReactNode {
    const sliceLayout = { ...layout, left: left + startIndex * layout.bandWidth };
    return series.map(({ values }, seriesIndex) => (
      <Path
        key={seriesIndex}
        d={buildSeriesPath(values.slice(startIndex, endIndex), sliceLayout, seriesIndex, series.length)}
        fill={getColor(seriesIndex)}
        fillOpacity={opacity}
      />
    ));
  }

  function trackTouch({ nativeEvent }: GestureResponderEvent): void {
    setTouchX(nativeEvent.locationX);
  }

  return (
    <Column gap="xs">
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        aria-label={label}
        style={styles.plot}
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderGrant={trackTouch}
        onResponderMove={trackTouch}
        onResponderTerminate={() => setTouchX(null)}
      >
        {width > left && (
          <>
            <Svg width={width} height={HEIGHT}>
              {selectedIndex !== null && (
                <Rect
                  x={left + selectedIndex * layout.bandWidth - 1}
                  width={layout.bandWidth + 2}
                  height={PLOT_BOTTOM}
                  rx={SPACING.xs}
                  fill={colors.selection}
                />
              )}
              <GridLines ticks={ticks} layout={layout} width={width} />
              {renderBars(0, bandCount, selectedIndex === null ? 1 : UNSELECTED_OPACITY)}
              {selectedIndex !== null && renderBars(selectedIndex, selectedIndex + 1, 1)}
            </Svg>
            <ValueAxis ticks={ticks} layout={layout} />
            <BandAxis
              layout={layout}
              width={width}
              y={HEIGHT - SPACING.sm}
              bandCount={bandCount}
              getLabel={getAxisLabel}
            />
          </>
        )}
      </DirectionView>
      <ChartLegend
        title={selectedIndex === null ? null : getTitle(selectedIndex)}
        entries={series.map(({ label: seriesLabel, values }, seriesIndex) => ({
          color: getColor(seriesIndex),
          label: seriesLabel,
          value: selectedIndex === null ? null : formatAmount(values[selectedIndex] ?? 0, currency),
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, `locationX` is relative to this view instead of the touched shape.
  plot: { height: HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
});
