import { FormikProvider } from 'formik';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LabelOptionsInput,
  type LabelProduct,
  getLabelSheet,
  labelOptionsSchema,
  planLabels,
} from '../../../core/documents';
import { Button, CardList, FieldRow, Icon, ListRow, Screen, SwitchField, TextField } from '../../components';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useAppNavigation, useSettings } from '../../hooks';
import { MissingBarcodeNotice } from './MissingBarcodeNotice';
import { SheetField } from './SheetField';
import { SheetSummary } from './SheetSummary';
import { useLabelPreview } from './useLabelPreview';

export function LabelForm({ products }: { products: readonly LabelProduct[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { labelSheetId, paperSize, hasTaxInclusivePrices } = useSettings();
  const { formik, submitForm } = useSchemaForm<LabelOptionsInput>({
    schema: labelOptionsSchema,
    initialValues: {
      sheetId: getLabelSheet(labelSheetId, paperSize).id,
      copyCount: '1',
      startPosition: '1',
      hasPrices: true,
    },
    onSubmit: useLabelPreview(products),
  });
  const sheet = getLabelSheet(formik.values.sheetId);
  const { printableProducts, skippedProducts } = useMemo(
    () => planLabels(products, sheet),
    [products, sheet],
  );

  return (
    <FormikProvider value={formik}>
      <Screen
        title={t('labels.title')}
        footer={<Button label={t('labels.createPdf')} onPress={submitForm} />}
      >
        <CardList
          rows={skippedProducts}
          header={
            <>
              <MissingBarcodeNotice products={products} />
              <SheetField />
              <FieldRow>
                <TextField
                  name="copyCount"
                  label={t('labels.copyCount')}
                  inputMode="numeric"
                  selectTextOnFocus
                />
                <TextField
                  name="startPosition"
                  label={t('labels.startPosition')}
                  inputMode="numeric"
                  selectTextOnFocus
                />
              </FieldRow>
              <SheetSummary
                sheet={sheet}
                productCount={printableProducts.length}
                options={labelOptionsSchema.safeParse(formik.values).data}
              />
              <SwitchField
                name="hasPrices"
                label={t('labels.showPrices')}
                hint={t(
                  hasTaxInclusivePrices ? 'pricing.taxInclusive.included' : 'documents.catalogue.taxExcluded',
                )}
              />
            </>
          }
          getSectionTitle={() => t('labels.skipped', { count: skippedProducts.length })}
          renderRow={({ id, name, problem }) => (
            <ListRow
              title={name}
              subtitle={t(`labels.problem.${problem}`)}
              subtitleLineCount={4}
              trailing={<Icon name="chevron-right" color="neutral" />}
              onPress={() => navigation.navigate('ProductDetail', { productId: id })}
            />
          )}
        />
      </Screen>
    </FormikProvider>
  );
}
