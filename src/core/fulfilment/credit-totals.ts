import { type Amount, type Quantity, prorateInteger, sumBy } from '../lib';
import {
  type LineQuantity,
  type Order,
  type OrderLine,
  type Shares,
  getOpenQuantity,
  listLineQuantities,
} from '../orders';
import type { CreditNote, FulfilmentLine, OrderWithFulfilment, QuantityTexts } from './model';
import { readLineQuantity } from './quantities';

export type CreditLine = LineQuantity & Shares;

export interface CreditTotals extends Pick<CreditNote, 'subtotal' | 'taxTotal' | 'total'> {
  lines: CreditLine[];
}

/**
 * Credits each quantity with the growth of its line's cumulative credit. Rounding errors therefore
 * never accumulate, and the credits of a whole line sum to its shares of the order's totals.
 */
export function calculateCreditTotals(
  { isTaxInclusive }: Pick<Order, 'isTaxInclusive'>,
  quantities: readonly LineQuantity<FulfilmentLine>[],
): CreditTotals {
  const lines = quantities.map(({ line, qty }): CreditLine => {
    const previous = calculateCumulativeShares(line, line.creditedQty, isTaxInclusive);
    const next = calculateCumulativeShares(line, line.creditedQty + qty, isTaxInclusive);
    return {
      line,
      qty,
      netShare: next.netShare - previous.netShare,
      taxShare: next.taxShare - previous.taxShare,
    };
  });
  const subtotal = sumBy(lines, (line) => line.netShare);
  const taxTotal = sumBy(lines, (line) => line.taxShare);
  return { lines, subtotal, taxTotal, total: subtotal + taxTotal };
}

/** Returns the credit of a return that is being typed, or null while a quantity is invalid. */
export function calculateReturnTotal(order: OrderWithFulfilment, texts: QuantityTexts): Amount | null {
  const quantities = order.lines
    .filter((line) => texts[line.id])
    .map((line) => ({ line, ...readLineQuantity(line, 'return', texts[line.id]) }));
  return quantities.some(({ error }) => error) ? null : calculateCreditTotals(order, quantities).total;
}

/** Returns what closing `order` short would credit. */
export function calculateShortfallTotal(order: OrderWithFulfilment): Amount {
  return calculateCreditTotals(order, listLineQuantities(order.lines, getOpenQuantity)).total;
}

function calculateCumulativeShares(
  { baseQty, netShare, taxShare }: OrderLine,
  qty: Quantity,
  isTaxInclusive: boolean,
): Shares {
  if (!isTaxInclusive)
    return {
      netShare: prorateInteger(netShare, qty, baseQty),
      taxShare: prorateInteger(taxShare, qty, baseQty),
    };
  // The tax follows the rounded gross amount rather than `qty`, so that the net amount never decreases.
  const grossAmount = prorateInteger(netShare + taxShare, qty, baseQty);
  const taxAmount = prorateInteger(taxShare, grossAmount, netShare + taxShare);
  return { netShare: grossAmount - taxAmount, taxShare: taxAmount };
}
