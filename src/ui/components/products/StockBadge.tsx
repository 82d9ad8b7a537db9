import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '../../../core/products';
import { useSettings } from '../../hooks';
import { Badge } from '../base';

/** Shows at most one badge. Negative stock shows even with alerts turned off. */
export function StockBadge({
  product,
}: {
  product: Pick<Product, 'stockQty' | 'alert' | 'isArchived'>;
}): ReactNode {
  const { t } = useTranslation();
  const { hasStockAlerts } = useSettings();
  if (product.isArchived) return <Badge tone="neutral" label={t('common.archived')} />;
  if (product.stockQty < 0) return <Badge tone="danger" label={t('products.badge.negative')} />;
  if (!hasStockAlerts || !product.alert) return null;
  return (
    <Badge tone={product.alert === 'low' ? 'warning' : 'info'} label={t(`products.badge.${product.alert}`)} />
  );
}
