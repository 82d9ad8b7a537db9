import { useTranslation } from 'react-i18next';
import type { OrderWithFulfilment } from '../../../core/fulfilment';
import type { CancelOptions } from '../../../core/orders';
import { type Action, useFeedback } from '../../hooks';
import { useOrderCancellation } from './useOrderCancellation';

/** Returns the "Cancel order" action, which asks before it calls `cancelOrder`. A draft needs no `order`. */
export function useCancelAction(
  cancelOrder: (options: CancelOptions) => Promise<unknown>,
  order?: OrderWithFulfilment,
): Action {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const runCancellation = useOrderCancellation(order);
  const label = t('orders.cancelOrder');

  async function requestCancellation(): Promise<void> {
    await runCancellation(
      {
        title: t('orders.cancelTitle'),
        message: t('orders.cancelMessage'),
        confirmLabel: label,
        isDestructive: true,
      },
      cancelOrder,
    );
    showMessage(t('orders.cancelledMessage'));
  }

  return { label, icon: 'cancel', isDestructive: true, onPress: requestCancellation };
}
