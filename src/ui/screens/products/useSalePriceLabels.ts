import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks';

export function useSalePriceLabels(): Record<'unit' | 'pack', string> {
  const { t } = useTranslation();
  return useSettings().hasTaxInclusivePrices
    ? { unit: t('pricing.taxInclusive.salePrice'), pack: t('pricing.pack.salePriceWithTax') }
    : { unit: t('products.salePrice'), pack: t('pricing.pack.salePrice') };
}
