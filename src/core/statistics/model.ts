import Big from 'big.js';
import { type Amount, type DateRange, PERCENT_SCALE, type Percent, type Quantity, sumBy } from '../lib';
import type { OrderFilter, OrderKind } from '../orders';
import type { Party } from '../parties';
import type { Product } from '../products';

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
  /** The same sum over the group's credit notes, where it has any. Its figures are positive. */
  credit?: OrderSum;
}

export interface CurrencySum extends OrderSum {
  currency: string;
}

export type PartyGroup = Pick<Party, 'id' | 'name' | 'company'>;

export interface ProductGroup extends Pick<Product, 'id' | 'name' | 'sku' | 'unit'> {
  qty: Quantity;
}

export const EMPTY_SUM: OrderSum = { orderCount: 0, amount: 0 };

const ALL_DATES: DateRange = { from: '0001-01-01', to: '9999-12-31' };

export function toOrderFilter({ kind, currency, dateRange }: Partial<StatisticsScope>): OrderFilter {
  return { kind, currency, dateRange, statuses: ['completed'] };
}

/** Selects the orders that have a credit note in the date range of `filter`. */
export function toCreditFilter({ dateRange = ALL_DATES, ...filter }: OrderFilter): OrderFilter {
  return { ...filter, creditDateRange: dateRange };
}

export function getAmountAfterCredits({ amount, credit }: OrderSum): Amount {
  return amount - (credit?.amount ?? 0);
}

export function addSums(sums: readonly OrderSum[]): OrderSum {
  const credits = sums.flatMap((sum) => sum.credit ?? []);
  return {
    orderCount: sumBy(sums, (sum) => sum.orderCount),
    amount: sumBy(sums, (sum) => sum.amount),
    ...(credits.length > 0 && { credit: addSums(credits) }),
  };
}

/** Returns `preferredCurrency`, unless `sums` has only other currencies. */
export function chooseCurrency(sums: readonly { currency: string }[], preferredCurrency: string): string {
  const sum = sums.find(({ currency }) => currency === preferredCurrency) ?? sums[0];
  return sum?.currency ?? preferredCurrency;
}

/** Returns `part` as a percentage of the non-zero `whole`, rounded half-up to 0.1%. */
export function calculatePercentage(part: Amount, whole: Amount): Percent {
  const percentage = new Big(part).times(100).div(whole).round(1, Big.roundHalfUp);
  // Adding 0 turns -0 into 0.
  return percentage.times(10 ** PERCENT_SCALE).toNumber() + 0;
}

/** Returns the change from `previous` to `current`, or null where `previous` is 0. */
export function calculateVariation(current: Amount, previous: Amount): Percent | null {
  return previous === 0 ? null : calculatePercentage(current - previous, previous);
}
