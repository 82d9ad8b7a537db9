import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Product, type ProductFilter, countProducts, listProducts } from '../../../core/products';
import { ArchivedChip, Chip, PagedList, Screen } from '../../components';
import { CategoryChip } from '../../components/products/CategoryChip';
import { ProductRow } from '../../components/products/ProductRow';
import { useStockCountAction } from '../../components/products/useStockCountAction';
import { ProductToolbar } from '../../components/scanner';
import { useDatabaseQuery, useFilter, useSearchQuery, useSettings } from '../../hooks';
import type { ScreenProps } from '../../routes';

export function ProductListScreen({ navigation, route }: ScreenProps<'ProductList'>): ReactNode {
  const { t } = useTranslation();
  const { hasStockAlerts } = useSettings();
  const { filter, updateFilter, clearFilter } = useFilter<ProductFilter>(route.params.filter);
  const products = useSearchQuery(listProducts, filter);
  const { data: productCount = 0 } = useDatabaseQuery(countProducts, filter);
  const stockCountAction = useStockCountAction();

  function addProduct(): void {
    navigation.navigate('ProductEdit', { initialValues: { categoryId: filter.categoryId } });
  }

  function openProduct({ id }: Product): void {
    navigation.navigate('ProductDetail', { productId: id });
  }

  return (
    <Screen
      title={t('products.title')}
      menuActions={[
        stockCountAction,
        {
          label: t('costing.valuation.title'),
          icon: 'warehouse',
          onPress: () => navigation.navigate('StockValue', { categoryId: filter.categoryId }),
        },
        {
          label: t('documents.catalogue.menuAction'),
          icon: 'book-open-page-variant-outline',
          onPress: () => navigation.navigate('Catalogue'),
        },
        {
          label: t('labels.title'),
          icon: 'barcode',
          onPress: () => navigation.navigate('Labels', { filter }),
        },
        {
          label: t('exporting.title'),
          icon: 'file-excel-outline',
          onPress: () => navigation.navigate('ImportExport', { entity: 'products' }),
        },
        {
          label: t('common.showArchived'),
          icon: 'archive-outline',
          onPress: () => updateFilter({ isArchived: true, hasAlert: false }),
        },
      ]}
      floatingAction={
        filter.hasAlert && productCount > 0
          ? {
              label: t('reordering.title'),
              icon: 'truck-outline',
              onPress: () => navigation.navigate('Reorder'),
            }
          : { label: t('common.add'), onPress: addProduct }
      }
    >
      <ProductToolbar
        searchText={filter.searchText}
        onChange={updateFilter}
        onOpenScanner={() => navigation.navigate('Scanner')}
        onProduct={openProduct}
        summary={productCount > 0 && t('products.count', { count: productCount })}
      >
        <CategoryChip categoryId={filter.categoryId} onChange={updateFilter} />
        {hasStockAlerts && !filter.isArchived && (
          <Chip
            label={t('products.alertsOnly')}
            isSelected={Boolean(filter.hasAlert)}
            onPress={() => updateFilter({ hasAlert: !filter.hasAlert })}
          />
        )}
        {filter.isArchived && <ArchivedChip isArchived onChange={updateFilter} />}
      </ProductToolbar>
      <PagedList
        query={products}
        renderRow={(product) => <ProductRow product={product} onPress={() => openProduct(product)} />}
        emptyState={{
          icon: 'package-variant-closed',
          title: t('products.empty'),
          message: t('products.emptyHint'),
          action: { label: t('products.newProduct'), onPress: addProduct },
        }}
        onClearFilter={clearFilter}
      />
    </Screen>
  );
}
