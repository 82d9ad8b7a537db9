import dayjs from 'dayjs';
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

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the device's local day at `instant`. */
export function toCalendarDate(instant: Instant | Date): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(CALENDAR_DATE_FORMAT) === text;
}

export function getStartOfDay(date: CalendarDate): Instant {
  return dayjs(date).valueOf();
}

export function getEndOfDay(date: CalendarDate): Instant {
  return getStartOfDay(addToDate(date, 1, 'day')) - 1;
}

export function addToDate(date: CalendarDate, count: number, unit: CalendarUnit): CalendarDate {
  return dayjs.utc(date).add(count, unit).format(CALENDAR_DATE_FORMAT);
}

/** Returns the day, month or year that contains `date`. */
export function getPeriodRange(date: CalendarDate, unit: CalendarUnit): DateRange {
  const day = dayjs.utc(date);
  return {
    from: day.startOf(unit).format(CALENDAR_DATE_FORMAT),
    to: day.endOf(unit).format(CALENDAR_DATE_FORMAT),
  };
}
