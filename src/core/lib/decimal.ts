import Big, { type BigSource } from 'big.js';
import { AppError } from './errors';

/** Thousandths of a product's unit. */
export type Quantity = number;
/** Thousandths of a percent. */
export type Percent = number;
/** Ten-thousandths of the currency's major unit. */
export type Price = number;

/** An exact value whose decimals may not terminate. */
export interface Quotient {
  dividend: Big;
  divisor: number;
}

export const QUANTITY_SCALE = 3;
export const PERCENT_SCALE = 3;
export const PRICE_SCALE = 4;
export const FULL_PERCENT: Percent = 100 * 10 ** PERCENT_SCALE;

/** Fifteen digits: below 2^53, and the most that a double reproduces exactly once divided for display. */
export const MAX_STORED_INTEGER = 999_999_999_999_999;

const DECIMAL_PATTERN = /^([+-]?)(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

export function assertStorable(value: number): number {
  if (Math.abs(value) > MAX_STORED_INTEGER) throw new AppError('numberTooLarge', {});
  // Adding 0 turns -0 into 0.
  return value + 0;
}

/** Parses `text`, whose only separator is a decimal comma or dot, into `value × 10^scale`. */
export function parseDecimal(text: string, scale: number): number {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) throw new AppError('numberInvalid', { text });
  const [, sign = '', integerDigits = '', fractionDigits = ''] = match;
  if (/[1-9]/.test(fractionDigits.slice(scale))) {
    if (scale === 0) throw new AppError('integerRequired', {});
    throw new AppError('tooManyDecimals', { maxDecimalCount: scale });
  }
  return assertStorable(
    Number(`${sign}0${integerDigits}${fractionDigits.slice(0, scale).padEnd(scale, '0')}`),
  );
}

export function toDecimal(scaledInteger: number, scale: number): Big {
  return new Big(`${scaledInteger}e-${scale}`);
}

/** The inverse of `parseDecimal`: a dot as the separator and no trailing zeros. */
export function toDecimalText(scaledInteger: number | null, scale: number): string {
  return scaledInteger === null ? '' : toDecimal(scaledInteger, scale).toFixed();
}

/** Rounds `value × 10^scale` half-up. */
export function toScaledInteger(value: BigSource, scale: number): number {
  return assertStorable(new Big(value).times(`1e${scale}`).round(0, Big.roundHalfUp).toNumber());
}

export function sumDecimals(values: readonly Big[]): Big {
  return values.reduce((sum, value) => sum.plus(value), new Big(0));
}

/** Rounds the sum of non-negative `quotients` half-up. It divides last, so that 1/3 + 1/6 is a tie. */
export function roundQuotientSum(quotients: readonly Quotient[]): number {
  let numerator = new Big(0);
  let denominator = new Big(1);
  for (const { dividend, divisor } of quotients) {
    numerator = numerator.times(divisor).plus(dividend.times(denominator));
    denominator = denominator.times(divisor);
  }
  const remainder = numerator.mod(denominator);
  const floor = numerator.minus(remainder).div(denominator).toNumber();
  return assertStorable(remainder.times(2).gte(denominator) ? floor + 1 : floor);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/**
 * Rounds non-negative `exactShares` to integers that sum to `total`, by largest remainder.
 * `total` must lie between the sum of their floors and the sum of their ceilings.
 */
export function apportionTotal(total: number, exactShares: readonly Big[]): number[] {
  const shares = exactShares.map((exactShare, index) => {
    const floor = exactShare.round(0, Big.roundDown);
    return { index, value: floor.toNumber(), remainder: exactShare.minus(floor) };
  });
  const leftover = total - sumBy(shares, (share) => share.value);
  const ranking = [...shares].sort((a, b) => b.remainder.cmp(a.remainder) || a.index - b.index);
  for (const share of ranking.slice(0, leftover)) share.value += 1;
  return shares.map((share) => share.value);
}
