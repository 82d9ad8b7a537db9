import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Order, canApplyAction } from '../../../../core/orders';
import { completeOrderAndSettle } from '../../../../core/workflows';
import { Button, ButtonRow } from '../../../components';
import { useFeedback, useOrderPdf, useShortageConfirmation, useStore } from '../../../hooks';
import { NextSaleButton } from './NextSaleButton';
import { SignButton } from './SignButton';

/** The buttons appear where Confirm, Complete or Save was, so they must not take the second tap of a double tap. */
const ENABLE_DELAY_MS = 400;

export function OrderButtons({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { showMessage } = useFeedback();
  const { previewOrder } = useOrderPdf();
  const runStockChange = useShortageConfirmation();
  const isFocused = useIsFocused();
  const [settledState, setSettledState] = useState<{ status: Order['status']; isFocused: boolean }>();
  const isDisabled = settledState?.status !== order.status;

  useEffect(() => {
    const timer = setTimeout(() => setSettledState({ status: order.status, isFocused }), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [order.status, isFocused]);

  async function submitCompletion(): Promise<void> {
    await runStockChange((options) => store.runCommand(completeOrderAndSettle, order.id, options));
    setSettledState(undefined);
    showMessage(t('orders.completedMessage', { number: order.number ?? '' }));
  }

  return (
    <ButtonRow>
      <Button
        variant="tonal"
        grow={1}
        icon="file-document-outline"
        label={t('documents.pdf')}
        isDisabled={isDisabled}
        onPress={() => previewOrder(order.id)}
      />
      {canApplyAction(order, 'sign') && <SignButton orderId={order.id} isDisabled={isDisabled} />}
      {canApplyAction(order, 'complete') && (
        <Button
          grow={1}
          icon="check"
          label={t('orders.complete')}
          isDisabled={isDisabled || !settledState.isFocused}
          onPress={submitCompletion}
        />
      )}
      <NextSaleButton isDisabled={isDisabled} />
    </ButtonRow>
  );
}
