import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DraftLine, orderLineSchema, removeDraftLine, updateDraftLine } from '../../../../core/orders';
import { Button, FieldRow, FormDialog, NumberField } from '../../../components';
import type { DraftUpdater } from './useDraftForm';

interface DraftLineDialogProps {
  line: DraftLine;
  currency: string;
  updateDraft: DraftUpdater;
  onClose: () => void;
}

export function DraftLineDialog({ line, currency, updateDraft, onClose }: DraftLineDialogProps): ReactNode {
  const { t } = useTranslation();
  const { id, product, ...initialValues } = line;

  function removeLine(): void {
    updateDraft((draft) => removeDraftLine(draft, id));
    onClose();
  }

  return (
    <FormDialog
      title={product.name}
      submitLabel={t('common.done')}
      schema={orderLineSchema}
      initialValues={initialValues}
      onSubmit={(values) => updateDraft((draft) => updateDraftLine(draft, id, values))}
      onClose={onClose}
    >
      <FieldRow>
        <NumberField name="qty" label={t('movements.quantity')} suffix={product.unit} />
        <NumberField name="unitPrice" label={t('orders.unitPrice')} suffix={currency} />
      </FieldRow>
      <FieldRow>
        <NumberField name="discountPct" label={t('orders.discountPct')} />
        <NumberField name="taxPct" label={t('products.taxPct')} />
      </FieldRow>
      <Button
        variant="tonal"
        isDestructive
        icon="trash-can-outline"
        label={t('orders.removeLine')}
        onPress={removeLine}
      />
    </FormDialog>
  );
}
