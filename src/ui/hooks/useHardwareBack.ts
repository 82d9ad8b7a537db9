import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Takes over Android's Back button while `isEnabled`. The latest subscription wins, so a new `onBack` must not
 * subscribe again: that would put a screen ahead of the dialog above it.
 */
export function useHardwareBack(onBack: (() => void) | undefined, isEnabled = true): void {
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
