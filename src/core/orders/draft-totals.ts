import { type AppError, isAppError, parseInput } from '../lib';
import { type OrderLineInput, orderLineSchema } from './model';
import {
  type LineAmount,
  type OrderPricing,
  type OrderSums,
  calculateLineAmount,
  sumLineAmounts,
  toDecimalLine,
} from './totals';

export type DraftTotals = { totals: OrderSums; error?: undefined } | { totals?: undefined; error: AppError };

/**
 * Returns a function that totals lines while they are typed, or gives the first reason why they have no total.
 * It parses and multiplies each line object once, so an edit must replace the line rather than mutate it.
 */
export function createDraftCalculator({
  currency,
  isTaxInclusive,
}: OrderPricing): (lines: readonly OrderLineInput[]) => DraftTotals {
  const amountsByLine = new WeakMap<OrderLineInput, LineAmount>();

  function getLineAmount(line: OrderLineInput): LineAmount {
    let lineAmount = amountsByLine.get(line);
    if (!lineAmount) {
      lineAmount = calculateLineAmount(toDecimalLine(parseInput(orderLineSchema, line)), currency);
      amountsByLine.set(line, lineAmount);
    }
    return lineAmount;
  }

  return (lines) => {
    try {
      return { totals: sumLineAmounts(lines.map(getLineAmount), isTaxInclusive) };
    } catch (error) {
      if (!isAppError(error)) throw error;
      return { error };
    }
  };
}
