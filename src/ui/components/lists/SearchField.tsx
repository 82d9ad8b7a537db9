import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../core/lib';
import { type IconName, RADIUS, SPACING, createStyleHook } from '../../theme';
import { Icon, type IconAction, IconButton, Row, TextInput } from '../base';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'submitBehavior'> {
  label: string;
  value: string | undefined;
  onChange: (text: string) => void;
  icon?: IconName;
  action?: IconAction;
}

export function SearchField({
  label,
  value = '',
  onChange,
  icon = 'magnify',
  action,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xxs" style={styles.field}>
      <Icon name={icon} color="neutral" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="neutral"
          label={t('common.clear', { label: t('common.search') })}
          onPress={() => onChange('')}
        />
      )}
      {action && <IconButton color="primary" {...action} />}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    paddingStart: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, marginEnd: SPACING.xs, paddingStart: SPACING.sm },
}));
