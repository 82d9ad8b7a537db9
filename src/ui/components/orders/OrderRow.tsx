import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addToDate } from '../../../core/lib';
import type { OrderSummary } from '../../../core/orders';
import { useAppNavigation, useFormatters, useToday } from '../../hooks';
import { ListRow, Row, Text, joinDetails } from '../base';
import { PaymentStatusBadge } from '../payments/PaymentStatusBadge';
import { getOrderRouteName } from './order-route';
import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const relativeDates = {
    [today]: t('common.period.today'),
    [addToDate(today, -1, 'day')]: t('common.period.yesterday'),
  };
  return (
    <ListRow
      title={order.partyName ?? t(`orders.noParty.${order.kind}`)}
      subtitle={joinDetails(
        order.number ?? t(`orders.kind.${order.kind}`),
        relativeDates[order.date] ?? formatDate(order.date),
      )}
      trailing={
        <>
          <Text variant="strong">{formatAmount(order.total, order.currency)}</Text>
          <Row gap="xs" style={styles.badges}>
            <OrderStatusBadge {...order} />
            <PaymentStatusBadge order={order} />
          </Row>
        </>
      }
      onPress={() => navigation.navigate(getOrderRouteName(order), { orderId: order.id })}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});
