import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Order, canApplyAction } from '../../../../core/orders';
import { completeOrderAndSettle } from '../../../../core/workflows';
import { Button } from '../../../components';
import { useFeedback, useOrderPdf, useShortageConfirmation, useStore } from '../../../hooks';
import { OrderButtonRow } from '../OrderButtonRow';
import { NextSaleButton } from './NextSaleButton';
import { SignButton } from './SignButton';

export function OrderButtons({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showMessage } = useFeedback();
  const { previewOrder } = useOrderPdf();
  const runStockChange = useShortageConfirmation();
  // Covers the interval between the command and the refetch of `order`.
  const [hasCompleted, setHasCompleted] = useState(false);

  async function submitCompletion(): Promise<void> {
    await runStockChange((options) => store.runCommand(completeOrderAndSettle, order.id, options));
    setHasCompleted(true);
    showMessage(t('orders.completedMessage', { number: order.number ?? '' }));
  }

  return (
    <OrderButtonRow status={order.status}>
      <Button
        variant="tonal"
        grow={1}
        icon="file-document-outline"
        label={t('documents.pdf')}
        onPress={() => previewOrder(order.id)}
      />
      {canApplyAction(order, 'sign') && <SignButton orderId={order.id} />}
      {canApplyAction(order, 'complete') && (
        <Button
          grow={1}
          icon="check"
          label={t('orders.complete')}
          isDisabled={hasCompleted}
          onPress={submitCompletion}
        />
      )}
      <NextSaleButton />
    </OrderButtonRow>
  );
}
