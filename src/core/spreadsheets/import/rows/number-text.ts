import {
  type DecimalSeparator,
  interpretTypedNumber,
  isPrintableAscii,
  normalizeDigits,
  normalizeText,
} from '../../../lib';
import { type Cell, getCellText } from '../reading/sheet';

export interface NumberText {
  /** The value under each decimal separator, as big.js reads it. They differ only for text like `1,234`. */
  readings: Record<DecimalSeparator, string>;
  /** The decimal separator that the text proves, if any. */
  separator: DecimalSeparator | undefined;
  /** The key of what stands beside the digits and their sign, such as a currency, a unit or `%`. */
  affix: string;
}

const MAX_NUMBER_LENGTH = 60;
/** The dot of an abbreviation, as in `Rs.100`, is no decimal separator. */
const NUMBER_PATTERN = /^(\D*?)((?:(?<![\p{L}/])[.,])?\d(?:[\d.,'’\s]*\d)?)(e[+-]?\d{1,3})?(\D*)$/iu;
/** `12,-` and `100/-` are whole amounts, not negative ones. */
const WHOLE_AMOUNT_PATTERN = /^[.,/]-+/;
const SIGN_PATTERN = /[-+()]/g;
const SIGNS: Record<string, string | undefined> = { '': '', '+': '', '-': '-', '()': '-' };
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** Returns a key for a currency or unit that ignores case, accents, dots and spaces. */
export function createAffixKey(text: string): string {
  return normalizeText(text).replace(/[\s.]/g, '');
}

/** Parses a number as people and other systems write it. Returns null for any other text. */
export function parseNumberText(text: string): NumberText | null {
  const match = text.length <= MAX_NUMBER_LENGTH && NUMBER_PATTERN.exec(normalizeSymbols(text));
  if (!match) return null;
  const [, prefix = '', digits = '', exponent = '', suffix = ''] = match;
  const surroundingText = prefix + suffix.replace(WHOLE_AMOUNT_PATTERN, '');
  const sign = SIGNS[surroundingText.match(SIGN_PATTERN)?.join('') ?? ''];
  // `10+` means ten or more.
  if (sign === undefined || suffix.includes('+')) return null;

  const lastSeparator = digits.match(/[.,]/g)?.at(-1) as DecimalSeparator | undefined;
  const isDecimal = exponent !== '' || text.includes(ARABIC_DECIMAL_SEPARATOR);
  const forcedSeparator = isDecimal ? lastSeparator : undefined;
  const [dotReading] = interpretTypedNumber(digits, forcedSeparator ?? '.');
  const [commaReading] = interpretTypedNumber(digits, forcedSeparator ?? ',');
  if (!/^\d*\.?\d+$/.test(dotReading)) return null;

  const otherSeparator = lastSeparator === '.' ? ',' : '.';
  const provenSeparator = dotReading.includes('.') ? lastSeparator : otherSeparator;
  return {
    readings: { '.': sign + dotReading + exponent, ',': sign + commaReading + exponent },
    separator: lastSeparator && dotReading === commaReading ? provenSeparator : undefined,
    affix: createAffixKey(surroundingText.replace(SIGN_PATTERN, '')),
  };
}

/** For comparing cells, never for storing: it reads `1,234` as thousands. Returns 0 where `cell` has no number. */
export function estimateNumber(cell: Cell | undefined): number {
  return Number(parseNumberText(getCellText(cell))?.readings['.'] ?? 0);
}

/** Replaces full-width and Arabic characters and typographic dashes with ASCII, and drops direction marks. */
function normalizeSymbols(text: string): string {
  if (isPrintableAscii(text)) return text;
  return normalizeDigits(text)
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\u066C]/g, ' ')
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace('\u066A', '%');
}
