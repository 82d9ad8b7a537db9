import Big, { type BigSource } from 'big.js';
import {
  type Amount,
  FULL_PERCENT,
  PERCENT_SCALE,
  PRICE_SCALE,
  type Percent,
  type Price,
  QUANTITY_SCALE,
  type Quantity,
  type Quotient,
  apportionTotal,
  assertStorable,
  getCurrencyScale,
  groupBy,
  requireRow,
  roundQuotientSum,
  sumBy,
  sumDecimals,
  toDecimal,
  toScaledInteger,
} from '../lib';

/** A line's figures as stored. */
export interface LineFigures {
  qty: Quantity;
  unitPrice: Price;
  discountPct: Percent;
  taxPct: Percent;
}

/** A line's figures as decimals of any precision. */
export type DecimalLine = Record<keyof LineFigures, Exclude<BigSource, number>>;

/** How an order's prices are stated. An order keeps both values from its creation. */
export interface OrderPricing {
  currency: string;
  isTaxInclusive: boolean;
}

/** What a line's own figures determine. Its amounts include tax where its price does. */
export interface LineAmount {
  taxPct: Percent;
  /** Unrounded, in minor units. */
  exactAmount: Big;
  /** Rounded, as printed. */
  amount: Amount;
}

interface Shares {
  netShare: Amount;
  taxShare: Amount;
}

export type LineTotals = Shares & Pick<LineAmount, 'amount'>;

export interface TaxRateTotals {
  taxPct: Percent;
  netAmount: Amount;
  taxAmount: Amount;
}

export interface OrderSums extends Pick<OrderPricing, 'isTaxInclusive'> {
  subtotal: Amount;
  taxTotal: Amount;
  total: Amount;
  /** What the printed line amounts lack to reach the subtotal, or the total where they include tax. */
  rounding: Amount;
  /** In ascending order of rate. */
  taxRates: TaxRateTotals[];
}

export interface OrderTotals extends OrderSums {
  lines: LineTotals[];
}

/** One line, or all lines at one rate. */
type TaxedAmount = Omit<LineAmount, 'amount'>;

const ZERO = new Big(0);
const ONE = new Big(1);
const ONE_PERCENT = new Big('0.01');

export function toDecimalLine({ qty, unitPrice, discountPct, taxPct }: LineFigures): DecimalLine {
  return {
    qty: toDecimal(qty, QUANTITY_SCALE),
    unitPrice: toDecimal(unitPrice, PRICE_SCALE),
    discountPct: toDecimal(discountPct, PERCENT_SCALE),
    taxPct: toDecimal(taxPct, PERCENT_SCALE),
  };
}

export function calculateStoredTotals({
  lines,
  currency,
  isTaxInclusive,
}: OrderPricing & { lines: readonly LineFigures[] }): OrderTotals {
  return calculateOrderTotals(lines.map(toDecimalLine), currency, isTaxInclusive);
}

/** Returns the sums of `sumLineAmounts`, with those of each rate apportioned to its lines. */
export function calculateOrderTotals(
  decimalLines: readonly DecimalLine[],
  currency: string,
  isTaxInclusive = false,
): OrderTotals {
  const lines = decimalLines.map((line) => ({
    ...calculateLineAmount(line, currency),
    netShare: 0,
    taxShare: 0,
  }));
  const sums = sumLineAmounts(lines, isTaxInclusive);
  const linesByRate = groupBy(lines, (line) => line.taxPct);
  for (const { taxPct, netAmount, taxAmount } of sums.taxRates) {
    const rateLines = requireRow(linesByRate.get(taxPct));
    const shares = apportionShares(netAmount, taxAmount, rateLines, isTaxInclusive);
    rateLines.forEach((line, index) => Object.assign(line, shares[index]));
  }
  return { ...sums, lines: lines.map(({ amount, netShare, taxShare }) => ({ amount, netShare, taxShare })) };
}

export function calculateLineAmount(
  { qty, unitPrice, discountPct, taxPct }: DecimalLine,
  currency: string,
): LineAmount {
  const exactAmount = ONE.minus(ONE_PERCENT.times(discountPct))
    .times(qty)
    .times(unitPrice)
    .times(10 ** getCurrencyScale(currency));
  return {
    taxPct: toScaledInteger(taxPct, PERCENT_SCALE),
    exactAmount,
    amount: toScaledInteger(exactAmount, 0),
  };
}

/**
 * Sums the exact amounts, and the exact tax on or in them, and rounds each of the two sums once, half-up. The third
 * figure is their sum or difference. The rounded sums are apportioned to the tax rates, so all of them add up.
 */
export function sumLineAmounts(lines: readonly LineAmount[], isTaxInclusive: boolean): OrderSums {
  const rates = [...groupBy(lines, (line) => line.taxPct)]
    .map(([taxPct, rateLines]) => ({ taxPct, exactAmount: sumExactAmounts(rateLines) }))
    .sort((a, b) => a.taxPct - b.taxPct);
  const amountSum = toScaledInteger(sumExactAmounts(rates), 0);
  const taxTotal = roundQuotientSum(rates.map((rate) => calculateExactTax(rate, isTaxInclusive)));
  const subtotal = isTaxInclusive ? amountSum - taxTotal : amountSum;
  const shares = apportionShares(subtotal, taxTotal, rates, isTaxInclusive);
  return {
    isTaxInclusive,
    subtotal,
    taxTotal,
    total: assertStorable(subtotal + taxTotal),
    rounding: amountSum - sumBy(lines, (line) => line.amount),
    taxRates: rates.map(({ taxPct }, index) => {
      const { netShare, taxShare } = requireRow(shares[index]);
      return { taxPct, netAmount: netShare, taxAmount: taxShare };
    }),
  };
}

function sumExactAmounts(parts: readonly TaxedAmount[]): Big {
  return sumDecimals(parts.map((part) => part.exactAmount));
}

function calculateExactTax({ exactAmount, taxPct }: TaxedAmount, isTaxInclusive: boolean): Quotient {
  return { dividend: exactAmount.times(taxPct), divisor: FULL_PERCENT + (isTaxInclusive ? taxPct : 0) };
}

/** Apportions the two figures that were rounded, so a part that includes tax keeps its share of the gross. */
function apportionShares(
  netAmount: Amount,
  taxAmount: Amount,
  parts: readonly TaxedAmount[],
  isTaxInclusive: boolean,
): Shares[] {
  const amountShares = apportionTotal(
    isTaxInclusive ? netAmount + taxAmount : netAmount,
    parts.map((part) => part.exactAmount),
  );
  const exactTaxes = parts.map((part, index) => {
    // A gross share of 0 contains no tax; its net share would be negative otherwise.
    if (isTaxInclusive && amountShares[index] === 0) return ZERO;
    const { dividend, divisor } = calculateExactTax(part, isTaxInclusive);
    return dividend.div(divisor);
  });
  return apportionTotal(taxAmount, exactTaxes).map((taxShare, index) => ({
    netShare: (amountShares[index] ?? 0) - (isTaxInclusive ? taxShare : 0),
    taxShare,
  }));
}
