import { data as currencyRecords } from 'currency-codes';
import { toDecimal } from './decimal';
import { AppError } from './errors';

/** Money in the currency's ISO 4217 minor unit. */
export type Amount = number;

export interface Currency {
  code: string;
  name: string;
  scale: number;
}

export const CURRENCIES: ReadonlyMap<string, Currency> = new Map(
  currencyRecords.map(({ code, currency, digits }) => [code, { code, name: currency, scale: digits }]),
);

/** Returns the number of decimals in the minor unit of `currencyCode`. */
export function getCurrencyScale(currencyCode: string): number {
  const currency = CURRENCIES.get(currencyCode);
  if (!currency) throw new AppError('currencyUnknown', { text: currencyCode });
  return currency.scale;
}

/** Formats `amount` with a dot and every decimal of the currency, as in `21.60`. */
export function toAmountText(amount: Amount, currencyCode: string): string {
  const scale = getCurrencyScale(currencyCode);
  return toDecimal(amount, scale).toFixed(scale);
}
