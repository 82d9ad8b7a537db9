import { useTranslation } from 'react-i18next';
import type { OrderWithFulfilment } from '../../../core/fulfilment';
import { AppError } from '../../../core/lib';
import type { CancelOptions } from '../../../core/orders';
import { type Confirmation, useFeedback, useShortageConfirmation } from '../../hooks';
import { useCloseShort } from './fulfilment/useCloseShort';

type RunCancellation = <Result>(
  confirmation: Confirmation,
  cancelOrder: (options: CancelOptions) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that asks, and then either runs `cancelOrder` or throws `cancelled`. For a partly delivered
 * `order`, the question names the reversal of its deliveries and offers to close it short instead.
 */
export function useOrderCancellation(order?: OrderWithFulfilment): RunCancellation {
  const { t } = useTranslation();
  const { askQuestion, confirmAction } = useFeedback();
  const { formatShortfall, closeShort } = useCloseShort();
  const runStockChange = useShortageConfirmation();
  const cancelLabel = t('orders.keepOrder');

  return async (confirmation, cancelOrder) => {
    if (order?.isPartlyDelivered) {
      const action = confirmation.confirmLabel;
      const answer = await askQuestion({
        title: t(`fulfilment.reversal.title.${order.kind}`),
        message: t(`fulfilment.reversal.message.${order.kind}`, { action, total: formatShortfall(order) }),
        choices: [
          { label: t('fulfilment.closeShort.action'), value: 'closeShort' },
          { label: action, value: 'reverse', isDestructive: true },
        ],
        cancelLabel,
      });
      if (answer === 'reverse')
        return runStockChange((options) => cancelOrder({ ...options, allowDeliveryReversal: true }));
      if (answer === 'closeShort') await closeShort(order.id);
    } else if (await confirmAction({ ...confirmation, cancelLabel })) return cancelOrder({});
    throw new AppError('cancelled', {});
  };
}
