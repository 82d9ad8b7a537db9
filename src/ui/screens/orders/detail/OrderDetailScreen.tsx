import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchKey } from '../../../../core/lib';
import { calculateStoredTotals, canApplyAction } from '../../../../core/orders';
import { type OrderOverview, cancelOrderAndSettle, getOrderOverview } from '../../../../core/workflows';
import { Button, ButtonRow, Card, QueryScreen, Screen, Text } from '../../../components';
import { OrderStatusBadge } from '../../../components/orders/OrderStatusBadge';
import { OrderPaymentCard } from '../../../components/payments/OrderPaymentCard';
import { useAppNavigation, useDatabaseQuery, useStore } from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { CreditNoteSection } from '../fulfilment/CreditNoteSection';
import { DeliverySection } from '../fulfilment/DeliverySection';
import { useFulfilmentActions } from '../fulfilment/useFulfilmentActions';
import { OrderHeaderCard } from '../OrderHeaderCard';
import { OrderLineList } from '../OrderLineList';
import { OrderTotalsView } from '../OrderTotalsView';
import { useCancelAction } from '../useCancelAction';
import { useRepeatAction } from '../useRepeatAction';
import { OrderButtons } from './OrderButtons';
import { OrderDocumentCard } from './OrderDocumentCard';
import { OrderLineRow } from './OrderLineRow';
import { useReviseAction } from './useReviseAction';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useDatabaseQuery(getOrderOverview, route.params.orderId);
  return (
    <QueryScreen title={t('orders.order')} query={overviewQuery}>
      {(overview) => <OrderDetail {...overview} />}
    </QueryScreen>
  );
}

function OrderDetail({
  order,
  party,
  issuedName,
  revisionLinks,
  signature,
  payments,
}: OrderOverview): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { partyId, lines, currency } = order;
  const totals = calculateStoredTotals(order);
  const fulfilmentActions = useFulfilmentActions(order);
  const repeatAction = useRepeatAction(() => order.id);
  const reviseAction = useReviseAction(order);
  const cancelAction = useCancelAction(
    (options) => store.runCommand(cancelOrderAndSettle, order.id, options),
    order,
  );

  return (
    <Screen
      title={order.number ?? t(`orders.kind.${order.kind}`)}
      badge={<OrderStatusBadge {...order} />}
      menuActions={[
        ...fulfilmentActions,
        repeatAction,
        reviseAction,
        canApplyAction(order, 'cancel') && cancelAction,
      ]}
      footer={
        <>
          <OrderTotalsView totals={totals} currency={currency} />
          <OrderButtons order={order} />
        </>
      }
    >
      <OrderLineList
        lines={lines}
        getSearchKey={(line) => createSearchKey(line.productName, line.productSku)}
        header={
          <>
            <OrderHeaderCard
              order={order}
              party={party}
              issuedName={issuedName}
              revisionLinks={revisionLinks}
              onPressParty={partyId ? () => navigation.navigate('PartyDetail', { partyId }) : undefined}
            />
            {payments && <OrderPaymentCard order={order} payments={payments} />}
            {order.isPartlyDelivered && (
              <ButtonRow>
                {fulfilmentActions.map((action) => (
                  <Button key={action.label} {...action} variant="tonal" grow={1} />
                ))}
              </ButtonRow>
            )}
          </>
        }
        renderRow={(line) => (
          <OrderLineRow order={order} line={line} amount={totals.lines[line.lineIndex]?.amount ?? 0} />
        )}
        footer={
          <>
            {order.notes !== null && (
              <Card gap="xxs">
                <Text variant="caption" color="neutral">
                  {t('common.notes')}
                </Text>
                <Text selectable>{order.notes}</Text>
              </Card>
            )}
            <DeliverySection order={order} />
            <CreditNoteSection order={order} />
            <OrderDocumentCard order={order} signature={signature} />
          </>
        }
      />
    </Screen>
  );
}
