import { type CalendarDate, addToDate, getPeriodRange } from '../../../core/lib';

export const DAYS_PER_WEEK = 7;
/** Enough for any month, so that the calendar's height and buttons stay put between months. */
const WEEK_COUNT = 6;

/** Returns whole weeks, starting with the one in which the month of `date` begins. */
export function listMonthWeeks(date: CalendarDate, firstWeekdayIndex: number): CalendarDate[][] {
  const firstDate = getPeriodRange(date, 'month').from;
  const firstColumnIndex =
    (new Date(firstDate).getUTCDay() + DAYS_PER_WEEK - firstWeekdayIndex) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, columnIndex) =>
      addToDate(firstDate, weekIndex * DAYS_PER_WEEK + columnIndex - firstColumnIndex, 'day'),
    ),
  );
}
