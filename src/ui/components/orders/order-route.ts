import { type OrderSummary, canApplyAction } from '../../../core/orders';

/** A draft opens in the editor, and any other order in its detail screen. */
export function getOrderRouteName(order: Pick<OrderSummary, 'status'>): 'OrderEdit' | 'OrderDetail' {
  return canApplyAction(order, 'edit') ? 'OrderEdit' : 'OrderDetail';
}
