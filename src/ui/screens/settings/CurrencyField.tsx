import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, useFormField } from '../../components';
import { useOpenForResult } from '../../hooks';

export function CurrencyField(): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const { value, setValue } = useFormField<string>('currency');
  return (
    <PickerField
      name="currency"
      label={t('settings.currency')}
      text={value}
      onPress={() => openForResult('CurrencyPicker', {}, setValue)}
    />
  );
}
