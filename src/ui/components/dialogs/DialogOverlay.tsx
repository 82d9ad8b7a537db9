import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useContentInsets, useHardwareBack } from '../../hooks';
import { useColors } from '../../theme';

interface DialogOverlayProps {
  onDismiss: (() => void) | undefined;
  children: ReactNode;
}

/**
 * Dims the window, and gives `children` the part that is clear of the keyboard. On iOS, the surface of Paper's
 * `Modal` does not pass `flex` on to its content, and it takes the taps that are meant for the backdrop.
 */
export function DialogOverlay({ onDismiss, children }: DialogOverlayProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, horizontal, bottom } = useContentInsets();
  useHardwareBack(onDismiss);

  return (
    <View
      aria-live="polite"
      onAccessibilityEscape={onDismiss}
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: top, paddingHorizontal: horizontal, paddingBottom: bottom },
      ]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        importantForAccessibility="no"
        disabled={!onDismiss}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      {children}
    </View>
  );
}
