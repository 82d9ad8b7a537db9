import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useAsyncHandler } from '../../hooks';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It stays dimmed, and ignores taps, while a promise from `onPress` is pending. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps): ReactNode {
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
      onPress={handlePress}
      style={({ pressed }) => [style, (pressed || isRunning || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
