import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PackInput, type ProductInput, toPackInput } from '../../../core/products';
import { Button, FieldRow, MoneyField, NumberField, SectionTitle, Text, TextField } from '../../components';
import { useSettings } from '../../hooks';
import { BarcodeField } from './BarcodeField';
import { useSalePriceLabels } from './useSalePriceLabels';

const EMPTY_PACK = toPackInput();
const PACK_FIELDS = Object.keys(EMPTY_PACK) as (keyof PackInput)[];

/** Shows one button until the product has a pack. */
export function PackFields(): ReactNode {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const salePriceLabels = useSalePriceLabels();
  const { values, setValues } = useFormikContext<ProductInput>();
  const [isExpanded, setIsExpanded] = useState(values.packName !== '');

  function addPack(): void {
    setIsExpanded(true);
    void setValues({ ...values, packName: t('pricing.pack.defaultName') });
  }

  function removePack(): void {
    setIsExpanded(false);
    void setValues({ ...values, ...EMPTY_PACK });
  }

  if (!isExpanded && PACK_FIELDS.every((field) => values[field] === ''))
    return <Button variant="text" icon="plus" label={t('pricing.pack.add')} onPress={addPack} />;
  return (
    <>
      <SectionTitle>{t('pricing.pack.title')}</SectionTitle>
      <FieldRow>
        <TextField name="packName" label={t('pricing.pack.name')} selectTextOnFocus />
        <NumberField
          name="packSize"
          label={t('pricing.pack.size')}
          suffix={values.unit}
          autoFocus={values.packSize === ''}
        />
      </FieldRow>
      <FieldRow>
        <MoneyField name="packSalePrice" label={salePriceLabels.pack} currency={currency} />
        <MoneyField name="packPurchasePrice" label={t('pricing.pack.purchasePrice')} currency={currency} />
      </FieldRow>
      <Text variant="caption" color="neutral">
        {t('pricing.pack.priceHint')}
      </Text>
      <BarcodeField name="packBarcode" label={t('pricing.pack.barcode')} />
      <Button variant="text" isDestructive label={t('pricing.pack.remove')} onPress={removePack} />
    </>
  );
}
