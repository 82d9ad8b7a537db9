import type { ReactNode } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { RADIUS, SPACING } from '../../theme';
import { DirectionView, MIRRORED_STYLE, useDirection } from './DirectionView';

/** Indeterminate without `fraction`. */
export function ProgressBar({ label, fraction }: { label: string; fraction?: number }): ReactNode {
  // Paper's bar only works in the direction that the phone had at launch.
  const launchDirection = I18nManager.getConstants().isRTL ? 'rtl' : 'ltr';
  const isMirrored = useDirection() !== launchDirection;
  return (
    <DirectionView direction={launchDirection} style={[styles.track, isMirrored && MIRRORED_STYLE]}>
      <PaperProgressBar aria-label={label} indeterminate={fraction === undefined} progress={fraction} />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACING.xs, marginBottom: SPACING.xs, overflow: 'hidden', borderRadius: RADIUS.sm },
});
