import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Amount } from '../../../core/lib';
import { getParty } from '../../../core/parties';
import {
  type AccountKey,
  PAYMENT_METHODS,
  type PaymentInput,
  type PaymentMethod,
  createPaymentSchema,
} from '../../../core/payments';
import {
  Avatar,
  DateField,
  ListRow,
  MoneyField,
  OptionField,
  RowGroup,
  TextField,
  useFormField,
} from '../../components';
import { useFormatters, useRecord } from '../../hooks';

export function AccountHolderRow({
  account,
  subtitle,
}: {
  account: AccountKey;
  subtitle?: string | null;
}): ReactNode {
  const name = useRecord(getParty, account.partyId)?.name ?? '';
  return (
    <RowGroup>
      <ListRow title={name} subtitle={subtitle} leading={<Avatar name={name} />} />
    </RowGroup>
  );
}

/** Says what a payment other than `dueAmount` leads to, which also exposes a mistyped amount. */
export function PaymentAmountField({
  currency,
  dueAmount,
}: {
  currency: string;
  dueAmount: Amount;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { data: payment } = createPaymentSchema(currency).safeParse(useFormikContext<PaymentInput>().values);
  const difference = payment?.type === 'payment' ? payment.amount - dueAmount : 0;
  const hint = t(difference > 0 ? 'payments.excessHint' : 'payments.remainderHint', {
    amount: formatAmount(Math.abs(difference), currency),
  });
  return (
    <MoneyField
      name="amount"
      label={t('payments.amount')}
      currency={currency}
      hint={difference === 0 ? undefined : hint}
      autoFocus={dueAmount === 0}
    />
  );
}

export function MethodField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<PaymentMethod>('method');
  const options = PAYMENT_METHODS.map((method) => ({ value: method, label: t(`payments.method.${method}`) }));
  return (
    <OptionField
      name="method"
      label={t('payments.methodLabel')}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}

export function DateAndReferenceFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DateField name="date" label={t('common.date')} />
      <TextField name="note" label={t('payments.reference')} hint={t('payments.referenceHint')} />
    </>
  );
}
