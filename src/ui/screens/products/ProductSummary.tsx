import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getParty } from '../../../core/parties';
import type { Product } from '../../../core/products';
import { Card, Divider, Row, Text, ValueRow } from '../../components';
import { StockBadge } from '../../components/products/StockBadge';
import { useFormatters, useRecord } from '../../hooks';
import { OpenQuantityTiles } from './OpenQuantityTiles';
import { ProductCostRows } from './ProductCostRows';
import { ProductPhoto } from './ProductPhoto';
import { ProductPriceRows } from './ProductPriceRows';

/** The screen's header can truncate a longer name. */
const MAX_HEADER_NAME_LENGTH = 28;

export function ProductSummary({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatQuantity } = useFormatters();
  const { stockQty, minStock, maxStock, unit } = product;
  const preferredSupplier = useRecord(getParty, product.preferredSupplierId);
  return (
    <Card>
      {product.name.length > MAX_HEADER_NAME_LENGTH && (
        <Text variant="title" selectable>
          {product.name}
        </Text>
      )}
      <Row gap="lg">
        <ProductPhoto product={product} />
        <View role="group" aria-label={t('products.inStock')} style={styles.stock}>
          <Text variant="caption" color="neutral">
            {t('products.inStock')}
          </Text>
          <Row style={styles.quantity}>
            <Text variant="display" color={stockQty < 0 ? 'danger' : 'text'}>
              {formatQuantity(stockQty, unit)}
            </Text>
            <StockBadge product={product} />
          </Row>
        </View>
      </Row>
      <OpenQuantityTiles product={product} />
      <Divider />
      <ProductPriceRows product={product} />
      <ProductCostRows product={product} />
      <ValueRow label={t('products.tax')} value={formatPercent(product.taxPct)} />
      <Divider />
      <ValueRow label={t('products.sku')} value={product.sku} />
      <ValueRow label={t('products.barcode')} value={product.barcode} />
      <ValueRow label={t('categories.category')} value={product.categoryName} />
      <ValueRow label={t('products.minStock')} value={minStock !== null && formatQuantity(minStock, unit)} />
      <ValueRow label={t('products.maxStock')} value={maxStock !== null && formatQuantity(maxStock, unit)} />
      <ValueRow label={t('reordering.preferredSupplier')} value={preferredSupplier?.name} />
    </Card>
  );
}

const styles = StyleSheet.create({ stock: { flex: 1 }, quantity: { flexWrap: 'wrap' } });
