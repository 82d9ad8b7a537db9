import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quantity } from '../../../core/lib';
import type { OrderKind } from '../../../core/orders';
import type { Product } from '../../../core/products';
import { getOpenQuantities } from '../../../core/reordering';
import { StatTile, StatTileRow } from '../../components';
import { useAppNavigation, useDatabaseQuery, useFormatters } from '../../hooks';

export function OpenQuantityTiles({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useAppNavigation();
  const { committedQty = 0, incomingQty = 0 } = useDatabaseQuery(getOpenQuantities, product.id).data ?? {};
  if (committedQty === 0 && incomingQty === 0) return null;

  function renderTile(kind: OrderKind, label: string, quantity: Quantity): ReactNode {
    if (quantity === 0) return null;
    const filter = { kind, statuses: ['confirmed'], undeliveredProductId: product.id } as const;
    return (
      <StatTile
        tone="info"
        label={label}
        value={formatQuantity(quantity, product.unit)}
        onPress={() => navigation.navigate('OrderList', { filter, subtitle: product.name })}
      />
    );
  }

  return (
    <StatTileRow>
      {renderTile('sale', t('reordering.committed'), committedQty)}
      {renderTile('purchase', t('reordering.incoming'), incomingQty)}
    </StatTileRow>
  );
}
