import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../core/lib';
import { updateSettingsAndPrices } from '../../../core/products';
import {
  type SettingsInput,
  getSettingsInput,
  hasStoredAmounts,
  settingsSchema,
} from '../../../core/settings';
import {
  FieldRow,
  FormScreen,
  NumberField,
  QueryScreen,
  SectionTitle,
  SwitchField,
  TextField,
} from '../../components';
import { ImageField } from '../../components/attachments/ImageField';
import { ContactFields } from '../../components/parties/ContactFields';
import { useDatabaseQuery, useFeedback, useSettings, useStore } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { CurrencyField } from './CurrencyField';
import { LanguageField } from './LanguageField';
import { NumberSeriesFields } from './NumberSeriesFields';
import { PaperSizeField } from './PaperSizeField';
import { usePriceConversionQuestion } from './usePriceConversionQuestion';
import { useTaxRateQuestion } from './useTaxRateQuestion';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const settings = useSettings();
  const { confirmAction, showMessage } = useFeedback();
  const askToConvertPrices = usePriceConversionQuestion();
  const askToUpdateTaxRates = useTaxRateQuestion();
  const inputQuery = useDatabaseQuery(getSettingsInput);

  async function confirmCurrencyChange(currency: string): Promise<void> {
    if (currency === settings.currency || !(await store.runQuery(hasStoredAmounts))) return;
    const isConfirmed = await confirmAction({
      title: t('settings.currencyChangeTitle', { currency }),
      message: t('settings.currencyChangeMessage'),
      confirmLabel: t('settings.currencyChangeAction'),
    });
    if (!isConfirmed) throw new AppError('cancelled', {});
  }

  async function saveSettings(values: SettingsInput): Promise<void> {
    await confirmCurrencyChange(values.currency);
    const shouldConvertPrices = await askToConvertPrices(values);
    const shouldUpdateTaxRates = await askToUpdateTaxRates(values);
    await store.runCommand(updateSettingsAndPrices, values, { shouldConvertPrices, shouldUpdateTaxRates });
    showMessage(t('settings.saved'));
  }

  return (
    <QueryScreen title={t('settings.title')} query={inputQuery}>
      {(initialValues) => (
        <FormScreen
          title={t('settings.title')}
          schema={settingsSchema}
          initialValues={initialValues}
          onSubmit={saveSettings}
          onSaved={() => navigation.goBack()}
        >
          <TextField name="companyName" label={t('settings.companyName')} autoCapitalize="words" />
          <LanguageField />

          <SectionTitle>{t('settings.pricing')}</SectionTitle>
          <FieldRow>
            <CurrencyField />
            <NumberField name="defaultTaxPct" label={t('settings.defaultTaxPct')} />
          </FieldRow>
          <SwitchField
            name="hasTaxInclusivePrices"
            label={t('pricing.taxInclusive.setting')}
            hint={t('pricing.taxInclusive.settingHint')}
          />

          <SectionTitle>{t('settings.tracking')}</SectionTitle>
          <SwitchField
            name="hasStockAlerts"
            label={t('settings.stockAlerts')}
            hint={t('settings.stockAlertsHint')}
          />
          <SwitchField
            name="hasPaymentTracking"
            label={t('payments.tracking')}
            hint={t('payments.trackingHint')}
          />

          <SectionTitle>{t('settings.company')}</SectionTitle>
          <ContactFields />

          <SectionTitle>{t('settings.printing')}</SectionTitle>
          <ImageField name="logo" />
          <ImageField name="stamp" />
          <PaperSizeField />

          <NumberSeriesFields />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
