import { useTranslation } from 'react-i18next';
import { copyOrderToDraft } from '../../../core/orders';
import { type Action, useAppNavigation, useFeedback, useStore } from '../../hooks';

/** Returns the "Repeat" action, which replaces the current screen with a new draft copied from the order. */
export function useRepeatAction(getOrderId: () => string | Promise<string>): Action {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();

  async function repeatOrder(): Promise<void> {
    const orderId = await store.runCommand(copyOrderToDraft, await getOrderId());
    showMessage(t('orders.repeatedMessage'));
    navigation.replace('OrderEdit', { orderId });
  }

  return { label: t('orders.repeat'), icon: 'repeat', onPress: repeatOrder };
}
