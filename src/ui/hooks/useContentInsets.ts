import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './useKeyboardHeight';

/** Returns how much of each edge of the window a cutout, a system bar or the keyboard covers. */
export function useContentInsets(): Record<'top' | 'horizontal' | 'bottom', number> {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return {
    top,
    horizontal: Math.max(left, right),
    // Android measures the keyboard from the top of the navigation bar.
    bottom: Math.max(bottom, Platform.OS === 'android' ? bottom + keyboardHeight : keyboardHeight),
  };
}
