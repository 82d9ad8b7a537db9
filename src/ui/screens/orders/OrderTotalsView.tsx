import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderTotals } from '../../../core/orders';
import { Column, ValueRow } from '../../components';
import { useFormatters } from '../../hooks';

export function OrderTotalsView({ totals, currency }: { totals: OrderTotals; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const [firstRate, ...otherRates] = totals.taxRates;
  const taxLabel =
    firstRate && otherRates.length === 0
      ? t('orders.taxAtRate', { rate: formatPercent(firstRate.taxPct) })
      : t('products.tax');
  return (
    <Column gap="xxs">
      <ValueRow
        variant="caption"
        label={t('orders.rounding')}
        value={totals.rounding !== 0 && formatAmount(totals.rounding, currency)}
      />
      <ValueRow
        variant="caption"
        label={t('orders.subtotal')}
        value={formatAmount(totals.subtotal, currency)}
      />
      <ValueRow variant="caption" label={taxLabel} value={formatAmount(totals.taxTotal, currency)} />
      <ValueRow variant="headline" label={t('orders.total')} value={formatAmount(totals.total, currency)} />
    </Column>
  );
}
