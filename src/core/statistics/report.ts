import type { Database } from '../database';
import type { CalendarDate, CalendarUnit } from '../lib';
import { type YearComparison, compareYears, sumYear } from './comparison';
import { type OrderSum, type StatisticsScope, addSums, chooseCurrency } from './model';
import { type PeriodSum, getYearRange, sumByPeriod } from './periods';
import { listOrderYears, sumByCurrency } from './queries';
import {
  type CategorySum,
  type PartySum,
  type ProductSum,
  sumByCategory,
  sumByParty,
  sumByProduct,
} from './rankings';
import { type TaxRateSum, sumByTaxRate } from './tax-summary';

export const GROUPINGS = ['day', 'month', 'year', 'party', 'product', 'category', 'taxRate'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** A ranking loads this many rows, and the rest once the trader scrolls to their end. */
export const INITIAL_ROW_LIMIT = 200;

/** Where `currency` has no orders, the report falls back to one that has. */
export interface ReportRequest extends StatisticsScope {
  grouping: Grouping;
  today: CalendarDate;
  /** Compares `years` instead of covering `dateRange`, by month unless `grouping` is `year`. */
  isComparison?: boolean;
  /** Defaults to the last two years that have orders. */
  years?: readonly number[];
  /** Limits a ranking to its first rows. Its total still covers all of them. */
  rowLimit?: number;
}

/** What a report covers, and its total. */
export interface ReportSummary {
  request: ReportRequest;
  scope: StatisticsScope;
  /** Every currency that has orders in the period. */
  currencies: string[];
  total: OrderSum;
}

type GroupedRows =
  | { type: 'period'; unit: CalendarUnit; rows: PeriodSum[] }
  | { type: 'party'; rows: PartySum[] }
  | { type: 'product'; rows: ProductSum[] }
  | { type: 'category'; rows: CategorySum[] }
  | { type: 'taxRate'; rows: TaxRateSum[] };

export interface ComparisonReport extends Omit<ReportSummary, 'total'>, YearComparison {
  type: 'comparison';
  unit: 'month' | 'year';
  selectableYears: number[];
}

export type Report = (ReportSummary & GroupedRows) | ComparisonReport;
export type ReportOfType<Type extends Report['type']> = Extract<Report, { type: Type }>;

export async function getReport(database: Database, request: ReportRequest): Promise<Report> {
  if (request.isComparison) return getComparisonReport(database, request);
  const summary = await getReportSummary(database, request);
  return { ...summary, ...(await groupOrders(database, summary.scope, request)) };
}

/** True where `request.rowLimit` may have cut rows off. */
export function isTruncated(report: Report): boolean {
  return 'rows' in report && report.rows.length === report.request.rowLimit;
}

/** True where the report covers an order or a credit note. */
export function hasOrders(report: Report): boolean {
  const sums = report.type === 'comparison' ? report.years.map(sumYear) : [report.total];
  return sums.some((sum) => sum.orderCount > 0 || sum.credit);
}

async function getReportSummary(database: Database, request: ReportRequest): Promise<ReportSummary> {
  const { kind, dateRange, isNet } = request;
  const sums = await sumByCurrency(database, { kind, dateRange, isNet });
  const currency = chooseCurrency(sums, request.currency);
  return {
    scope: { kind, dateRange, isNet, currency },
    request,
    currencies: sums.map((sum) => sum.currency),
    total: addSums(sums.filter((sum) => sum.currency === currency)),
  };
}

async function groupOrders(
  database: Database,
  scope: StatisticsScope,
  { grouping, rowLimit }: ReportRequest,
): Promise<GroupedRows> {
  if (grouping === 'party') return { type: grouping, rows: await sumByParty(database, scope, rowLimit) };
  if (grouping === 'product') return { type: grouping, rows: await sumByProduct(database, scope, rowLimit) };
  if (grouping === 'category')
    return { type: grouping, rows: await sumByCategory(database, scope, rowLimit) };
  if (grouping === 'taxRate') return { type: grouping, rows: await sumByTaxRate(database, scope) };
  return { type: 'period', unit: grouping, rows: await sumByPeriod(database, scope, grouping) };
}

async function getComparisonReport(database: Database, request: ReportRequest): Promise<ComparisonReport> {
  const currentYear = Number(request.today.slice(0, 4));
  const orderYears = await listOrderYears(database, request.kind);
  const latestYear = orderYears.at(-1) ?? currentYear;
  const defaultYears = [orderYears.at(-2) ?? latestYear - 1, latestYear];
  const years = sortYears(request.years?.length ? request.years : defaultYears);
  const dateRange = getYearRange(Math.min(...years), Math.max(...years));
  const { scope, currencies } = await getReportSummary(database, { ...request, dateRange });
  return {
    ...(await compareYears(database, scope, years, request.today)),
    type: 'comparison',
    scope,
    request,
    currencies,
    unit: request.grouping === 'year' ? 'year' : 'month',
    selectableYears: sortYears([...orderYears, ...defaultYears, ...years, currentYear]),
  };
}

function sortYears(years: readonly number[]): number[] {
  return [...new Set(years)].sort((a, b) => a - b);
}
