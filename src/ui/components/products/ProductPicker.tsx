import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Product, type ProductFilter, getProduct, listProducts } from '../../../core/products';
import { useFilter, useSearchQuery, useOpenForResult, useStore } from '../../hooks';
import { ArchivedChip, CreateRow, PagedList } from '../lists';
import { type ProductListener, ProductToolbar } from '../scanner';
import { ProductRow, type ProductRowProps } from './ProductRow';

interface ProductPickerProps extends Pick<ProductRowProps, 'priceField'> {
  renderLeading?: (product: Product) => ReactNode;
  /** Offers archived products instead of a new one. */
  isFilter?: boolean;
  onPick: ProductListener;
  onOpenScanner: () => void;
}

/** A searchable product list that can create the missing product and pick it. */
export function ProductPicker({
  priceField,
  renderLeading,
  isFilter,
  onPick,
  onOpenScanner,
}: ProductPickerProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const openForResult = useOpenForResult();
  const { filter, updateFilter, clearFilter } = useFilter<ProductFilter>();
  const products = useSearchQuery(listProducts, filter);

  function createProduct(name: string): void {
    openForResult('ProductEdit', { initialValues: { name } }, async (productId) => {
      // The search text would offer to create the same product again.
      updateFilter({ searchText: '' });
      await onPick(await store.runQuery(getProduct, productId), null);
    });
  }

  return (
    <>
      <ProductToolbar
        searchText={filter.searchText}
        onChange={updateFilter}
        onOpenScanner={onOpenScanner}
        onProduct={onPick}
      >
        {isFilter && <ArchivedChip isArchived={filter.isArchived} onChange={updateFilter} />}
      </ProductToolbar>
      <PagedList
        query={products}
        header={
          !isFilter && (
            <CreateRow
              label={t('products.newProduct')}
              searchText={filter.searchText}
              onCreate={createProduct}
            />
          )
        }
        renderRow={(product) => (
          <ProductRow
            product={product}
            priceField={priceField}
            leading={renderLeading?.(product)}
            onPress={() => onPick(product, null)}
          />
        )}
        emptyState={{ icon: 'package-variant-closed', title: t('products.empty') }}
        onClearFilter={clearFilter}
      />
    </>
  );
}
