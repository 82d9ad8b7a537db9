import type { ReactNode } from 'react';
import type { Amount } from '../../../../core/lib';
import type { OrderLine } from '../../../../core/orders';
import { ListRow, Text } from '../../../components';
import { useAppNavigation, useFormatters } from '../../../hooks';
import { useLineDescription } from '../useLineDescription';

interface OrderLineRowProps {
  line: OrderLine;
  amount: Amount;
  currency: string;
}

export function OrderLineRow({ line, amount, currency }: OrderLineRowProps): ReactNode {
  const { formatAmount } = useFormatters();
  const description = useLineDescription(line, currency);
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={line.productName}
      subtitle={description}
      trailing={<Text variant="strong">{formatAmount(amount, currency)}</Text>}
      onPress={() => navigation.navigate('ProductDetail', { productId: line.productId })}
    />
  );
}
