import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasElapsed } from '../../hooks';

/** Android's longest interval between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that a control which has just appeared under the finger does not
 * receive the second tap of a double tap. A new `key` starts it again.
 */
export function DoubleTapGuard(): ReactNode {
  const isActive = !useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
