import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductInput } from '../../../core/products';
import { type ProductEntryInput, productEntrySchema, saveProductEntry } from '../../../core/workflows';
import { FieldRow, FormScreen, MoneyField, NumberField, SectionTitle, TextField } from '../../components';
import { ImageField } from '../../components/attachments/ImageField';
import { type Action, useCloseWithResult, useFeedback, useSettings, useStore } from '../../hooks';
import { BarcodeField } from './BarcodeField';
import { CategoryField } from './CategoryField';
import { DatasheetField } from './DatasheetRow';
import { PackFields } from './PackFields';
import { PreferredSupplierField } from './PreferredSupplierField';
import { useSalePriceLabels } from './useSalePriceLabels';

interface ProductFormProps {
  title: string;
  initialValues: ProductInput;
  menuActions?: Action[];
}

export function ProductForm(props: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { currency } = useSettings();
  const salePriceLabels = useSalePriceLabels();
  const { showMessage } = useFeedback();
  const closeWithResult = useCloseWithResult<'ProductEdit'>();

  async function submitProduct(values: ProductEntryInput): Promise<string> {
    const productId = await store.runCommand(saveProductEntry, values, t('products.openingStock'));
    showMessage(t('common.savedNamed', { name: values.name }));
    return productId;
  }

  return (
    <FormScreen
      {...props}
      initialValues={{ openingStock: '', ...props.initialValues }}
      schema={productEntrySchema}
      onSubmit={submitProduct}
      onSaved={closeWithResult}
    >
      <TextField name="name" label={t('common.name')} autoFocus={props.initialValues.name === ''} />
      <FieldRow>
        <MoneyField name="salePrice" label={salePriceLabels.unit} currency={currency} />
        <MoneyField name="purchasePrice" label={t('products.purchasePrice')} currency={currency} />
      </FieldRow>
      <FieldRow>
        {!props.initialValues.id && <NumberField name="openingStock" label={t('products.openingStock')} />}
        <TextField name="unit" label={t('products.unit')} autoCapitalize="none" selectTextOnFocus />
      </FieldRow>
      <BarcodeField name="barcode" label={t('products.barcode')} />

      <SectionTitle>{t('products.details')}</SectionTitle>
      <CategoryField />
      <FieldRow>
        <TextField
          name="sku"
          label={t('products.sku')}
          placeholder={t('products.skuPlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField name="taxPct" label={t('products.taxPct')} />
      </FieldRow>
      <PackFields />

      <SectionTitle>{t('products.stockLimits')}</SectionTitle>
      <FieldRow>
        <NumberField name="minStock" label={t('products.minStock')} />
        <NumberField name="maxStock" label={t('products.maxStock')} />
      </FieldRow>
      <PreferredSupplierField productId={props.initialValues.id} />

      <SectionTitle>{t('devices.attachments')}</SectionTitle>
      <ImageField name="photo" />
      <DatasheetField />
    </FormScreen>
  );
}
