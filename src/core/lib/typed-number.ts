import { removeBidiControls } from './bidi';
import { normalizeDigits } from './text';

export type DecimalSeparator = '.' | ',';

/** The form value of a number field whose text has two readings. Every number field rejects it. */
export const AMBIGUOUS_NUMBER = '?';

const SINGLE_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED_PATTERN = /^[+-]?\d*[.,]?\d*$/;
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Returns the readings of typed `input` with a dot as the decimal separator. There are two, thousands
 * first, where its only separator is the locale's grouping separator, as with `1,500` in English.
 * Text that is no number is returned as it is, for the schema to reject.
 */
export function interpretTypedNumber(
  input: string,
  localeSeparator: DecimalSeparator,
): [string] | [string, string] {
  const text = normalizeDigits(removeBidiControls(input))
    .trim()
    .replaceAll('\u060C', ',')
    .replace('\u066B', localeSeparator)
    .replaceAll('\u066C', ' ');
  const groupSeparator = SINGLE_GROUP_PATTERN.exec(text)?.[1];
  if (groupSeparator && groupSeparator !== localeSeparator) {
    return [text.replace(groupSeparator, ''), text.replace(groupSeparator, '.')];
  }
  if (UNGROUPED_PATTERN.test(text)) return [text.replace(',', '.')];

  const [, integerPart, separator, fractionDigits] = GROUPED_PATTERN.exec(text) ?? [];
  if (!integerPart || !separator) return [text];
  const integerDigits = integerPart.replaceAll(separator, '');
  return [fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits];
}

/** Appends zeros to the number `value` until it has `minDecimalCount` decimals. Returns any other text unchanged. */
export function padDecimals(value: string, minDecimalCount: number): string {
  if (minDecimalCount === 0 || !/^\d+(\.\d*)?$/.test(value)) return value;
  const [integerDigits, fractionDigits = ''] = value.split('.');
  return `${integerDigits}.${fractionDigits.padEnd(minDecimalCount, '0')}`;
}
