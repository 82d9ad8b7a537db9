import {
  type Amount,
  PRICE_SCALE,
  type Price,
  QUANTITY_SCALE,
  type Quantity,
  assertStorable,
  getCurrencyScale,
  prorateInteger,
} from '../lib';

/** A unit cost as an exact fraction: `qty` costs `amount`. */
export interface CostRate {
  amount: Amount;
  qty: Quantity;
}

/** A cost that is independent of the average: that of a purchase line, or of what a movement takes back. */
export interface CostSource {
  rate: CostRate;
  /** The quantity that earlier movements have costed at `rate`. */
  costedQty: Quantity;
  /** Only on a purchase line does a rate of 0 mean free goods rather than an unknown cost. */
  isPurchase?: boolean;
}

export interface StockBalance {
  qty: Quantity;
  value: Amount;
  /** Null while no cost is known. */
  averageRate: CostRate | null;
}

export interface MovementCosting {
  rate: CostRate;
  cost: Amount;
  /** The balance after the movement. */
  balance: StockBalance;
}

/** Returns the quantity whose cost as an `Amount` is the same integer as its unit `Price`. */
function getPriceQuantity(currency: string): Quantity {
  return 10 ** (PRICE_SCALE + QUANTITY_SCALE - getCurrencyScale(currency));
}

export function toCostRate(price: Price, currency: string): CostRate {
  return { amount: price, qty: getPriceQuantity(currency) };
}

export function toUnitCost(rate: CostRate, currency: string): Price {
  return calculateCost(rate, getPriceQuantity(currency));
}

function calculateCost(rate: CostRate, qty: Quantity): Amount {
  return prorateInteger(rate.amount, qty, rate.qty);
}

export function createBalance(qty: Quantity, averageRate: CostRate): StockBalance {
  return { qty, value: calculateCost(averageRate, qty), averageRate };
}

/** Values `qty` at `purchaseRate`, which becomes the average only where there are stock and a price. */
export function createOpeningBalance(qty: Quantity, purchaseRate: CostRate): StockBalance {
  return {
    ...createBalance(qty, purchaseRate),
    averageRate: qty > 0 && purchaseRate.amount > 0 ? purchaseRate : null,
  };
}

/**
 * Applies the moving average rule to a movement that changes the stock by `difference`. Without a
 * `source`, an input costs `purchaseRate` and an output the average, or `purchaseRate` where there is none.
 * Each cost is the difference of two rounded totals, so rounding errors never accumulate.
 */
export function calculateMovementCosting(
  balance: StockBalance,
  difference: Quantity,
  purchaseRate: CostRate,
  source?: CostSource,
): MovementCosting {
  const qty = assertStorable(balance.qty + difference);
  if (difference < 0 && !source && balance.averageRate) {
    const nextBalance = createBalance(qty, balance.averageRate);
    return {
      rate: balance.averageRate,
      cost: assertStorable(balance.value - nextBalance.value),
      balance: nextBalance,
    };
  }

  const { rate, costedQty } = source ?? { rate: purchaseRate, costedQty: 0 };
  const cost = calculateCost(rate, costedQty + Math.abs(difference)) - calculateCost(rate, costedQty);
  const value = assertStorable(balance.value + Math.sign(difference) * cost);

  function getNextBalance(): StockBalance {
    const { averageRate } = balance;
    if (difference < 0 && !source) return { qty, value, averageRate: null };
    // A movement of unknown cost leaves the average as it is.
    if (rate.amount === 0 && !source?.isPurchase)
      return averageRate ? createBalance(qty, averageRate) : createOpeningBalance(qty, purchaseRate);
    if (difference > 0) {
      const isReset = balance.qty < 0 || (balance.qty > 0 && !averageRate);
      return createBalance(qty, isReset ? rate : { amount: value, qty });
    }
    // An input is taken back. The average that it set goes with the last unit, and never becomes negative.
    if (qty <= 0) return createOpeningBalance(qty, purchaseRate);
    return createBalance(qty, value < 0 ? (averageRate ?? purchaseRate) : { amount: value, qty });
  }
  return { rate, cost, balance: getNextBalance() };
}
