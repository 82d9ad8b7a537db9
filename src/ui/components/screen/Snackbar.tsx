import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { MessageContext } from '../../hooks';
import { RADIUS, SPACING, createStyleHook } from '../../theme';
import { Text } from '../base';

/** Lets taps through, so that a message never delays the next action. */
export function Snackbar(): ReactNode {
  const styles = useStyles();
  const message = use(MessageContext);
  if (!useIsFocused() || !message) return null;
  return (
    <View role="alert" testID="snackbar" style={styles.snackbar}>
      <Text color="surface" numberOfLines={3}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  snackbar: {
    pointerEvents: 'none',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.text,
  },
}));
