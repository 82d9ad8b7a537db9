import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '../../../core/products';
import { getAverageCost } from '../../../core/stock';
import { ValueRow } from '../../components';
import { useFormatters } from '../../hooks';

/** Shows nothing while the stock has no value, as where the trader keeps no purchase prices. */
export function ProductCostRows({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPrice } = useFormatters();
  const { costCurrency, stockValue } = product;
  if (!costCurrency || stockValue === 0) return null;
  const averageCost = getAverageCost(product);
  return (
    <>
      <ValueRow
        label={t('costing.table.averageCost')}
        value={averageCost !== null && formatPrice(averageCost, costCurrency)}
      />
      <ValueRow label={t('costing.valuation.title')} value={formatAmount(stockValue, costCurrency)} />
    </>
  );
}
