import type { Database } from '../database';
import { type CalendarDate, getPeriodRange } from '../lib';
import {
  type CurrencyTotal,
  OPEN_STATUSES,
  type OrderKind,
  type OrderSummary,
  countOrders,
  listRecentOrders,
} from '../orders';
import { countProducts } from '../products';
import { getSettings } from '../settings';
import { type CurrencySum, chooseCurrency } from './model';
import { type PeriodSum, getLastTwelveMonths, sumByPeriod } from './periods';
import { sumByCurrency } from './queries';

const RECENT_ORDER_COUNT = 5;

export interface Dashboard {
  productCount: number;
  openOrderCount: number;
  alertCount: number;
  monthSales: CurrencyTotal[];
  monthPurchases: CurrencyTotal[];
  /** The month's sums in the currencies that have credit notes. */
  monthCredits: Record<OrderKind, CurrencySum[]>;
  /** The last twelve months in one currency, tax included. */
  salesTrend: PeriodSum[];
  recentOrders: OrderSummary[];
}

export async function getDashboard(database: Database, today: CalendarDate): Promise<Dashboard> {
  const { hasStockAlerts, currency } = await getSettings(database);
  const dateRange = getPeriodRange(today, 'month');
  const saleSums = await sumByCurrency(database, { kind: 'sale', dateRange });
  const purchaseSums = await sumByCurrency(database, { kind: 'purchase', dateRange });
  const monthSales = listOrderTotals(saleSums);
  return {
    productCount: await countProducts(database, {}),
    openOrderCount: await countOrders(database, { statuses: OPEN_STATUSES }),
    alertCount: hasStockAlerts ? await countProducts(database, { hasAlert: true }) : 0,
    monthSales,
    monthPurchases: listOrderTotals(purchaseSums),
    monthCredits: {
      sale: saleSums.filter((sum) => sum.credit),
      purchase: purchaseSums.filter((sum) => sum.credit),
    },
    salesTrend: await sumByPeriod(
      database,
      { kind: 'sale', currency: chooseCurrency(monthSales, currency), dateRange: getLastTwelveMonths(today) },
      'month',
    ),
    recentOrders: await listRecentOrders(database, RECENT_ORDER_COUNT),
  };
}

function listOrderTotals(sums: readonly CurrencySum[]): CurrencyTotal[] {
  return sums
    .filter((sum) => sum.orderCount > 0)
    .map(({ currency, orderCount, amount }) => ({ currency, orderCount, total: amount }));
}
