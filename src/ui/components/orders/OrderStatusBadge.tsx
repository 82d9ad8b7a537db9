import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderStatus } from '../../../core/orders';
import type { Tone } from '../../theme';
import { Badge } from '../base';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  confirmed: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`orders.status.${status}`)} />;
}
