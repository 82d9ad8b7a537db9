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

interface OrderRowProps {
  order: OrderSummary;
  /** Set in a list of the orders of one party. */
  isPartyHidden?: boolean;
}

export function OrderRow({ order, isPartyHidden }: OrderRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const today = useToday();
  const yesterday = addToDate(today, -1, 'day');
  const dayName = ({ [today]: 'today', [yesterday]: 'yesterday' } as const)[order.date];
  const numberText = order.number ?? t(`orders.kind.${order.kind}`);
  const dateText = dayName ? t(`common.period.${dayName}`) : formatDate(order.date);

  return (
    <ListRow
      title={isPartyHidden ? numberText : (order.partyName ?? t(`orders.noParty.${order.kind}`))}
      subtitle={joinDetails(!isPartyHidden && numberText, dateText)}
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
