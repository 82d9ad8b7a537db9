import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Product, formatPack, getListPrice, getPack } from '../../../core/products';
import { ValueRow } from '../../components';
import { useFormatters, useSettings } from '../../hooks';
import { useSalePriceLabels } from './useSalePriceLabels';

/** The prices of a product, followed by its pack. */
export function ProductPriceRows({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatPrice } = formatters;
  const { currency } = useSettings();
  const salePriceLabels = useSalePriceLabels();
  const pack = getPack(product);
  return (
    <>
      <ValueRow label={salePriceLabels.unit} value={formatPrice(product.salePrice, currency)} />
      <ValueRow label={t('products.purchasePrice')} value={formatPrice(product.purchasePrice, currency)} />
      {pack && (
        <>
          <ValueRow label={t('pricing.pack.title')} value={formatPack(pack, product.unit, formatters)} />
          <ValueRow
            label={salePriceLabels.pack}
            value={formatPrice(getListPrice(product, 'salePrice', pack), currency)}
          />
          <ValueRow
            label={t('pricing.pack.purchasePrice')}
            value={formatPrice(getListPrice(product, 'purchasePrice', pack), currency)}
          />
          <ValueRow label={t('pricing.pack.barcode')} value={product.packBarcode} />
        </>
      )}
    </>
  );
}
