import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategory } from '../../../core/products';
import { PickerField, useFormField } from '../../components';
import { useOpenForResult, useRecord } from '../../hooks';

export function CategoryField(): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const { value, setValue } = useFormField<string | null>('categoryId');
  const label = t('categories.category');
  return (
    <PickerField
      name="categoryId"
      label={label}
      text={useRecord(getCategory, value)?.name}
      onClear={value === null ? undefined : () => setValue(null)}
      onPress={() => openForResult('CategoryPicker', {}, setValue)}
    />
  );
}
