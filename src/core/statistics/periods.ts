import { sql } from 'kysely';
import type { Database } from '../database';
import {
  type Amount,
  type CalendarDate,
  type CalendarUnit,
  type DateRange,
  addToDate,
  getPeriodRange,
  indexBy,
} from '../lib';
import { EMPTY_SUM, type OrderSum, type StatisticsScope, addSums } from './model';
import { selectOrderSum } from './queries';
import { filterDocuments, sumWithCredits } from './sources';

export interface Period {
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  id: string;
  /** The days of the period that lie within the requested range. */
  dateRange: DateRange;
}

export type PeriodSum = Period & OrderSum;

const PERIOD_ID_LENGTHS: Record<CalendarUnit, number> = { year: 4, month: 7, day: 10 };
const DAY_SUFFIXES = Array.from({ length: 31 }, (_, dayIndex) => `-${String(dayIndex + 1).padStart(2, '0')}`);

/** Sums each period of `scope.dateRange`, empty ones too. The default range spans the periods that have orders. */
export async function sumByPeriod(
  database: Database,
  scope: StatisticsScope,
  unit: CalendarUnit,
): Promise<PeriodSum[]> {
  const sums = await sumWithCredits<OrderSum & { id: string; firstDate: CalendarDate }>(scope, {
    key: 'id',
    sumGroups(source) {
      // Grouping by day first follows the index, so that SQLite sorts one row per day instead of one per order.
      const days = filterDocuments(database, source)
        .select(['date', ...selectOrderSum(scope)])
        .groupBy('date');
      return database
        .selectFrom(days.as('days'))
        .select(({ fn }) => [
          sql<string>`substr(date, 1, ${sql.lit(PERIOD_ID_LENGTHS[unit])})`.as('id'),
          fn.min('date').as('firstDate'),
          fn.sum<number>('orderCount').as('orderCount'),
          fn.sum<Amount>('amount').as('amount'),
        ])
        .groupBy('id')
        .execute();
    },
  });
  sums.sort((a, b) => (a.id < b.id ? -1 : 1));

  const sumsById = indexBy(sums, (sum) => sum.id);
  return listReportPeriods(scope, unit, sums[0]?.firstDate, sums.at(-1)?.firstDate).map(
    ({ id, dateRange }) => {
      const sum = sumsById.get(id) ?? EMPTY_SUM;
      const period = { id, dateRange, orderCount: sum.orderCount, amount: sum.amount };
      return sum.credit ? { ...period, credit: addSums([sum.credit]) } : period;
    },
  );
}

/** Lists the periods of `dateRange`, or without one those from `firstDate` to `lastDate`. */
export function listReportPeriods(
  { dateRange }: StatisticsScope,
  unit: CalendarUnit,
  firstDate: CalendarDate | undefined,
  lastDate: CalendarDate | undefined,
): Period[] {
  if (dateRange) return listPeriods(dateRange, unit);
  if (!firstDate || !lastDate) return [];
  return listPeriods(
    { from: getPeriodRange(firstDate, unit).from, to: getPeriodRange(lastDate, unit).to },
    unit,
  );
}

export function getPeriodId(date: CalendarDate, unit: CalendarUnit): string {
  return date.slice(0, PERIOD_ID_LENGTHS[unit]);
}

/** Splits `dateRange` at the start of each day, month or year. */
function listPeriods(dateRange: DateRange, unit: CalendarUnit): Period[] {
  if (unit === 'day') return listPeriods(dateRange, 'month').flatMap(listDaysOfMonth);
  const periods: Period[] = [];
  for (let from = dateRange.from; ;) {
    const periodEnd = getPeriodRange(from, unit).to;
    const to = periodEnd < dateRange.to ? periodEnd : dateRange.to;
    periods.push({ id: getPeriodId(from, unit), dateRange: { from, to } });
    if (to === dateRange.to) return periods;
    from = addToDate(to, 1, 'day');
  }
}

function listDaysOfMonth({ id: monthId, dateRange: { from, to } }: Period): Period[] {
  return DAY_SUFFIXES.slice(Number(from.slice(-2)) - 1, Number(to.slice(-2))).map((suffix) => {
    const date = monthId + suffix;
    return { id: date, dateRange: { from: date, to: date } };
  });
}

/** Returns the month of `today` and the eleven before it. */
export function getLastTwelveMonths(today: CalendarDate): DateRange {
  const { from, to } = getPeriodRange(today, 'month');
  return { from: addToDate(from, -11, 'month'), to };
}

export function getYearRange(firstYear: number, lastYear = firstYear): DateRange {
  return { from: `${firstYear}-01-01`, to: `${lastYear}-12-31` };
}

export function containsDate({ from, to }: DateRange, date: CalendarDate): boolean {
  return from <= date && date <= to;
}
