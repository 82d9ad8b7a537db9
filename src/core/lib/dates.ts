import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A day as `YYYY-MM-DD`, which no time zone shifts. */
export type CalendarDate = string;
/** Milliseconds since the Unix epoch. */
export type Instant = number;
export type CalendarUnit = 'day' | 'month' | 'year';

/** Includes both ends. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Returns the device's local day at `instant`. */
export function toCalendarDate(instant: Instant | Date): CalendarDate {
  return formatDay(dayjs(instant));
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && formatDay(dayjs.utc(text)) === text;
}

export function getStartOfDay(date: CalendarDate): Instant {
  return dayjs(date).valueOf();
}

export function getEndOfDay(date: CalendarDate): Instant {
  return getStartOfDay(addToDate(date, 1, 'day')) - 1;
}

export function addToDate(date: CalendarDate, count: number, unit: CalendarUnit): CalendarDate {
  return formatDay(dayjs.utc(date).add(count, unit));
}

/** Returns the day, month or year that contains `date`. */
export function getPeriodRange(date: CalendarDate, unit: CalendarUnit): DateRange {
  if (unit === 'day') return { from: date, to: date };
  const year = date.slice(0, 4);
  if (unit === 'year') return { from: `${year}-01-01`, to: `${year}-12-31` };
  const month = date.slice(5, 7);
  // Day 0 of the next month is the last day of this one.
  const dayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  return { from: `${year}-${month}-01`, to: `${year}-${month}-${dayCount}` };
}

/** Reports call this for each period, and it is several times as fast as `Dayjs.format`. */
function formatDay(day: Dayjs): CalendarDate {
  return `${padNumber(day.year(), 4)}-${padNumber(day.month() + 1, 2)}-${padNumber(day.date(), 2)}`;
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
