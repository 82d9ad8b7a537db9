import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { RADIUS, SPACING, createStyleHook } from '../../theme';
import { ButtonRow, Text } from '../base';

interface DialogProps {
  title: string;
  /** Without it, only the buttons close the dialog. */
  onDismiss?: () => void;
  /** A sheet sits at the bottom, within reach of the thumb, and its rows span its width. */
  variant?: 'alert' | 'sheet';
  buttons?: ReactNode;
  children: ReactNode;
}

/** Open while mounted. It renders in a portal, so `children` see the app's contexts but not the screen's. */
export function Dialog({ title, onDismiss, variant = 'alert', buttons, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.container, styles[variant]]}>
          <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
            <Text role="heading" aria-level={2} variant="title" numberOfLines={3} style={styles.inset}>
              {title}
            </Text>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={variant === 'alert' ? styles.inset : styles.sheetInset}
            >
              {children}
            </ScrollView>
            {buttons && (
              <View style={styles.buttons}>
                <ButtonRow>{buttons}</ButtonRow>
              </View>
            )}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  alert: { justifyContent: 'center', margin: SPACING.xl },
  sheet: { justifyContent: 'flex-end', margin: SPACING.sm },
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  inset: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  sheetInset: { paddingHorizontal: SPACING.sm },
  buttons: { paddingHorizontal: SPACING.md },
}));
