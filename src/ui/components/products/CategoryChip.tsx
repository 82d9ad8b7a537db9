import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategory } from '../../../core/products';
import { useOpenForResult, useRecord } from '../../hooks';
import { Chip } from '../base';

interface CategoryChipProps {
  categoryId: string | undefined;
  onChange: (changes: { categoryId: string | undefined }) => void;
}

export function CategoryChip({ categoryId, onChange }: CategoryChipProps): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const category = useRecord(getCategory, categoryId);
  return (
    <Chip
      label={category?.name ?? t('categories.all')}
      isSelected={Boolean(category)}
      onPress={() =>
        openForResult('CategoryPicker', { isFilter: true }, (id) => onChange({ categoryId: id }))
      }
      onClear={() => onChange({ categoryId: undefined })}
    />
  );
}
