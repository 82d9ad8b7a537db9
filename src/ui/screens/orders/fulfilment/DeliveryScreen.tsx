import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DeliveryInput, deliverySchema, getOrderWithFulfilment } from '../../../../core/fulfilment';
import { recordDeliveryAndSettle } from '../../../../core/workflows';
import { QueryScreen, TextField } from '../../../components';
import { useFeedback, useInitialDatabaseQuery, useShortageConfirmation, useStore } from '../../../hooks';
import type { ScreenProps } from '../../../routes';
import { QuantityFormScreen } from './QuantityFormScreen';

export function DeliveryScreen({ navigation, route }: ScreenProps<'Delivery'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showMessage } = useFeedback();
  const runStockChange = useShortageConfirmation();
  const orderQuery = useInitialDatabaseQuery(getOrderWithFulfilment, route.params.orderId);
  const number = orderQuery.data?.number ?? '';

  async function saveDelivery(input: DeliveryInput): Promise<void> {
    const { isOrderCompleted } = await runStockChange((options) =>
      store.runCommand(recordDeliveryAndSettle, input, options),
    );
    showMessage(isOrderCompleted ? t('orders.completedMessage', { number }) : t('fulfilment.delivery.saved'));
  }

  return (
    <QueryScreen title={t('orders.order')} query={orderQuery}>
      {(order) => (
        <QuantityFormScreen
          title={t(`fulfilment.delivery.title.${order.kind}`, { number })}
          order={order}
          action="delivery"
          schema={deliverySchema}
          initialValues={{ orderId: order.id, quantities: {}, notes: '' }}
          onSubmit={saveDelivery}
          onSaved={() => navigation.goBack()}
        >
          <TextField name="notes" label={t('common.notes')} />
        </QuantityFormScreen>
      )}
    </QueryScreen>
  );
}
