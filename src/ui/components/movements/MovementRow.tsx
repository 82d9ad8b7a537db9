import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Movement, canReverseMovement, getSignedQuantity, reverseMovement } from '../../../core/stock';
import {
  type Action,
  compactList,
  useAppNavigation,
  useFeedback,
  useFormatters,
  useShortageConfirmation,
  useStore,
} from '../../hooks';
import { Avatar, ListRow, Text, joinDetails } from '../base';

interface MovementRowProps {
  movement: Movement;
  /** Set in a product's own history, where its name would repeat. */
  isProductHidden?: boolean;
}

export function MovementRow({ movement, isProductHidden }: MovementRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatSignedQuantity } = useFormatters();
  const { showActions, showMessage } = useFeedback();
  const navigation = useAppNavigation();
  const store = useStore();
  const runStockChange = useShortageConfirmation();
  const { productId, orderId } = movement;
  const isInput = movement.type === 'input';
  const quantityText = formatSignedQuantity(getSignedQuantity(movement), movement.unit);

  function describeOrigin(): string {
    if (movement.isReversed) return t('movements.reversed');
    if (movement.reversedMovementId) return t('movements.reversal');
    if (movement.isFromStockCount) return t('stockCount.title');
    return movement.orderNumber ?? t(`movements.source.${movement.source}`);
  }

  async function recordReversal(): Promise<void> {
    await runStockChange((options) => store.runCommand(reverseMovement, movement.id, options));
    showMessage(t('movements.reversedMessage'));
  }

  const actions = compactList<Action>([
    !isProductHidden && {
      label: t('movements.openProduct'),
      icon: 'package-variant-closed',
      onPress: () => navigation.navigate('ProductDetail', { productId }),
    },
    orderId !== null && {
      label: t('movements.openOrder'),
      icon: 'receipt-text-outline',
      onPress: () => navigation.navigate('OrderDetail', { orderId }),
    },
    canReverseMovement(movement) && { label: t('movements.reverse'), icon: 'undo', onPress: recordReversal },
  ]);

  return (
    <ListRow
      title={isProductHidden ? t(`movements.type.${movement.type}`) : movement.productName}
      subtitle={joinDetails(formatDateTime(movement.date), movement.note)}
      leading={
        <Avatar icon={isInput ? 'tray-arrow-down' : 'tray-arrow-up'} tone={isInput ? 'primary' : 'neutral'} />
      }
      trailing={
        <>
          <Text variant="strong" color={isInput ? 'primary' : 'text'}>
            {quantityText}
          </Text>
          <Text variant="caption" color="neutral">
            {describeOrigin()}
          </Text>
        </>
      }
      onPress={
        actions.length > 0
          ? () => showActions({ title: joinDetails(movement.productName, quantityText), actions })
          : undefined
      }
    />
  );
}
