import type { ReactNode } from 'react';
import type { Amount } from '../../../../core/lib';
import type { OrderLine } from '../../../../core/orders';
import { ListRow, Text, joinDetails } from '../../../components';
import { useAppNavigation, useFormatters } from '../../../hooks';

interface OrderLineRowProps {
  line: OrderLine;
  amount: Amount;
  currency: string;
}

export function OrderLineRow({ line, amount, currency }: OrderLineRowProps): ReactNode {
  const { formatAmount, formatPercent, formatPrice, formatQuantity } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={line.productName}
      subtitle={joinDetails(
        `${formatQuantity(line.qty, line.unit)} × ${formatPrice(line.unitPrice, currency)}`,
        line.discountPct > 0 && formatPercent(-line.discountPct),
      )}
      trailing={<Text variant="strong">{formatAmount(amount, currency)}</Text>}
      onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
    />
  );
}
