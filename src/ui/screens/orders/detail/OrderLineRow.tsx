import type { ReactNode } from 'react';
import type { FulfilmentLine } from '../../../../core/fulfilment';
import type { Amount } from '../../../../core/lib';
import type { OrderSummary } from '../../../../core/orders';
import { ListRow, Text } from '../../../components';
import { useAppNavigation, useFormatters } from '../../../hooks';
import { LineProgress } from '../fulfilment/LineProgress';
import { useLineDescription } from '../useLineDescription';

interface OrderLineRowProps {
  order: OrderSummary;
  line: FulfilmentLine;
  amount: Amount;
}

export function OrderLineRow({ order, line, amount }: OrderLineRowProps): ReactNode {
  const { formatAmount } = useFormatters();
  const description = useLineDescription(line, order.currency);
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={line.productName}
      subtitle={description}
      trailing={<Text variant="strong">{formatAmount(amount, order.currency)}</Text>}
      onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
    >
      <LineProgress order={order} line={line} />
    </ListRow>
  );
}
