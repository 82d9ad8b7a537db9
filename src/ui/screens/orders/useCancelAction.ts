import { useTranslation } from 'react-i18next';
import { type Action, useFeedback } from '../../hooks';

/** Returns the "Cancel order" action, which asks before it calls `cancelOrder`. */
export function useCancelAction(cancelOrder: () => Promise<unknown>): Action {
  const { t } = useTranslation();
  const { confirmAction, showMessage } = useFeedback();

  async function requestCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('orders.cancelTitle'),
      message: t('orders.cancelMessage'),
      confirmLabel: t('orders.cancelOrder'),
      cancelLabel: t('orders.keepOrder'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelOrder();
    showMessage(t('orders.cancelledMessage'));
  }

  return {
    label: t('orders.cancelOrder'),
    icon: 'cancel',
    isDestructive: true,
    onPress: requestCancellation,
  };
}
