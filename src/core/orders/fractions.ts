import { roundQuotient, sumBy } from '../lib';

/** An exact value, also where its decimals do not terminate. `denominator` is positive. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export const ZERO_FRACTION: Fraction = { numerator: 0n, denominator: 1n };

/** Text is a decimal with a dot, of any precision. */
export function toFraction(value: Fraction | string): Fraction {
  if (typeof value !== 'string') return value;
  const [integerDigits = '', fractionDigits = ''] = value.split('.');
  return {
    numerator: BigInt(integerDigits + fractionDigits),
    denominator: BigInt(`1${'0'.repeat(fractionDigits.length)}`),
  };
}

export function addFractions(a: Fraction, b: Fraction): Fraction {
  if (a.denominator === b.denominator)
    return { numerator: a.numerator + b.numerator, denominator: a.denominator };
  return {
    numerator: a.numerator * b.denominator + b.numerator * a.denominator,
    denominator: a.denominator * b.denominator,
  };
}

/** Rounds half-up. */
export function roundFraction({ numerator, denominator }: Fraction): number {
  return roundQuotient(numerator, denominator);
}

/**
 * Rounds non-negative `exactShares` to integers that sum to `total`, by largest remainder.
 * `total` must lie between the sum of their floors and the sum of their ceilings.
 */
export function apportionTotal(total: number, exactShares: readonly Fraction[]): number[] {
  const shares = exactShares.map(({ numerator, denominator }, index) => ({
    index,
    value: Number(numerator / denominator),
    remainder: numerator % denominator,
    denominator,
  }));
  const leftover = total - sumBy(shares, (share) => share.value);
  const ranking = [...shares].sort(
    (a, b) => Number(b.remainder * a.denominator - a.remainder * b.denominator) || a.index - b.index,
  );
  for (const share of ranking.slice(0, leftover)) share.value += 1;
  return shares.map((share) => share.value);
}
