import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderSums } from '../../../core/orders';
import { Column, ValueRow } from '../../components';
import { useFormatters } from '../../hooks';

const LABEL_KEYS = {
  exclusive: { subtotal: 'orders.subtotal', tax: 'products.tax', taxAtRate: 'orders.taxAtRate' },
  inclusive: {
    subtotal: 'pricing.taxInclusive.subtotal',
    tax: 'pricing.taxInclusive.tax',
    taxAtRate: 'pricing.taxInclusive.taxAtRate',
  },
} as const;

/** The figure that the lines add up to comes first: the subtotal, or the total where prices include tax. */
export function OrderTotalsView({ totals, currency }: { totals: OrderSums; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const {
    isTaxInclusive,
    taxRates: [firstRate, ...otherRates],
  } = totals;
  const labelKeys = LABEL_KEYS[isTaxInclusive ? 'inclusive' : 'exclusive'];
  const taxLabel =
    firstRate && otherRates.length === 0
      ? t(labelKeys.taxAtRate, { rate: formatPercent(firstRate.taxPct) })
      : t(labelKeys.tax);
  const totalRow = (
    <ValueRow variant="headline" label={t('orders.total')} value={formatAmount(totals.total, currency)} />
  );
  return (
    <Column gap="xxs">
      <ValueRow
        variant="caption"
        label={t('orders.rounding')}
        value={totals.rounding !== 0 && formatAmount(totals.rounding, currency)}
      />
      {isTaxInclusive && totalRow}
      <ValueRow
        variant="caption"
        label={t(labelKeys.subtotal)}
        value={formatAmount(totals.subtotal, currency)}
      />
      <ValueRow variant="caption" label={taxLabel} value={formatAmount(totals.taxTotal, currency)} />
      {!isTaxInclusive && totalRow}
    </Column>
  );
}
