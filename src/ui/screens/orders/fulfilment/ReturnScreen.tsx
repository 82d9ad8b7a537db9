import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type OrderWithFulfilment,
  type QuantityTexts,
  type ReturnInput,
  calculateReturnTotal,
  getDefaultCreditDate,
  getOrderWithFulfilment,
  returnSchema,
} from '../../../../core/fulfilment';
import { recordReturnAndSettle } from '../../../../core/workflows';
import { DateField, QueryScreen, SwitchField, TextField, ValueRow, useFormField } from '../../../components';
import {
  useFormatters,
  useInitialDatabaseQuery,
  useShortageConfirmation,
  useStore,
  useToday,
} from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { QuantityFormScreen } from './QuantityFormScreen';
import { useCreditNoteMessage } from './useCreditNoteMessage';

export function ReturnScreen({ navigation, route }: ScreenProps<'Return'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const today = useToday();
  const runStockChange = useShortageConfirmation();
  const showCreditNoteMessage = useCreditNoteMessage();
  const orderQuery = useInitialDatabaseQuery(getOrderWithFulfilment, route.params.orderId);

  async function saveReturn(input: ReturnInput): Promise<void> {
    await showCreditNoteMessage(
      await runStockChange((options) => store.runCommand(recordReturnAndSettle, input, options)),
    );
  }

  return (
    <QueryScreen title={t('fulfilment.return.action')} query={orderQuery}>
      {(order) => (
        <QuantityFormScreen
          title={t('fulfilment.return.title', { number: order.number ?? '' })}
          order={order}
          action="return"
          schema={returnSchema}
          initialValues={{
            orderId: order.id,
            quantities: {},
            notes: '',
            date: getDefaultCreditDate(order, today),
            isRestocked: true,
          }}
          header={
            <SwitchField
              name="isRestocked"
              label={t(`fulfilment.return.restock.${order.kind}`)}
              hint={t(`fulfilment.return.restockHint.${order.kind}`)}
            />
          }
          summary={<ReturnTotal order={order} />}
          onSubmit={saveReturn}
          onSaved={() => navigation.goBack()}
        >
          <DateField name="date" label={t('common.date')} />
          <TextField name="notes" label={t('common.notes')} />
        </QuantityFormScreen>
      )}
    </QueryScreen>
  );
}

function ReturnTotal({ order }: { order: OrderWithFulfilment }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const total = calculateReturnTotal(order, useFormField<QuantityTexts>('quantities').value);
  return (
    <ValueRow
      variant="headline"
      label={t('fulfilment.creditNote.total')}
      value={total === null ? '—' : formatAmount(total, order.currency)}
    />
  );
}
