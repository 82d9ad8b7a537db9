import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, createStyleHook } from '../../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    height: SPACING.xs,
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1, backgroundColor: colors.primary },
}));
