import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { ProductPicker } from '../../components/products/ProductPicker';
import { useCloseWithResult, useOpenForResult } from '../../hooks';
import type { ScreenProps } from '../../routes';

export function ProductPickerScreen({ route }: ScreenProps<'ProductPicker'>): ReactNode {
  const { t } = useTranslation();
  const openForResult = useOpenForResult();
  const closeWithResult = useCloseWithResult<'ProductPicker'>();
  return (
    <Screen title={t('products.product')}>
      <ProductPicker
        isFilter={route.params.isFilter}
        onPick={({ id }, pack) => closeWithResult({ productId: id, pack })}
        onOpenScanner={() => openForResult('ProductScanner', {}, closeWithResult)}
      />
    </Screen>
  );
}
