import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Product, getProduct } from '../../../core/products';
import { listMovements } from '../../../core/stock';
import { Button, ButtonRow, PagedList, QueryScreen, Screen, SectionTitle } from '../../components';
import { MovementRow } from '../../components/movements/MovementRow';
import { useAppNavigation, useDatabaseQuery, useInfiniteDatabaseQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { DatasheetCard } from './DatasheetCard';
import { ProductSummary } from './ProductSummary';
import { useProductActions } from './useProductActions';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactNode {
  const { t } = useTranslation();
  const productQuery = useDatabaseQuery(getProduct, route.params.productId);
  return (
    <QueryScreen title={t('products.product')} query={productQuery}>
      {(product) => <ProductDetail product={product} />}
    </QueryScreen>
  );
}

function ProductDetail({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const productId = product.id;
  const movements = useInfiniteDatabaseQuery(listMovements, { productId });
  const productActions = useProductActions(product);
  return (
    <Screen
      title={product.name}
      actions={[
        {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('ProductEdit', { productId }),
        },
      ]}
      menuActions={[
        {
          label: t('labels.title'),
          icon: 'barcode',
          onPress: () => navigation.navigate('Labels', { productId }),
        },
        ...productActions,
      ]}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            grow={1}
            icon="tray-arrow-up"
            label={t('movements.add.output')}
            onPress={() => navigation.navigate('MovementEntry', { productId, type: 'output' })}
          />
          <Button
            grow={1}
            icon="tray-arrow-down"
            label={t('movements.add.input')}
            onPress={() => navigation.navigate('MovementEntry', { productId, type: 'input' })}
          />
        </ButtonRow>
      }
    >
      <PagedList
        query={movements}
        header={
          <>
            <ProductSummary product={product} />
            <DatasheetCard product={product} />
            <SectionTitle>{t('movements.title')}</SectionTitle>
          </>
        }
        renderRow={(movement) => <MovementRow movement={movement} isProductHidden />}
        emptyState={{ icon: 'swap-vertical', title: t('movements.empty'), message: t('movements.emptyHint') }}
      />
    </Screen>
  );
}
