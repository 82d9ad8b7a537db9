import Big, { type BigSource } from 'big.js';
import {
  type Amount,
  PERCENT_SCALE,
  PRICE_SCALE,
  type Percent,
  type Price,
  QUANTITY_SCALE,
  type Quantity,
  apportionTotal,
  assertStorable,
  getCurrencyScale,
  groupBy,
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

export interface LineTotals {
  /** The line's own rounded amount, as printed. */
  amount: Amount;
  netShare: Amount;
  taxShare: Amount;
}

export interface TaxRateTotals {
  taxPct: Percent;
  netAmount: Amount;
  taxAmount: Amount;
}

export interface OrderTotals {
  subtotal: Amount;
  taxTotal: Amount;
  total: Amount;
  /** The subtotal less the sum of the printed line amounts. */
  rounding: Amount;
  lines: LineTotals[];
  /** In ascending order of rate. */
  taxRates: TaxRateTotals[];
}

/** A line's totals together with their unrounded values, in minor units. */
interface ExactLine extends LineTotals {
  taxPct: Percent;
  exactNet: Big;
  exactTax: Big;
}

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

/**
 * Sums exact lines and rounds each sum once, half-up, to the minor unit of `currency`. The rounded
 * sums are then apportioned to the tax rates, and within each rate to its lines, so all of them add up.
 */
export function calculateOrderTotals(decimalLines: readonly DecimalLine[], currency: string): OrderTotals {
  const minorUnitsPerMajor = new Big(10).pow(getCurrencyScale(currency));
  const lines = decimalLines.map((line) => calculateExactLine(line, minorUnitsPerMajor));
  const linesByRate = [...groupBy(lines, (line) => line.taxPct)].sort(([a], [b]) => a - b);
  const rateGroups = linesByRate.map(([, rateLines]) => rateLines);
  const subtotal = assignShares(rateGroups, 'exactNet', 'netShare');
  const taxTotal = assignShares(rateGroups, 'exactTax', 'taxShare');
  return {
    subtotal,
    taxTotal,
    total: assertStorable(subtotal + taxTotal),
    rounding: subtotal - sumBy(lines, (line) => line.amount),
    lines: lines.map(({ amount, netShare, taxShare }) => ({ amount, netShare, taxShare })),
    taxRates: linesByRate.map(([taxPct, rateLines]) => ({
      taxPct,
      netAmount: sumBy(rateLines, (line) => line.netShare),
      taxAmount: sumBy(rateLines, (line) => line.taxShare),
    })),
  };
}

function calculateExactLine(
  { qty, unitPrice, discountPct, taxPct }: DecimalLine,
  minorUnitsPerMajor: Big,
): ExactLine {
  const exactNet = minorUnitsPerMajor
    .times(qty)
    .times(unitPrice)
    .times(ONE.minus(ONE_PERCENT.times(discountPct)));
  return {
    taxPct: toScaledInteger(taxPct, PERCENT_SCALE),
    exactNet,
    exactTax: exactNet.times(ONE_PERCENT.times(taxPct)),
    amount: toScaledInteger(exactNet, 0),
    netShare: 0,
    taxShare: 0,
  };
}

/** Returns the rounded sum of `exactKey`, and writes each line's part of it to `shareKey`. */
function assignShares(
  rateGroups: ExactLine[][],
  exactKey: 'exactNet' | 'exactTax',
  shareKey: 'netShare' | 'taxShare',
): Amount {
  const exactGroupSums = rateGroups.map((lines) => sumDecimals(lines.map((line) => line[exactKey])));
  const total = toScaledInteger(sumDecimals(exactGroupSums), 0);
  const groupShares = apportionTotal(total, exactGroupSums);
  rateGroups.forEach((lines, groupIndex) => {
    const lineShares = apportionTotal(
      groupShares[groupIndex] ?? 0,
      lines.map((line) => line[exactKey]),
    );
    lines.forEach((line, lineIndex) => (line[shareKey] = lineShares[lineIndex] ?? 0));
  });
  return total;
}
