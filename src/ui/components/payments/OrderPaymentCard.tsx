import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderSummary } from '../../../core/orders';
import type { OrderPayments } from '../../../core/payments';
import { useAppNavigation, useFormatters } from '../../hooks';
import { Button, ListRow, RowGroup, Text } from '../base';
import { EntryRow } from './EntryRow';
import { PaymentStatusBadge } from './PaymentStatusBadge';

/** Shows what is paid and owed on an order. */
export function OrderPaymentCard({
  order,
  payments,
}: {
  order: OrderSummary;
  payments: OrderPayments;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { id: orderId, currency, dueDate } = order;
  const { account, settledBy, entries, payableAmount, paidOnAccountAmount, refundableAmount } = payments;
  const isCompleted = order.status === 'completed';
  const hasDeposit = order.status === 'confirmed' && entries.length > 0;

  return (
    <RowGroup>
      {(isCompleted || hasDeposit) && (
        <ListRow
          title={
            payableAmount > 0
              ? t('payments.leftToPay', { amount: formatAmount(payableAmount, currency) })
              : t('payments.nothingToPay')
          }
          subtitle={
            settledBy
              ? t(`payments.settledBy.${settledBy}`)
              : dueDate && t('payments.dueOn', { date: formatDate(dueDate) })
          }
          trailing={<PaymentStatusBadge order={order} />}
        />
      )}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} currency={currency} isOrderHidden />
      ))}
      {paidOnAccountAmount > 0 && (
        <ListRow
          title={t('payments.paidOnAccount')}
          trailing={
            <Text variant="strong" color="primary">
              {formatAmount(-paidOnAccountAmount, currency)}
            </Text>
          }
          onPress={() => navigation.navigate('Account', { account })}
        />
      )}
      {payableAmount > 0 && (
        <Button
          variant="text"
          icon="cash-plus"
          label={t(isCompleted ? 'payments.record.payment' : 'payments.record.deposit')}
          onPress={() =>
            navigation.navigate('PaymentEntry', {
              account,
              orderId,
              type: 'payment',
              dueAmount: payableAmount,
            })
          }
        />
      )}
      {refundableAmount > 0 && (
        <Button
          variant="text"
          icon="cash-refund"
          label={t('payments.record.refund')}
          onPress={() =>
            navigation.navigate('PaymentEntry', {
              account,
              orderId,
              type: 'refund',
              dueAmount: refundableAmount,
            })
          }
        />
      )}
    </RowGroup>
  );
}
