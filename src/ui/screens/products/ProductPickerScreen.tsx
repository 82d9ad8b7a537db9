import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { ProductPicker } from '../../components/products/ProductPicker';
import { useCloseWithResult } from '../../hooks';

export function ProductPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const closeWithResult = useCloseWithResult<'ProductPicker'>();
  return (
    <Screen title={t('products.product')}>
      <ProductPicker onPick={(product) => closeWithResult(product.id)} />
    </Screen>
  );
}
