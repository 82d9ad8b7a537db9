import type { z } from 'zod';
import { removeBidiControls } from './bidi';
import { type CalendarDate, isCalendarDate } from './dates';
import {
  FULL_PERCENT,
  PERCENT_SCALE,
  PRICE_SCALE,
  type Percent,
  type Price,
  QUANTITY_SCALE,
  type Quantity,
  parseDecimal,
} from './decimal';
import { AppError } from './errors';
import { isPrintableAscii, normalizeDigits } from './text';
import { AMBIGUOUS_NUMBER } from './typed-number';
import { createField } from './validation';

export const MAX_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 5_000;

const EMAIL_PATTERN = /^[^\s@,;:<>"]+@[^\s@,;:<>".]+(\.[^\s@,;:<>".]+)+$/;
/** Control characters, lone surrogates and non-characters, which XML or UTF-8 cannot carry. */
const UNSTORABLE_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

export function createRequiredField<Value>(parseValue: (text: string) => Value): z.ZodType<Value, string> {
  return createField((text) => {
    const cleanedText = cleanText(text);
    if (cleanedText === '') throw new AppError('required', {});
    return parseValue(cleanedText);
  });
}

/** Empty text parses to null. */
export function createOptionalField<Value>(
  parseValue: (text: string) => Value,
): z.ZodType<Value | null, string> {
  return createField((text) => {
    const cleanedText = cleanText(text);
    return cleanedText === '' ? null : parseValue(cleanedText);
  });
}

/** Parses single-line text; line breaks and tabs become spaces. */
export function parseText(text: string): string {
  return assertMaxLength(text.replace(/[\t\n]+/g, ' '), MAX_TEXT_LENGTH);
}

export function parseLongText(text: string): string {
  return assertMaxLength(text, MAX_LONG_TEXT_LENGTH);
}

/** Groups of Arabic-Indic digits would be shown in reverse order. */
export function parsePhone(text: string): string {
  return normalizeDigits(parseText(text));
}

export function parseEmail(text: string): string {
  if (!EMAIL_PATTERN.test(assertMaxLength(text, MAX_TEXT_LENGTH))) throw new AppError('emailInvalid', {});
  return text;
}

export function parseCalendarDate(text: string): CalendarDate {
  if (!isCalendarDate(text)) throw new AppError('dateInvalid', { text });
  return text;
}

/** For the `date` field of a record that takes effect at once, which a report up to `today` must include. */
export function assertNotFuture(date: CalendarDate, today: CalendarDate): void {
  if (date > today) throw new AppError('dateInFuture', {}, 'date');
}

export function parseNonNegativeDecimal(text: string, scale: number): number {
  if (text === AMBIGUOUS_NUMBER) throw new AppError('numberAmbiguous', {});
  const value = parseDecimal(text, scale);
  if (value < 0) throw new AppError('numberNegative', {});
  return value;
}

export function parsePositiveDecimal(text: string, scale: number): number {
  const value = parseNonNegativeDecimal(text, scale);
  if (value === 0) throw new AppError('numberNotPositive', {});
  return value;
}

export function parseQuantity(text: string): Quantity {
  return parseNonNegativeDecimal(text, QUANTITY_SCALE);
}

export function parsePositiveQuantity(text: string): Quantity {
  return parsePositiveDecimal(text, QUANTITY_SCALE);
}

export function parsePrice(text: string): Price {
  return parseNonNegativeDecimal(text, PRICE_SCALE);
}

export function parsePercent(text: string): Percent {
  const percent = parseNonNegativeDecimal(text, PERCENT_SCALE);
  if (percent > FULL_PERCENT) throw new AppError('percentOutOfRange', {});
  return percent;
}

function cleanText(text: string): string {
  if (isPrintableAscii(text)) return text;
  return removeBidiControls(text).replace(/\r\n?/g, '\n').replace(UNSTORABLE_CHARACTER_PATTERN, '').trim();
}

function assertMaxLength(text: string, maxLength: number): string {
  if (text.length > maxLength) throw new AppError('textTooLong', { maxLength });
  return text;
}
