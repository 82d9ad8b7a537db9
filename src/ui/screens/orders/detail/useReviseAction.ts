import { useTranslation } from 'react-i18next';
import type { OrderWithFulfilment } from '../../../../core/fulfilment';
import { canApplyAction } from '../../../../core/orders';
import { reviseOrderAndSettle } from '../../../../core/workflows';
import { type Action, useAppNavigation, useFeedback, useStore } from '../../../hooks';
import { useOrderCancellation } from '../useOrderCancellation';

/** Returns the "Revise" action of a confirmed order. It asks first, because the cancellation is final. */
export function useReviseAction(order: OrderWithFulfilment): Action | false {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const runCancellation = useOrderCancellation(order);
  const number = order.number ?? '';

  async function requestRevision(): Promise<void> {
    const confirmation = {
      title: t('orders.revision.title', { number }),
      message: t('orders.revision.message', { number }),
      confirmLabel: t('orders.revision.action'),
    };
    const orderId = await runCancellation(confirmation, (options) =>
      store.runCommand(reviseOrderAndSettle, order.id, options),
    );
    showMessage(t('orders.revision.createdMessage', { number }));
    navigation.replace('OrderEdit', { orderId });
  }

  return (
    canApplyAction(order, 'revise') && {
      label: t('orders.revision.action'),
      icon: 'file-replace-outline',
      onPress: requestRevision,
    }
  );
}
