import Big, { type BigSource } from 'big.js';
import { AppError } from './errors';

/** Thousandths of a product's unit. */
export type Quantity = number;
/** Thousandths of a percent. */
export type Percent = number;
/** Ten-thousandths of the currency's major unit. */
export type Price = number;

export const QUANTITY_SCALE = 3;
export const PERCENT_SCALE = 3;
export const PRICE_SCALE = 4;
export const ONE_UNIT: Quantity = 10 ** QUANTITY_SCALE;
export const FULL_PERCENT: Percent = 100 * 10 ** PERCENT_SCALE;

/** Fifteen digits: below 2^53, and the most that a double reproduces exactly once divided for display. */
export const MAX_STORED_INTEGER = 999_999_999_999_999;

const DECIMAL_PATTERN = /^([+-]?(?=[.,]?\d)\d*)(?:[.,](\d*))?$/;

export function assertStorable(value: number): number {
  if (Math.abs(value) > MAX_STORED_INTEGER) throw new AppError('numberTooLarge', {});
  // Adding 0 turns -0 into 0.
  return value + 0;
}

/** Parses `text`, whose only separator is a decimal comma or dot, into `value × 10^scale`. */
export function parseDecimal(text: string, scale: number): number {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) throw new AppError('numberInvalid', { text });
  const { 1: integerText = '', 2: fractionDigits = '' } = match;
  if (fractionDigits.length > scale && /[1-9]/.test(fractionDigits.slice(scale))) {
    if (scale === 0) throw new AppError('integerRequired', {});
    throw new AppError('tooManyDecimals', { maxDecimalCount: scale });
  }
  // The exponent makes the text an integer, which a double holds exactly up to the stored limit.
  return assertStorable(Number(`${integerText}.${fractionDigits}e${scale}`));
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
