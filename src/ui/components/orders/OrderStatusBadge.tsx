import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderKind, OrderStatus } from '../../../core/orders';
import type { Tone } from '../../theme';
import { Badge } from '../base';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'info',
  completed: 'success',
  cancelled: 'danger',
};

interface OrderStatusBadgeProps {
  status: OrderStatus;
  kind?: OrderKind;
  isPartlyDelivered?: boolean;
}

export function OrderStatusBadge({
  status,
  kind = 'sale',
  isPartlyDelivered,
}: OrderStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  const label = isPartlyDelivered ? t(`fulfilment.partlyDelivered.${kind}`) : t(`orders.status.${status}`);
  return <Badge tone={STATUS_TONES[status]} label={label} />;
}
