import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Draft,
  type DraftLine,
  orderLineSchema,
  removeDraftLine,
  updateDraftLine,
} from '../../../../core/orders';
import { Button, FieldRow, FormDialog, MoneyField, NumberField, useFormField } from '../../../components';
import { DraftLinePackField } from './DraftLinePackField';
import type { DraftUpdater } from './useDraftForm';

interface DraftLineDialogProps {
  line: DraftLine;
  draft: Draft;
  updateDraft: DraftUpdater;
  onClose: () => void;
}

export function DraftLineDialog({ line, draft, updateDraft, onClose }: DraftLineDialogProps): ReactNode {
  const { t } = useTranslation();
  const { id, product, ...initialValues } = line;

  function removeLine(): void {
    updateDraft((current) => removeDraftLine(current, id));
    onClose();
  }

  return (
    <FormDialog
      title={product.name}
      submitLabel={t('common.done')}
      schema={orderLineSchema}
      initialValues={initialValues}
      onSubmit={(values) => updateDraft((current) => updateDraftLine(current, id, values))}
      onClose={onClose}
    >
      <DraftLinePackField draft={draft} line={line} />
      <FieldRow>
        <QuantityField unit={product.unit} />
        <MoneyField
          name="unitPrice"
          label={t(draft.isTaxInclusive ? 'pricing.taxInclusive.unitPrice' : 'orders.unitPrice')}
          currency={draft.currency}
        />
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

function QuantityField({ unit }: { unit: string }): ReactNode {
  const { t } = useTranslation();
  const pack = useFormField<DraftLine['pack']>('pack').value;
  return <NumberField name="qty" label={t('movements.quantity')} suffix={pack?.name ?? unit} />;
}
