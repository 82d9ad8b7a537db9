import { DIRECTION_MARKS, type TextDirection, detectDirection, isolateText } from './bidi';
import { type Amount, getCurrencyScale } from './currency';
import { type CalendarDate, type DateRange, type Instant, getPeriodRange } from './dates';
import {
  PERCENT_SCALE,
  PRICE_SCALE,
  type Percent,
  type Price,
  QUANTITY_SCALE,
  type Quantity,
} from './decimal';
import type { DecimalSeparator } from './typed-number';

/** Formats stored values for one locale. No function rounds, because the platforms round differently. */
export interface Formatters {
  dateLocale: string;
  /** In a right-to-left locale the results hold direction marks, so they are for display only. */
  direction: TextDirection;
  decimalSeparator: DecimalSeparator;
  formatCount: (count: number) => string;
  /** Formats `scaledInteger / 10^scale` without trailing zeros. */
  formatDecimal: (scaledInteger: number, scale: number) => string;
  formatAmount: (amount: Amount, currency: string) => string;
  /** Like `formatAmount` without the symbol, for a table in one currency. */
  formatPlainAmount: (amount: Amount, currency: string) => string;
  formatPrice: (price: Price, currency: string) => string;
  formatQuantity: (quantity: Quantity, unit?: string) => string;
  /** Like `formatQuantity`, with a plus sign before an increase. */
  formatSignedQuantity: (quantity: Quantity, unit?: string) => string;
  formatPercent: (percent: Percent) => string;
  /** Formats a signed percentage, and null as a dash. */
  formatVariation: (variation: Percent | null) => string;
  formatDate: (date: CalendarDate, options?: Intl.DateTimeFormatOptions) => string;
  /** Names a whole day, month or year, and otherwise both ends. */
  formatDateRange: (dateRange: DateRange) => string;
  formatDateTime: (instant: Instant) => string;
}

const DATE_OPTIONS: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' };
const MONTH_OPTIONS: Intl.DateTimeFormatOptions = { month: 'short', year: 'numeric' };
const YEAR_OPTIONS: Intl.DateTimeFormatOptions = { year: 'numeric' };
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';
const NUMBER_PATTERN = /\d(?:.*\d)?/;

export function createFormatters(dateLocale: string, numberLocale = dateLocale): Formatters {
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(numberLocale, options),
  );
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(dateLocale, { ...options, calendar: 'gregory' }),
  );
  const hasPlainSeparator = memoizeByOptions((options: Intl.NumberFormatOptions) =>
    formatScaled(15, 1, { ...options, minimumFractionDigits: 1 }).includes(formatScaled(15, 1)),
  );
  const direction = detectDirection(formatDate('2000-01-01'));

  function formatScaled(value: number, scale: number, options?: Intl.NumberFormatOptions): string {
    // Adding 0 turns -0 into 0.
    return getNumberFormat({ ...options, maximumFractionDigits: scale })
      .format(value / 10 ** scale + 0)
      .replace('-', MINUS_SIGN);
  }

  /** The plus sign takes the position and the direction marks of the locale's minus sign. */
  function formatSigned(value: number, scale: number, options?: Intl.NumberFormatOptions): string {
    return value > 0
      ? formatScaled(-value, scale, options).replace(MINUS_SIGN, '+')
      : formatScaled(value, scale, options);
  }

  /** Some locales give money separators of its own: `en-DE` would write 1250 × 1.25 as `1.250 × TND 1.250`. */
  function formatCurrency(value: number, scale: number, currency: string): string {
    const minimumFractionDigits = getCurrencyScale(currency);
    const text = formatScaled(value, scale, { style: 'currency', currency, minimumFractionDigits });
    if (hasPlainSeparator({ style: 'currency', currency })) return text;
    return text.replace(NUMBER_PATTERN, formatScaled(Math.abs(value), scale, { minimumFractionDigits }));
  }

  function formatMoney(value: number, scale: number, currency: string): string {
    const text = formatCurrency(value, scale, currency);
    if (direction === 'ltr') return text;
    // Without the marks, a Latin symbol changes sides on a negative amount, and `US$` is shown as `$US`.
    return text
      .replace(NO_BREAK_SPACE, `$&${DIRECTION_MARKS.rtl}`)
      .replace(/[A-Z]\p{Sc}/u, `$&${DIRECTION_MARKS.ltr}`);
  }

  function appendUnit(number: string, unit?: string): string {
    return unit ? isolateText(number, direction) + NO_BREAK_SPACE + isolateText(unit, direction) : number;
  }

  function formatVariation(variation: Percent | null): string {
    if (variation === null) return '—';
    return formatSigned(variation, PERCENT_SCALE + 2, { style: 'percent', minimumFractionDigits: 1 });
  }

  function formatDate(date: CalendarDate, options = DATE_OPTIONS): string {
    return getDateFormat({ ...options, timeZone: 'UTC' }).format(Date.parse(date));
  }

  function formatDateRange({ from, to }: DateRange): string {
    const options = getRangeOptions({ from, to });
    return [...new Set([formatDate(from, options), formatDate(to, options)])]
      .map((text) => isolateText(text, direction))
      .join(' – ');
  }

  return {
    dateLocale,
    direction,
    decimalSeparator: formatScaled(15, 1).includes(',') ? ',' : '.',
    formatCount: (count) => formatScaled(count, 0),
    formatDecimal: formatScaled,
    formatAmount: (amount, currency) => formatMoney(amount, getCurrencyScale(currency), currency),
    formatPlainAmount(amount, currency) {
      const scale = getCurrencyScale(currency);
      return formatScaled(amount, scale, { minimumFractionDigits: scale });
    },
    formatPrice: (price, currency) => formatMoney(price, PRICE_SCALE, currency),
    formatQuantity: (quantity, unit) => appendUnit(formatScaled(quantity, QUANTITY_SCALE), unit),
    formatSignedQuantity: (quantity, unit) => appendUnit(formatSigned(quantity, QUANTITY_SCALE), unit),
    formatPercent: (percent) => formatScaled(percent, PERCENT_SCALE + 2, { style: 'percent' }),
    formatVariation,
    formatDate,
    formatDateRange,
    formatDateTime: (instant) =>
      getDateFormat({ ...DATE_OPTIONS, hour: 'numeric', minute: '2-digit' }).format(instant),
  };
}

/** Leaves out the days of a range of whole months, and the months of a range of whole years. */
function getRangeOptions({ from, to }: DateRange): Intl.DateTimeFormatOptions {
  if (from.endsWith('-01-01') && to.endsWith('-12-31')) return YEAR_OPTIONS;
  return from.endsWith('-01') && to === getPeriodRange(to, 'month').to ? MONTH_OPTIONS : DATE_OPTIONS;
}

/** Constructing an `Intl` formatter costs far more than using one. */
function memoizeByOptions<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}
