import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Text, Touchable } from '../../../components';

interface CategoryCheckboxProps {
  name: string;
  productCount: number;
  isChecked: boolean;
  onToggle: () => void;
}

export function CategoryCheckbox({
  name,
  productCount,
  isChecked,
  onToggle,
}: CategoryCheckboxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <ListRow
        title={name}
        leading={
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'primary' : 'neutral'}
          />
        }
        trailing={
          <Text variant="caption" color="neutral">
            {t('products.count', { count: productCount })}
          </Text>
        }
      />
    </Touchable>
  );
}
