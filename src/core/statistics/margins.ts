import type { Database } from '../database';
import {
  type Amount,
  type CalendarDate,
  type CalendarUnit,
  type DateRange,
  type Percent,
  groupBy,
  sumBy,
} from '../lib';
import {
  type MarginRanking,
  type MarginSum,
  type PartyMargin,
  type ProductMargin,
  getMarginByDay,
  getMarginByParty,
  getMarginByProduct,
} from './margin-queries';
import { type StatisticsScope, calculatePercentage, chooseCurrency, getAmountAfterCredits } from './model';
import { type Period, getPeriodId, listReportPeriods } from './periods';
import { sumByCurrency } from './queries';

export const MARGIN_GROUPINGS = ['day', 'month', 'year', 'party', 'product'] as const;

/** Where `currency` has no sales, the report falls back to one that has. */
export interface MarginRequest {
  grouping: (typeof MARGIN_GROUPINGS)[number];
  currency: string;
  today: CalendarDate;
  dateRange?: DateRange;
  /** Limits a ranking to its first rows. Its total still covers all of them. */
  rowLimit?: number;
}

type GroupedMargins =
  | ({ type: 'period'; unit: CalendarUnit } & MarginRanking<Period & MarginSum>)
  | ({ type: 'party' } & MarginRanking<PartyMargin>)
  | ({ type: 'product' } & MarginRanking<ProductMargin>);

export type MarginReport = GroupedMargins & {
  request: MarginRequest;
  scope: StatisticsScope;
  /** Every currency that has a sale or a credit note in the period. */
  currencies: string[];
  /** The net sales that the report leaves out because their cost is in another currency. */
  uncostedSales: Amount;
};

export function getMargin({ netSales, cost }: MarginSum): Amount {
  return netSales - cost;
}

/** Returns the margin as a percentage of net sales, or null unless those are positive. */
export function calculateMarginPercent(sum: MarginSum): Percent | null {
  return sum.netSales > 0 ? calculatePercentage(getMargin(sum), sum.netSales) : null;
}

export async function getMarginReport(database: Database, request: MarginRequest): Promise<MarginReport> {
  const salesScope = { kind: 'sale', isNet: true, dateRange: request.dateRange } as const;
  const sums = await sumByCurrency(database, salesScope);
  const scope = { ...salesScope, currency: chooseCurrency(sums, request.currency) };
  const margins = await groupMargins(database, scope, request);
  const netSales = sumBy(
    sums.filter((sum) => sum.currency === scope.currency),
    getAmountAfterCredits,
  );
  const currencies = sums.map((sum) => sum.currency);
  return { ...margins, request, scope, currencies, uncostedSales: netSales - margins.total.netSales };
}

async function groupMargins(
  database: Database,
  scope: StatisticsScope,
  { grouping, rowLimit }: MarginRequest,
): Promise<GroupedMargins> {
  if (grouping === 'party') return { type: grouping, ...(await getMarginByParty(database, scope, rowLimit)) };
  if (grouping === 'product')
    return { type: grouping, ...(await getMarginByProduct(database, scope, rowLimit)) };
  return { type: 'period', unit: grouping, ...(await getMarginByPeriod(database, scope, grouping)) };
}

/** Sums each period of `scope.dateRange`, empty ones too. The default range spans the periods that have sales. */
async function getMarginByPeriod(
  database: Database,
  scope: StatisticsScope,
  unit: CalendarUnit,
): Promise<MarginRanking<Period & MarginSum>> {
  const days = await getMarginByDay(database, scope);
  const daysByPeriod = groupBy(days, (day) => getPeriodId(day.id, unit));
  const rows = listReportPeriods(scope, unit, days[0]?.id, days.at(-1)?.id).map((period) => {
    const periodDays = daysByPeriod.get(period.id) ?? [];
    return { ...period, ...addMargins(periodDays), hasOrders: periodDays.some((day) => day.hasOrders) };
  });
  return { rows, total: addMargins(days), zeroCostSales: sumBy(days, (day) => day.zeroCostSales) };
}

function addMargins(sums: readonly MarginSum[]): MarginSum {
  return { netSales: sumBy(sums, (sum) => sum.netSales), cost: sumBy(sums, (sum) => sum.cost) };
}
