/** GS1 reserves this prefix for use within one company, so no manufacturer's product has it. */
const IN_STORE_PREFIX = '20';
const SERIAL_DIGIT_COUNT = 10;

/** Returns the EAN-13 of `serialNumber` in the in-store range. */
export function createInStoreBarcode(serialNumber: number): string {
  const digits = IN_STORE_PREFIX + String(serialNumber).padStart(SERIAL_DIGIT_COUNT, '0');
  const weightedSum = [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return digits + ((10 - (weightedSum % 10)) % 10);
}
