import { useTranslation } from 'react-i18next';
import { AppError, parseInput } from '../../../core/lib';
import { countProductsAtTaxRate } from '../../../core/products';
import { type SettingsInput, settingsSchema } from '../../../core/settings';
import { useFeedback, useFormatters, useSettings, useStore } from '../../hooks';

/** Returns a function that resolves to whether the products at the default tax rate are to take that of `values`. */
export function useTaxRateQuestion(): (values: SettingsInput) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore();
  const { defaultTaxPct } = useSettings();
  const { formatPercent } = useFormatters();
  const { askQuestion } = useFeedback();

  return async (values) => {
    const taxPct = parseInput(settingsSchema.shape.defaultTaxPct, values.defaultTaxPct);
    const count = taxPct === defaultTaxPct ? 0 : await store.runQuery(countProductsAtTaxRate, defaultTaxPct);
    if (count === 0) return false;
    const rate = formatPercent(taxPct);
    const previousRate = formatPercent(defaultTaxPct);
    const shouldUpdate = await askQuestion({
      title: t('settings.taxChangeTitle'),
      message: t('settings.taxChangeMessage', { count, previousRate, rate }),
      choices: [
        { label: t('settings.taxKeepAction', { previousRate }), value: false },
        { label: t('settings.taxChangeAction', { rate }), value: true },
      ],
    });
    if (shouldUpdate === undefined) throw new AppError('cancelled', {});
    return shouldUpdate;
  };
}
