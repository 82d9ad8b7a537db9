import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

/** Unlike `KeyboardAvoidingView`, includes a keyboard that was open before the component mounted. */
function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0));

  useEffect(() => {
    function animateHeight(nextHeight: number, event: KeyboardEvent): void {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }

    // Only iOS sends the `Will` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => animateHeight(event.endCoordinates.height, event)),
      Keyboard.addListener('keyboardWillHide', (event) => animateHeight(0, event)),
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
