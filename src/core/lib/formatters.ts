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
  locale: string;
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
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

export function createFormatters(locale: string): Formatters {
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
  );

  function formatScaled(value: number, scale: number, options?: Intl.NumberFormatOptions): string {
    // Adding 0 turns -0 into 0.
    return getNumberFormat({ ...options, maximumFractionDigits: scale })
      .format(value / 10 ** scale + 0)
      .replace('-', MINUS_SIGN);
  }

  function formatMoney(value: number, scale: number, currency: string): string {
    return formatScaled(value, scale, {
      style: 'currency',
      currency,
      minimumFractionDigits: getCurrencyScale(currency),
    });
  }

  function formatQuantity(quantity: Quantity, unit?: string): string {
    return formatScaled(quantity, QUANTITY_SCALE) + (unit ? NO_BREAK_SPACE + unit : '');
  }

  function formatVariation(variation: Percent | null): string {
    if (variation === null) return '—';
    const text = formatScaled(variation, PERCENT_SCALE + 2, { style: 'percent', minimumFractionDigits: 1 });
    return variation > 0 ? `+${text}` : text;
  }

  function formatDate(date: CalendarDate, options = DATE_OPTIONS): string {
    return getDateFormat({ ...options, timeZone: 'UTC' }).format(Date.parse(date));
  }

  function formatDateRange({ from, to }: DateRange): string {
    const hasWholeMonths = from.endsWith('-01') && to === getPeriodRange(to, 'month').to;
    const hasWholeYears = from.endsWith('-01-01') && to.endsWith('-12-31');
    const options = hasWholeYears
      ? { year: DATE_OPTIONS.year }
      : hasWholeMonths
        ? MONTH_OPTIONS
        : DATE_OPTIONS;
    return [...new Set([formatDate(from, options), formatDate(to, options)])].join(' – ');
  }

  return {
    locale,
    decimalSeparator: formatScaled(15, 1).includes(',') ? ',' : '.',
    formatCount: (count) => formatScaled(count, 0),
    formatDecimal: formatScaled,
    formatAmount: (amount, currency) => formatMoney(amount, getCurrencyScale(currency), currency),
    formatPlainAmount(amount, currency) {
      const scale = getCurrencyScale(currency);
      return formatScaled(amount, scale, { minimumFractionDigits: scale });
    },
    formatPrice: (price, currency) => formatMoney(price, PRICE_SCALE, currency),
    formatQuantity,
    formatSignedQuantity: (quantity, unit) => (quantity > 0 ? '+' : '') + formatQuantity(quantity, unit),
    formatPercent: (percent) => formatScaled(percent, PERCENT_SCALE + 2, { style: 'percent' }),
    formatVariation,
    formatDate,
    formatDateRange,
    formatDateTime: (instant) =>
      getDateFormat({ ...DATE_OPTIONS, hour: 'numeric', minute: '2-digit' }).format(instant),
  };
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
