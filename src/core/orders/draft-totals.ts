import { type AppError, isAppError, parseInput } from '../lib';
import { type OrderLineInput, orderLineSchema } from './model';
import { type OrderTotals, calculateOrderTotals, toDecimalLine } from './totals';

export type DraftTotals =
  { totals: OrderTotals; error?: undefined } | { totals?: undefined; error: AppError };

/** Returns the totals of lines that are being typed, or the first reason why they have none. */
export function calculateDraftTotals(lines: readonly OrderLineInput[], currency: string): DraftTotals {
  try {
    return {
      totals: calculateOrderTotals(
        lines.map((line) => toDecimalLine(parseInput(orderLineSchema, line))),
        currency,
      ),
    };
  } catch (error) {
    if (!isAppError(error)) throw error;
    return { error };
  }
}
