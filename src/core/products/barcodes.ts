import { z } from 'zod';
import { createRequiredField, normalizeDigits, parseInput, parseText } from '../lib';

const GTIN_PATTERN = /^\d{12,14}$/;
const GTIN_LENGTH = 14;

/** GS1's zero suppression rules, as UPC-E patterns with their UPC-A. No two codes share an expansion. */
const UPC_E_EXPANSIONS: [pattern: RegExp, expand: (groups: string[]) => string][] = [
  [/^(0\d\d)(\d{3})([0-2])\d$/, ([company, item, companySuffix]) => `${company}${companySuffix}0000${item}`],
  [/^(0\d\d[3-9])(\d\d)3\d$/, ([company, item]) => `${company}00000${item}`],
  [/^(0\d{3}[1-9])(\d)4\d$/, ([company, item]) => `${company}00000${item}`],
  [/^(0\d{4}[1-9])([5-9])\d$/, ([company, item]) => `${company}0000${item}`],
];

const scanSchema = z.object({ barcode: createRequiredField(parseBarcode) });

export function parseBarcode(text: string): string {
  return normalizeDigits(parseText(text));
}

/** Returns scanned `text` as the product form would store it; a QR code can hold line breaks. */
export function parseScannedBarcode(text: string): string {
  return parseInput(scanSchema, { barcode: text }).barcode;
}

/** Returns a key that is equal for all spellings of a GTIN: with any zero padding, or shortened to UPC-E. */
export function createBarcodeKey(barcode: string): string {
  const text = normalizeDigits(barcode).trim();
  const upcA = expandUpcE(text);
  const gtin = upcA?.endsWith(text.slice(-1)) ? upcA : text;
  return GTIN_PATTERN.test(gtin) ? gtin.padStart(GTIN_LENGTH, '0') : text;
}

/** Adds the number system and check digit to a six-digit UPC-E. Returns other `digits` unchanged. */
export function completeUpcE(digits: string): string {
  const upcA = expandUpcE(`0${digits}0`);
  return upcA ? `0${digits}${upcA.slice(-1)}` : digits;
}

/** Returns the UPC-A of an eight-digit UPC-E, with the check digit calculated rather than copied. */
function expandUpcE(text: string): string | undefined {
  for (const [pattern, expand] of UPC_E_EXPANSIONS) {
    const match = pattern.exec(text);
    if (match) return appendCheckDigit(expand(match.slice(1)));
  }
  return undefined;
}

/** Completes a GTIN of any length. */
export function appendCheckDigit(digits: string): string {
  // The weights alternate between 3 and 1, starting with 3 at the last digit.
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}
