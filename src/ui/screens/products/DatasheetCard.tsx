import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingAttachment } from '../../../core/attachments';
import { type Product, saveProduct, toProductInput } from '../../../core/products';
import { RowGroup } from '../../components';
import { useFeedback, useStore } from '../../hooks';
import { DatasheetRow } from './DatasheetRow';

/** On the product's detail, a change takes effect at once. */
export function DatasheetCard({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { confirmAction, showMessage } = useFeedback();

  function confirmRemoval(): Promise<boolean> {
    return confirmAction({
      title: t('devices.datasheet.removeTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('devices.datasheet.removeAction'),
      isDestructive: true,
    });
  }

  async function saveDatasheet(datasheet: PendingAttachment | null): Promise<void> {
    if (!datasheet && !(await confirmRemoval())) return;
    await store.runCommand(saveProduct, { ...toProductInput(product), datasheet });
    showMessage(t(datasheet ? 'devices.datasheet.attached' : 'devices.datasheet.removed'));
  }

  return (
    <RowGroup>
      <DatasheetRow datasheet={product.datasheetId} onChange={saveDatasheet} />
    </RowGroup>
  );
}
