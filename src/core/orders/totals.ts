import {
  type Amount,
  FULL_PERCENT,
  PERCENT_SCALE,
  PRICE_SCALE,
  type Percent,
  type Price,
  QUANTITY_SCALE,
  type Quantity,
  assertStorable,
  getCurrencyScale,
  groupBy,
  requireRow,
  roundQuotient,
  sumBy,
} from '../lib';
import {
  type Fraction,
  ZERO_FRACTION,
  addFractions,
  apportionTotal,
  roundFraction,
  toFraction,
} from './fractions';

/** A line's figures as stored. */
export interface LineFigures {
  qty: Quantity;
  unitPrice: Price;
  discountPct: Percent;
  taxPct: Percent;
}

/** A line's figures as decimals of any precision. */
export type DecimalLine = Record<keyof LineFigures, Fraction | string>;

/** How an order's prices are stated. An order keeps both values from its creation. */
export interface OrderPricing {
  currency: string;
  isTaxInclusive: boolean;
}

/** What a line's own figures determine. Its amounts include tax where its price does. */
export interface LineAmount {
  taxPct: Percent;
  /** Unrounded, in minor units. */
  exactAmount: Fraction;
  /** Rounded, as printed. */
  amount: Amount;
}

export interface Shares {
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

const QUANTITY_DENOMINATOR = BigInt(10 ** QUANTITY_SCALE);
const PRICE_DENOMINATOR = BigInt(10 ** PRICE_SCALE);
const PERCENT_DENOMINATOR = BigInt(10 ** PERCENT_SCALE);

export function toDecimalLine({ qty, unitPrice, discountPct, taxPct }: LineFigures): DecimalLine {
  return {
    qty: { numerator: BigInt(qty), denominator: QUANTITY_DENOMINATOR },
    unitPrice: { numerator: BigInt(unitPrice), denominator: PRICE_DENOMINATOR },
    discountPct: { numerator: BigInt(discountPct), denominator: PERCENT_DENOMINATOR },
    taxPct: { numerator: BigInt(taxPct), denominator: PERCENT_DENOMINATOR },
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
  const lines = decimalLines.map((line) => {
    const { taxPct, exactAmount, amount } = calculateLineAmount(line, currency);
    return { taxPct, exactAmount, amount, netShare: 0, taxShare: 0 };
  });
  const sums = sumLineAmounts(lines, isTaxInclusive);
  const linesByRate = groupBy(lines, (line) => line.taxPct);
  for (const { taxPct, netAmount, taxAmount } of sums.taxRates) {
    const rateLines = requireRow(linesByRate.get(taxPct));
    const shares = apportionShares(netAmount, taxAmount, rateLines, isTaxInclusive);
    rateLines.forEach((line, index) => Object.assign(line, shares[index]));
  }
  return { ...sums, lines: lines.map(({ amount, netShare, taxShare }) => ({ amount, netShare, taxShare })) };
}

export function calculateLineAmount(line: DecimalLine, currency: string): LineAmount {
  const qty = toFraction(line.qty);
  const unitPrice = toFraction(line.unitPrice);
  const discountPct = toFraction(line.discountPct);
  const taxPct = toFraction(line.taxPct);
  const fullPercent = 100n * discountPct.denominator;
  const exactAmount = {
    numerator:
      qty.numerator *
      unitPrice.numerator *
      (fullPercent - discountPct.numerator) *
      BigInt(10 ** getCurrencyScale(currency)),
    denominator: qty.denominator * unitPrice.denominator * fullPercent,
  };
  return {
    taxPct: roundQuotient(taxPct.numerator * PERCENT_DENOMINATOR, taxPct.denominator),
    exactAmount,
    amount: roundFraction(exactAmount),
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
  const amountSum = roundFraction(sumExactAmounts(rates));
  const taxTotal = roundFraction(
    rates.map((rate) => calculateExactTax(rate, isTaxInclusive)).reduce(addFractions, ZERO_FRACTION),
  );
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

function sumExactAmounts(parts: readonly TaxedAmount[]): Fraction {
  return parts.map((part) => part.exactAmount).reduce(addFractions, ZERO_FRACTION);
}

function calculateExactTax({ exactAmount, taxPct }: TaxedAmount, isTaxInclusive: boolean): Fraction {
  return {
    numerator: exactAmount.numerator * BigInt(taxPct),
    denominator: exactAmount.denominator * BigInt(FULL_PERCENT + (isTaxInclusive ? taxPct : 0)),
  };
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
  // A gross share of 0 contains no tax; its net share would be negative otherwise.
  const exactTaxes = parts.map((part, index) =>
    isTaxInclusive && amountShares[index] === 0 ? ZERO_FRACTION : calculateExactTax(part, isTaxInclusive),
  );
  return apportionTotal(taxAmount, exactTaxes).map((taxShare, index) => ({
    netShare: (amountShares[index] ?? 0) - (isTaxInclusive ? taxShare : 0),
    taxShare,
  }));
}
