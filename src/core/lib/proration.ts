import { assertStorable } from './decimal';

/** Returns `value × numerator / denominator`, rounded half-up. `denominator` must be positive unless `numerator` is 0. */
export function prorateInteger(value: number, numerator: number, denominator: number): number {
  return numerator === 0 ? 0 : roundQuotient(BigInt(value) * BigInt(numerator), BigInt(denominator));
}

/** Rounds `dividend / divisor` half-up. `divisor` must be positive. */
export function roundQuotient(dividend: bigint, divisor: bigint): number {
  return assertStorable(Number((2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor)));
}
