import { useTranslation } from 'react-i18next';
import { type LabelOptionsInput, type LabelProduct, renderLabelsHtml } from '../../../core/documents';
import { setLabelSheet } from '../../../core/settings';
import { useFormatters, usePdfDocuments, useSettings, useStore, useToday } from '../../hooks';

/** Returns a function that opens the PDF of the labels, and remembers the sheet for the next time. */
export function useLabelPreview(
  products: readonly LabelProduct[],
): (input: LabelOptionsInput) => Promise<void> {
  const { t } = useTranslation();
  const store = useStore();
  const { currency } = useSettings();
  const { formatPrice } = useFormatters();
  const { previewPdf } = usePdfDocuments();
  const title = t('labels.title');
  const baseName = `${title} ${useToday()}`;

  function formatProductPrice({ salePrice, unit }: LabelProduct): string | null {
    if (salePrice === 0) return null;
    const price = formatPrice(salePrice, currency);
    return unit && unit !== t('products.defaultUnit')
      ? t('documents.catalogue.unitPrice', { price, unit })
      : price;
  }

  return async (input) => {
    await store.runUntrackedCommand(setLabelSheet, input.sheetId);
    await previewPdf({
      title,
      baseName,
      renderHtml: (options) => renderLabelsHtml({ ...input, title, products, formatProductPrice }, options),
    });
  };
}
