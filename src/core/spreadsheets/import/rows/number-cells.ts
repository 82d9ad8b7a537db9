import Big from 'big.js';
import { AppError, CURRENCIES, type DecimalSeparator, toDecimalText, toScaledInteger } from '../../../lib';
import type { EntityColumn } from '../../entities';
import { splitPhrases } from '../aliases/types';
import {
  CURRENCY_ABBREVIATIONS,
  EMPTY_NUMBER_MARKERS,
  PIECE_UNITS,
  TAX_EXEMPT_NAMES,
} from '../aliases/vocabulary';
import { type Cell, getCellText } from '../reading/sheet';
import { createAffixKey, parseNumberText } from './number-text';
import { type CellReading, assertCellHasValue, isEmptyMarker } from './text-cells';

interface NumberContext {
  /** Undefined where neither the file nor the trader has decided it. */
  decimalSeparator: DecimalSeparator | undefined;
  /** The text of the row's unit cell. */
  unit: string;
  currency: string;
}

const CURRENCY_KEYS = splitPhrases(CURRENCY_ABBREVIATIONS).map(createAffixKey);
const PIECE_KEYS = splitPhrases(PIECE_UNITS).map(createAffixKey);
const TAX_EXEMPT_KEYS = splitPhrases(TAX_EXEMPT_NAMES).map(createAffixKey);
const EMPTY_MARKERS = splitPhrases(EMPTY_NUMBER_MARKERS);
/** Text that needs no normalizing and fits every scale, as nearly all cells do. */
const CANONICAL_NUMBER_PATTERN = /^(?:0|[1-9]\d{0,9})(?:\.\d{0,2}[1-9])?$/;
/** The name of a tax, such as `VAT 20% (sales)`, which holds one number. */
const TAX_NAME_PATTERN = /^(?:\p{L}[^\d<>]*[\s(@])?(\d+(?:[.,]\d+)?\s?%)\D*$/u;

/** Reads `cell` as a value of the numeric `column`. Throws an `AppError` where it is none. */
export function readNumberCell(cell: Cell, column: EntityColumn, context: NumberContext): CellReading {
  assertCellHasValue(cell);
  const text = getCellText(cell);
  if (typeof cell === 'number') return roundToScale(text, text, column);
  if (typeof cell === 'object') {
    if (!('value' in cell)) throw new AppError('cellIsDate', { text });
    if (cell.type === 'percent' && column.field !== 'taxPct') throw new AppError('numberInvalid', { text });
    return readNumberCell(cell.type === 'percent' ? cell.value * 100 : cell.value, column, context);
  }

  const number = parseNumberText(column.field === 'taxPct' ? extractTaxRate(text) : text);
  if (!number && isEmptyMarker(text, EMPTY_MARKERS))
    return { warning: new AppError('numberOmitted', { text }) };
  if (!number || !isAffixAllowed(number.affix, column, context))
    throw new AppError('numberInvalid', { text });
  const { readings, affix } = number;
  if (!context.decimalSeparator && readings['.'] !== readings[',']) throw new AppError('numberAmbiguous', {});

  const reading = roundToScale(readings[context.decimalSeparator ?? '.'], text, column);
  const currency = affix.toUpperCase();
  if (CURRENCIES.has(currency) && currency !== context.currency) {
    reading.warning ??= new AppError('currencyDiffers', { currency });
  }
  return reading;
}

function extractTaxRate(text: string): string {
  return TAX_EXEMPT_KEYS.includes(createAffixKey(text)) ? '0' : text.replace(TAX_NAME_PATTERN, '$1');
}

function roundToScale(decimalText: string, text: string, { scale = 0 }: EntityColumn): CellReading {
  if (CANONICAL_NUMBER_PATTERN.test(decimalText)) return { value: decimalText };
  const value = toDecimalText(toScaledInteger(decimalText, scale), scale);
  if (new Big(decimalText).eq(value)) return { value };
  return { value, warning: new AppError('numberRounded', { text, roundedText: value }) };
}

/** Any other affix could change the value, as in `5k`, `50¢` or `3 dozen`. */
function isAffixAllowed(affix: string, { field, type }: EntityColumn, { unit }: NumberContext): boolean {
  if (affix === '') return true;
  if (field === 'taxPct') return affix === '%';
  if (type === 'money') {
    return (
      /^(?!¢)\p{Sc}$/u.test(affix) || CURRENCIES.has(affix.toUpperCase()) || CURRENCY_KEYS.includes(affix)
    );
  }
  const unitKey = createAffixKey(unit);
  return (
    affix === unitKey || (PIECE_KEYS.includes(affix) && (unitKey === '' || PIECE_KEYS.includes(unitKey)))
  );
}
