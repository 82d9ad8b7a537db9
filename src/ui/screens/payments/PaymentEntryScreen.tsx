import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toAmountText } from '../../../core/lib';
import { getOrderSummary } from '../../../core/orders';
import {
  type PaymentInput,
  createPaymentSchema,
  getDefaultMethod,
  recordPayment,
} from '../../../core/payments';
import { FormScreen, QueryScreen } from '../../components';
import { useFeedback, useInitialDatabaseQuery, useRecord, useStore, useToday } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { AccountHolderRow, DateAndReferenceFields, MethodField, PaymentAmountField } from './fields';

export function PaymentEntryScreen({ navigation, route }: ScreenProps<'PaymentEntry'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const date = useToday();
  const { showMessage } = useFeedback();
  const { account, type, dueAmount, orderId = null } = route.params;
  const order = useRecord(getOrderSummary, orderId);
  const methodQuery = useInitialDatabaseQuery(getDefaultMethod, account);
  const isDeposit = type === 'payment' && order?.status === 'confirmed';
  const title = t(`payments.record.${isDeposit ? 'deposit' : type}`);
  const amount = dueAmount > 0 ? toAmountText(dueAmount, account.currency) : '';
  const accountText = t(type === 'payment' ? 'payments.onAccountHint' : 'payments.onAccount');

  async function submitPayment(values: PaymentInput): Promise<void> {
    await store.runCommand(recordPayment, account, values);
    showMessage(t(`payments.recorded.${type}`));
  }

  return (
    <QueryScreen title={title} query={methodQuery}>
      {(method) => (
        <FormScreen
          title={title}
          schema={createPaymentSchema(account.currency)}
          initialValues={{ type, orderId, amount, method, date, note: '' }}
          onSubmit={submitPayment}
          onSaved={() => navigation.goBack()}
        >
          <AccountHolderRow account={account} subtitle={orderId ? order?.number : accountText} />
          <PaymentAmountField currency={account.currency} dueAmount={dueAmount} />
          <MethodField />
          <DateAndReferenceFields />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
