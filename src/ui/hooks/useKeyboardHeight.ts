import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent } from 'react-native';

/** Unlike `KeyboardAvoidingView`, includes a keyboard that was open before the component mounted. */
export function useKeyboardHeight(): number {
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
