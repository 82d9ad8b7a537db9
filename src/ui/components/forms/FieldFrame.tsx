import { Children, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, createStyleHook, useLayoutMode } from '../../theme';
import { Column, Text } from '../base';
import type { FieldView } from './useFormField';

interface FieldFrameProps {
  error?: string;
  hint?: string;
  isFocused?: boolean;
  /** Leaves out the outline, for a control that draws its own. */
  isBare?: boolean;
  ref?: Ref<FieldView>;
  children: ReactNode;
}

/** The outline of a field, with its error or hint below. */
export function FieldFrame({ error, hint, isFocused, isBare, ref, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {isBare ? (
        children
      ) : (
        <View style={[styles.outline, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
          {children}
        </View>
      )}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'neutral'}
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** Puts short fields side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useLayoutMode() === 'stacked') return <Column>{children}</Column>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  note: { paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1 },
}));
