import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type IconName, SPACING } from '../../theme';
import { Icon, type IconAction, IconButton, Text, Touchable } from '../base';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface PickerFieldProps {
  name: string;
  label: string;
  /** The chosen value in words. */
  text: string | undefined;
  hint?: string;
  icon?: IconName;
  /** A second button, such as Scan, that replaces the icon. */
  action?: IconAction;
  /** Makes that button Clear. */
  onClear?: () => void;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere: on a picker screen, in a sheet or in a calendar. */
export function PickerField({
  name,
  label,
  text,
  hint,
  icon = 'chevron-right',
  action,
  onClear,
  onPress,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { error, registerView } = useFormField(name);
  const button: IconAction | undefined = onClear
    ? { label: t('common.clear', { label }), icon: 'close', onPress: onClear }
    : action;
  return (
    <FieldFrame ref={registerView} error={error} hint={hint}>
      <Touchable onPress={onPress} style={styles.button}>
        <View style={styles.texts}>
          <Text variant="caption" color="neutral">
            {label}
          </Text>
          <Text variant="input" color={text ? 'text' : 'neutral'} numberOfLines={2}>
            {text ?? t('common.choose')}
          </Text>
        </View>
        {!button && <Icon name={icon} color="neutral" />}
      </Touchable>
      {button && <IconButton color="primary" {...button} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
