import type { ComponentRef, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACING, createStyleHook, useLayoutMode } from '../../theme';
import { Row, Text } from '../base';
import { DialogPortal } from './DialogHost';
import { DialogOverlay } from './DialogOverlay';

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
export function Dialog(props: DialogProps): ReactNode {
  return (
    <DialogPortal>
      <DialogView {...props} />
    </DialogPortal>
  );
}

/** A dialog for a component that is already in a `DialogPortal`. */
export function DialogView({
  title,
  onDismiss,
  variant = 'alert',
  buttons,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const isCompact = useLayoutMode() !== 'regular';
  return (
    <DialogOverlay onDismiss={onDismiss}>
      <View style={[styles.container, styles[variant], isCompact && styles[`${variant}Compact`]]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          tabIndex={-1}
          onKeyUp={({ nativeEvent }) => nativeEvent.key === 'Escape' && onDismiss?.()}
          style={[styles.dialog, styles.noFocusRing]}
        >
          <View ref={focusView} tabIndex={-1} style={[styles.inset, styles.noFocusRing]}>
            <Text role="heading" aria-level={2} variant="title" numberOfLines={3}>
              {title}
            </Text>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={variant === 'alert' ? styles.inset : styles.sheetInset}
          >
            {children}
          </ScrollView>
          {buttons && <Row style={styles.buttons}>{buttons}</Row>}
        </View>
      </View>
    </DialogOverlay>
  );
}

/** Moves the keyboard focus into the dialog. A field with `autoFocus` mounts later and takes it over. */
function focusView(view: ComponentRef<typeof View> | null): void {
  view?.focus();
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  alert: { justifyContent: 'center', margin: SPACING.lg },
  sheet: { justifyContent: 'flex-end', margin: SPACING.sm },
  alertCompact: { marginHorizontal: SPACING.sm },
  sheetCompact: { marginHorizontal: 0 },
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
  noFocusRing: { outlineStyle: 'solid', outlineWidth: 0 },
  inset: { paddingHorizontal: SPACING.xl, gap: SPACING.md },
  sheetInset: { paddingHorizontal: SPACING.sm },
  // Where the buttons wrap, the dismissal goes below the action.
  buttons: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end', paddingHorizontal: SPACING.md },
}));
