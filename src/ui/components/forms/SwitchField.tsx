import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, createStyleHook } from '../../theme';
import { Text, Touchable } from '../base';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface SwitchFieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function SwitchField({ name, ...switchProps }: SwitchFieldProps): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow {...switchProps} value={value} onChange={setValue} />;
}

interface SwitchRowProps extends Omit<SwitchFieldProps, 'name'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because a native switch alone is below the minimum touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <FieldFrame>
      <Touchable
        role="switch"
        aria-checked={value}
        aria-label={label}
        accessibilityHint={hint}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="caption" color="neutral">
              {hint}
            </Text>
          ) : null}
        </View>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
  track: {
    width: 50,
    padding: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.neutralContainer,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.lg, backgroundColor: colors.neutral },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
