import Big from 'big.js';
import { type Amount, type DateRange, PERCENT_SCALE, type Percent } from '../lib';
import type { OrderFilter, OrderKind } from '../orders';

/** Selects the completed orders that a statistic covers. */
export interface StatisticsScope {
  kind: OrderKind;
  currency: string;
  dateRange?: DateRange;
  /** Amounts include tax unless this is set. */
  isNet?: boolean;
}

export interface OrderSum {
  orderCount: number;
  amount: Amount;
}

export const EMPTY_SUM: OrderSum = { orderCount: 0, amount: 0 };

export function toOrderFilter({ kind, currency, dateRange }: Partial<StatisticsScope>): OrderFilter {
  return { kind, currency, dateRange, statuses: ['completed'] };
}

/** Returns `preferredCurrency`, unless `sums` has only other currencies. */
export function chooseCurrency(sums: readonly { currency: string }[], preferredCurrency: string): string {
  const sum = sums.find(({ currency }) => currency === preferredCurrency) ?? sums[0];
  return sum?.currency ?? preferredCurrency;
}

/** Returns the change from `previous` to `current`, rounded half-up to 0.1%, or null where `previous` is 0. */
export function calculateVariation(current: Amount, previous: Amount): Percent | null {
  if (previous === 0) return null;
  const percentage = new Big(current).minus(previous).times(100).div(previous).round(1, Big.roundHalfUp);
  return percentage.times(10 ** PERCENT_SCALE).toNumber();
}
