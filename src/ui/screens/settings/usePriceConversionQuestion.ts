import { useTranslation } from 'react-i18next';
import { AppError } from '../../../core/lib';
import { countTaxedProducts } from '../../../core/products';
import type { SettingsInput } from '../../../core/settings';
import { useFeedback, useSettings, useStore } from '../../hooks';

/** Returns a function that resolves to whether saving `values` is to convert the stored sale prices. */
export function usePriceConversionQuestion(): (values: SettingsInput) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore();
  const settings = useSettings();
  const { askQuestion } = useFeedback();

  return async ({ hasTaxInclusivePrices }) => {
    if (hasTaxInclusivePrices === settings.hasTaxInclusivePrices) return false;
    if ((await store.runQuery(countTaxedProducts)) === 0) return false;
    const shouldConvert = await askQuestion({
      title: t('pricing.conversion.title'),
      message: t(`pricing.conversion.${hasTaxInclusivePrices ? 'toInclusive' : 'toExclusive'}`),
      choices: [
        { label: t('pricing.conversion.keep'), value: false },
        { label: t('pricing.conversion.convert'), value: true },
      ],
    });
    if (shouldConvert === undefined) throw new AppError('cancelled', {});
    return shouldConvert;
  };
}
