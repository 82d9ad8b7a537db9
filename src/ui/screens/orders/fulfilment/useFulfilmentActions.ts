import { useTranslation } from 'react-i18next';
import { type OrderWithFulfilment, getAvailableQuantity } from '../../../../core/fulfilment';
import { canApplyAction } from '../../../../core/orders';
import { type Action, compactList, useAppNavigation, useFeedback } from '../../../hooks';
import { useCloseShort } from './useCloseShort';

/** Returns those of "Deliver part", "Close short" and "Return goods" that apply to `order`. */
export function useFulfilmentActions(order: OrderWithFulfilment): Action[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmAction } = useFeedback();
  const { formatShortfall, closeShort } = useCloseShort();
  const orderId = order.id;

  async function requestCloseShort(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('fulfilment.closeShort.title'),
      message: t('fulfilment.closeShort.message', { total: formatShortfall(order) }),
      confirmLabel: t('fulfilment.closeShort.action'),
    });
    if (isConfirmed) await closeShort(orderId);
  }

  return compactList<Action>([
    canApplyAction(order, 'complete') && {
      label: t(`fulfilment.delivery.action.${order.kind}`),
      icon: 'truck-outline',
      onPress: () => navigation.navigate('Delivery', { orderId }),
    },
    order.isPartlyDelivered && {
      label: t('fulfilment.closeShort.action'),
      icon: 'flag-checkered',
      onPress: requestCloseShort,
    },
    canApplyAction(order, 'return') &&
      order.lines.some((line) => getAvailableQuantity(line, 'return') > 0) && {
        label: t('fulfilment.return.action'),
        icon: 'undo-variant',
        onPress: () => navigation.navigate('Return', { orderId }),
      },
  ]);
}
