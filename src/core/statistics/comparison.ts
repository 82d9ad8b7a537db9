import type { Database } from '../database';
import { type Amount, type CalendarDate, addToDate } from '../lib';
import { type OrderSum, type StatisticsScope, addSums } from './model';
import { type PeriodSum, containsDate, getYearRange, sumByPeriod } from './periods';
import { sumByCurrency } from './queries';

export interface YearSums {
  year: number;
  months: PeriodSum[];
}

export interface YearAmount {
  year: number;
  amount: Amount;
  credit?: OrderSum;
}

export interface YearComparison {
  /** In ascending order. */
  years: YearSums[];
  /** The latest year contains today. */
  isUnfinished: boolean;
  /** The latest year, up to today while it is unfinished. */
  current: YearAmount;
  /** The same days of the selected year before it. */
  previous: YearAmount | null;
}

/** `years` must be ascending and not empty; they replace `scope.dateRange`. */
export async function compareYears(
  database: Database,
  scope: StatisticsScope,
  years: readonly number[],
  today: CalendarDate,
): Promise<YearComparison> {
  const latestYear = Math.max(...years);
  const previousYear = years.at(-2);
  const isUnfinished = containsDate(getYearRange(latestYear), today);

  async function sumComparableDays(year: number): Promise<YearAmount> {
    const { from, to } = getYearRange(year);
    const dateRange = { from, to: isUnfinished ? addToDate(today, year - latestYear, 'year') : to };
    const [sum] = await sumByCurrency(database, { ...scope, dateRange });
    return { year, amount: sum?.amount ?? 0, credit: sum?.credit };
  }

  const dateRange = getYearRange(Math.min(...years), latestYear);
  const months = await sumByPeriod(database, { ...scope, dateRange }, 'month');
  return {
    years: years.map((year) => ({ year, months: months.filter(({ id }) => id.startsWith(`${year}-`)) })),
    isUnfinished,
    current: await sumComparableDays(latestYear),
    previous: previousYear ? await sumComparableDays(previousYear) : null,
  };
}

export function sumYear({ year, months }: YearSums): PeriodSum {
  return {
    id: String(year),
    dateRange: getYearRange(year),
    ...addSums(months),
  };
}
