import { assertStorable } from './decimal';

/** Returns `value × numerator / denominator`, rounded half-up. `denominator` must be positive unless `numerator` is 0. */
export function prorateInteger(value: number, numerator: number, denominator: number): number {
  if (numerator === 0) return 0;
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return assertStorable(Number((2n * product + (product < 0n ? -divisor : divisor)) / (2n * divisor)));
}
