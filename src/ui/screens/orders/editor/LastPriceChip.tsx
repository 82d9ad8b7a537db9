import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LastPrice, type LastPriceRequest, findLastPrice } from '../../../../core/orders';
import { Chip, Row } from '../../../components';
import { useFormatters, useInitialDatabaseQuery } from '../../../hooks';

interface LastPriceChipProps {
  request: LastPriceRequest;
  currentPrice: LastPrice;
  onApply: (lastPrice: LastPrice) => void;
}

/** Offers the price that the party last had, where it differs from `currentPrice`. */
export function LastPriceChip({ request, currentPrice, onApply }: LastPriceChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  const lastPrice = useInitialDatabaseQuery(findLastPrice, request).data;
  if (!lastPrice) return null;
  const { unitPrice, discountPct } = lastPrice;
  if (unitPrice === currentPrice.unitPrice && discountPct === currentPrice.discountPct) return null;
  const price = formatPrice(unitPrice, request.currency);
  const label =
    discountPct > 0
      ? t('pricing.lastPriceWithDiscount', { price, discount: formatPercent(discountPct) })
      : t('pricing.lastPrice', { price });
  return (
    <Row>
      <Chip label={label} onPress={() => onApply(lastPrice)} />
    </Row>
  );
}
