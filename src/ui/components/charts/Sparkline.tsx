import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks';
import { type ColorName, SIZES, useColors } from '../../theme';
import { buildSeriesPath, createValueScale } from './geometry';

const HEIGHT = SIZES.touchTarget;

/** Small bars without axes, with the last one emphasized. Decorative: the control around it carries the name. */
export function Sparkline({ values, color }: { values: readonly number[]; color: ColorName }): ReactNode {
  const fill = useColors()[color];
  const [width, onLayout] = useLayoutWidth();
  const bandWidth = width / values.length;
  const layout = { bandWidth, valueScale: createValueScale(values).range([HEIGHT, 0]), hasZeroBars: true };
  return (
    <View aria-hidden style={styles.sparkline} onLayout={onLayout}>
      <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={buildSeriesPath(values.slice(0, -1), { ...layout, left: 0 })}
          fill={fill}
          fillOpacity={0.45}
        />
        <Path d={buildSeriesPath(values.slice(-1), { ...layout, left: width - bandWidth })} fill={fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ sparkline: { height: HEIGHT, pointerEvents: 'none' } });
