import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useAsyncHandler } from '../../hooks';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => unknown;
  /** Tells screen readers that this is the chosen one of several buttons. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It stays dimmed, and ignores taps, while a promise from `onPress` is pending. */
export function Touchable({
  onPress,
  isSelected,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  const { runHandler, isRunning } = useAsyncHandler(onPress);
  const navigation = use(NavigationContext);

  function handlePress(): void {
    // A screen still receives taps during the transition that covers or closes it.
    if (!navigation || navigation.isFocused()) runHandler();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-busy={isRunning}
      // Phones read the state, and browsers allow no `aria-selected` on a button.
      accessibilityState={{ selected: isSelected }}
      aria-current={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [style, (pressed || isRunning || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
