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

/** Offers the price and discount that the party last had, where they differ from `currentPrice`. */
export function LastPriceChip({ request, currentPrice, onApply }: LastPriceChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatPrice } = useFormatters();
  const lastPrice = useInitialDatabaseQuery(findLastPrice, request).data;
  if (!lastPrice) return null;
  const { unitPrice, discountPct } = lastPrice;
  const isSamePrice = unitPrice === currentPrice.unitPrice;
  // The same price without a discount would only undo the discount that the trader has just entered.
  if (isSamePrice && (discountPct === 0 || discountPct === currentPrice.discountPct)) return null;
  const priceKey = discountPct > 0 ? 'pricing.lastPriceWithDiscount' : 'pricing.lastPrice';
  const label = t(isSamePrice ? 'pricing.lastDiscount' : priceKey, {
    price: formatPrice(unitPrice, request.currency),
    discount: formatPercent(discountPct),
  });
  return (
    <Row>
      <Chip label={label} onPress={() => onApply(lastPrice)} />
    </Row>
  );
}
