import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../../core/products';
import { useFormatters, useSettings } from '../../hooks';
import { RADIUS, SIZES, SPACING } from '../../theme';
import { AttachmentImage } from '../attachments/AttachmentImage';
import { Avatar, ListRow, Text, joinDetails } from '../base';
import { StockBadge } from './StockBadge';

export interface ProductRowProps {
  product: Product;
  priceField?: 'salePrice' | 'purchasePrice';
  /** Replaces the product's avatar. */
  leading?: ReactNode;
  onPress: () => unknown;
}

export function ProductRow({
  product,
  priceField = 'salePrice',
  leading,
  onPress,
}: ProductRowProps): ReactNode {
  const { formatPrice, formatQuantity } = useFormatters();
  const { currency } = useSettings();
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(product.sku, product.categoryName)}
      leading={leading ?? <ProductAvatar product={product} />}
      trailing={
        <>
          <View style={styles.stock}>
            <StockBadge product={product} />
            <Text variant="strong" color={product.stockQty < 0 ? 'danger' : 'text'} numberOfLines={1}>
              {formatQuantity(product.stockQty, product.unit)}
            </Text>
          </View>
          <Text variant="caption" color="neutral">
            {formatPrice(product[priceField], currency)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

function ProductAvatar({ product: { name, photoId } }: { product: Product }): ReactNode {
  if (!photoId) return <Avatar name={name} />;
  return <AttachmentImage aria-hidden image={photoId} variant="thumbnail" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.avatar, height: SIZES.avatar, borderRadius: RADIUS.sm },
  stock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.xs,
    maxWidth: '100%',
  },
});
