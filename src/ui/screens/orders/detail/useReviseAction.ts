import { useTranslation } from 'react-i18next';
import { type Order, canApplyAction, reviseOrder } from '../../../../core/orders';
import { type Action, useAppNavigation, useFeedback, useStore } from '../../../hooks';

/** Returns the "Revise" action of a confirmed order. It asks first, because the cancellation is final. */
export function useReviseAction(order: Order): Action | false {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { confirmAction, showMessage } = useFeedback();
  const number = order.number ?? '';

  async function requestRevision(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('orders.revision.title', { number }),
      message: t('orders.revision.message', { number }),
      confirmLabel: t('orders.revision.action'),
      cancelLabel: t('orders.keepOrder'),
    });
    if (!isConfirmed) return;
    const orderId = await store.runCommand(reviseOrder, order.id);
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
