import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabelProduct } from '../../../core/documents';
import { assignInStoreBarcodes } from '../../../core/products';
import { Button, ButtonRow, Notice } from '../../components';
import { useFeedback, useStore } from '../../hooks';

export function MissingBarcodeNotice({ products }: { products: readonly LabelProduct[] }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showMessage } = useFeedback();
  const productIds = products.filter(({ barcode }) => barcode === null).map(({ id }) => id);
  const count = productIds.length;
  if (count === 0) return null;

  async function assignBarcodes(): Promise<void> {
    await store.runCommand(assignInStoreBarcodes, productIds);
    showMessage(t('labels.barcodesAssigned', { count }));
  }

  return (
    <Notice tone="warning" icon="barcode-off" text={t('labels.missingBarcodes', { count })}>
      <ButtonRow>
        <Button variant="text" label={t('labels.assignBarcodes', { count })} onPress={assignBarcodes} />
      </ButtonRow>
    </Notice>
  );
}
