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
  /** A second button, such as Clear or Scan, in place of the icon. */
  action?: IconAction | false;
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
  onPress,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { error, registerView } = useFormField(name);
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
        {!action && <Icon name={icon} color="neutral" />}
      </Touchable>
      {action && <IconButton color="primary" {...action} />}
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
