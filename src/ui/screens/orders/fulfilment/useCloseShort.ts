import { type OrderWithFulfilment, calculateShortfallTotal } from '../../../../core/fulfilment';
import { closeOrderShortAndSettle } from '../../../../core/workflows';
import { useFormatters, useStore } from '../../../hooks';
import { useCreditNoteMessage } from './useCreditNoteMessage';

interface CloseShort {
  /** Formats what closing `order` short would credit. */
  formatShortfall: (order: OrderWithFulfilment) => string;
  /** Asks nothing. */
  closeShort: (orderId: string) => Promise<void>;
}

export function useCloseShort(): CloseShort {
  const store = useStore();
  const { formatAmount } = useFormatters();
  const showCreditNoteMessage = useCreditNoteMessage();
  return {
    formatShortfall: (order) => formatAmount(calculateShortfallTotal(order), order.currency),
    closeShort: (orderId) => store.runCommand(closeOrderShortAndSettle, orderId).then(showCreditNoteMessage),
  };
}
