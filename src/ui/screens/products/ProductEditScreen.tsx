import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Product, getProduct, toProductInput } from '../../../core/products';
import { QueryScreen } from '../../components';
import { useDatabaseQuery, useSettings } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { ProductForm } from './ProductForm';
import { useProductActions } from './useProductActions';

export function ProductEditScreen({ route }: ScreenProps<'ProductEdit'>): ReactNode {
  const { t } = useTranslation();
  const { defaultTaxPct } = useSettings();
  const { productId, initialValues } = route.params;
  if (productId) return <StoredProductLoader productId={productId} />;
  return (
    <ProductForm
      title={t('products.newProduct')}
      initialValues={toProductInput({
        unit: t('products.defaultUnit'),
        taxPct: defaultTaxPct,
        ...initialValues,
      })}
    />
  );
}

function StoredProductLoader({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const productQuery = useDatabaseQuery(getProduct, productId);
  return (
    <QueryScreen title={t('products.editTitle')} query={productQuery}>
      {(product) => <StoredProductForm product={product} />}
    </QueryScreen>
  );
}

function StoredProductForm({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  return (
    <ProductForm
      title={t('products.editTitle')}
      initialValues={toProductInput(product)}
      menuActions={useProductActions(product)}
    />
  );
}
