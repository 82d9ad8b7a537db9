import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useAppNavigation } from './navigation';

const OPTION_NAMES = { screen: 'gestureEnabled', content: 'fullScreenGestureEnabled' } as const;

/**
 * Disables iOS's swipe-back in `area` while the component is mounted. Since iOS 26 the swipe can start anywhere on
 * the screen; `content` leaves the one that starts at the edge.
 */
export function useDisabledSwipeBack(area: keyof typeof OPTION_NAMES): void {
  const navigation = useAppNavigation();
  const optionName = OPTION_NAMES[area];

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    navigation.setOptions({ [optionName]: false });
    return () => navigation.setOptions({ [optionName]: undefined });
  }, [navigation, optionName]);
}
