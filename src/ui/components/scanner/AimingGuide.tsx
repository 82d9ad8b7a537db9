import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING, createStyleHook } from '../../theme';
import { Icon } from '../base';

const HIGHLIGHT_DURATION_MS = 500;

/** A clear window in the dimmed picture, which is highlighted briefly each time `scanCount` grows. */
export function AimingGuide({ scanCount }: { scanCount: number }): ReactNode {
  const styles = useStyles();
  const [shownScanCount, setShownScanCount] = useState(scanCount);
  const isHighlighted = scanCount > shownScanCount;

  useEffect(() => {
    const timer = setTimeout(() => setShownScanCount(scanCount), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [scanCount]);

  return (
    <View style={styles.area}>
      <View style={[styles.window, isHighlighted && styles.highlightedWindow]}>
        {isHighlighted && (
          <View style={styles.mark}>
            <Icon name="check-bold" color="onPrimary" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  window: {
    width: '80%',
    height: '76%',
    maxWidth: 360,
    maxHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS.lg,
    boxShadow: `0 0 0 ${SIZES.maxContentWidth}px ${colors.shadow}`,
  },
  highlightedWindow: { borderWidth: 4, borderColor: colors.primary },
  mark: { padding: SPACING.md, borderRadius: RADIUS.xl, backgroundColor: colors.primary },
}));
