import { type ReactNode, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { type Stroke, toStrokePath } from '../../../../core/orders';
import { Text } from '../../../components';
import { RADIUS, SPACING, createStyleHook, useColors } from '../../../theme';

interface SignaturePadProps {
  strokes: Stroke[];
  updateStrokes: (update: (strokes: Stroke[]) => Stroke[]) => void;
}

export function SignaturePad({ strokes, updateStrokes }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    runOnJS: true,
    onBegin: ({ x, y }) => updateStrokes((current) => [...current, [[x, y]]]),
    onUpdate: ({ x, y }) =>
      updateStrokes((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), [x, y]]]),
    shouldCancelWhenOutside: true,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('documents.signature.pad')}
        collapsable={false}
        style={styles.pad}
      >
        <View style={styles.baseline}>
          {strokes.length === 0 && (
            <Text variant="caption" color="neutral">
              {t('documents.signature.hint')}
            </Text>
          )}
        </View>
        <Svg width="100%" height="100%" style={[StyleSheet.absoluteFill, styles.ink]}>
          {strokes.map((stroke, strokeIndex) => (
            <StrokePath key={strokeIndex} stroke={stroke} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** Memoized, so that a move recomputes only the stroke being drawn. */
const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactNode {
  return <Path d={toStrokePath(stroke)} fill={useColors().text} />;
});

const useStyles = createStyleHook((colors) => ({
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  baseline: {
    position: 'absolute',
    top: '62%',
    start: SPACING.xl,
    end: SPACING.xl,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.controlOutline,
    pointerEvents: 'none',
  },
  ink: { pointerEvents: 'none' },
}));
