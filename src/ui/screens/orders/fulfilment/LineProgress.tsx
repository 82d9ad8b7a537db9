import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FulfilmentLine } from '../../../../core/fulfilment';
import { type OrderSummary, getOpenQuantity } from '../../../../core/orders';
import { Text, joinDetails } from '../../../components';
import { useFormatters } from '../../../hooks';

/** Shows what was delivered and returned of `line`, or nothing where the order's status says it all. */
export function LineProgress({ order, line }: { order: OrderSummary; line: FulfilmentLine }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const isOpen = getOpenQuantity(line) > 0;
  const text = joinDetails(
    (order.isPartlyDelivered || (order.status === 'completed' && isOpen)) &&
      t(`fulfilment.progress.${order.kind}`, {
        deliveredQuantity: formatQuantity(line.deliveredQty),
        orderedQuantity: formatQuantity(line.baseQty, line.unit),
      }),
    line.returnedQty > 0 &&
      t('fulfilment.returnedQuantity', { quantity: formatQuantity(line.returnedQty, line.unit) }),
  );
  if (!text) return null;
  return (
    <Text variant="caption" color={order.isPartlyDelivered && !isOpen ? 'success' : 'info'}>
      {text}
    </Text>
  );
}
