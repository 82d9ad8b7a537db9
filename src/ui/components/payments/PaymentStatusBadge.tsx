import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderSummary } from '../../../core/orders';
import { type PaymentStatus, getPaymentStatus } from '../../../core/payments';
import { useSettings, useToday } from '../../hooks';
import type { Tone } from '../../theme';
import { Badge } from '../base';

const STATUS_TONES: Record<PaymentStatus, Tone> = {
  paid: 'neutral',
  partPaid: 'info',
  unpaid: 'warning',
  overdue: 'danger',
};

/** Shows nothing unless payments are tracked and the order is completed. */
export function PaymentStatusBadge({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { hasPaymentTracking } = useSettings();
  const status = getPaymentStatus(order, useToday());
  return (
    hasPaymentTracking &&
    status && <Badge tone={STATUS_TONES[status]} label={t(`payments.status.${status}`)} />
  );
}
