import { createContext, type ReactNode, use, useCallback, useLayoutEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from '../../hooks';
import { DoubleTapGuard } from './DoubleTapGuard';

/** Adds a dialog to the top of the stack, and returns the function that removes it. */
const PushDialogContext = createContext<((dialogId: string) => () => void) | null>(null);
const TopDialogContext = createContext<string | undefined>(undefined);

/** Shows dialogs above `children`. Screen readers and the keyboard reach only the top layer. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [dialogIds, setDialogIds] = useState<string[]>([]);
  const pushDialog = useCallback((dialogId: string) => {
    // On a phone, a covered field would keep the focus, and its keyboard would go on editing it.
    Keyboard.dismiss();
    setDialogIds((ids) => [...ids, dialogId]);
    return () => setDialogIds((ids) => ids.filter((id) => id !== dialogId));
  }, []);

  return (
    <PushDialogContext value={pushDialog}>
      <TopDialogContext value={dialogIds.at(-1)}>
        <Portal.Host>
          <Layer>{children}</Layer>
        </Portal.Host>
        <DoubleTapGuard key={dialogIds.at(-1)} />
      </TopDialogContext>
    </PushDialogContext>
  );
}

export function DialogPortal({ children }: { children: ReactNode }): ReactNode {
  const dialogId = useId();
  const pushDialog = useRequiredContext(PushDialogContext, 'PushDialogContext');
  useLayoutEffect(() => pushDialog(dialogId), [pushDialog, dialogId]);

  return (
    <Portal>
      <Layer dialogId={dialogId}>{children}</Layer>
    </Portal>
  );
}

function Layer({ dialogId, children }: { dialogId?: string; children: ReactNode }): ReactNode {
  const isCovered = use(TopDialogContext) !== dialogId;
  const htmlAttributes = { inert: isCovered };
  return (
    <View
      {...htmlAttributes}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
