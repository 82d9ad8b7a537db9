import type { Database } from '../database';
import { type CalendarDate, getPeriodRange } from '../lib';
import {
  type CurrencyTotal,
  OPEN_STATUSES,
  type OrderFilter,
  type OrderSummary,
  countOrders,
  listRecentOrders,
  sumOrders,
} from '../orders';
import { countProducts } from '../products';
import { getSettings } from '../settings';
import { chooseCurrency } from './model';
import { type PeriodSum, getLastTwelveMonths, sumByPeriod } from './periods';

const RECENT_ORDER_COUNT = 5;

export interface Dashboard {
  productCount: number;
  openOrderCount: number;
  alertCount: number;
  monthSales: CurrencyTotal[];
  monthPurchases: CurrencyTotal[];
  /** The last twelve months in one currency, tax included. */
  salesTrend: PeriodSum[];
  recentOrders: OrderSummary[];
}

export async function getDashboard(database: Database, today: CalendarDate): Promise<Dashboard> {
  const { hasStockAlerts, currency } = await getSettings(database);
  const monthFilter: OrderFilter = { statuses: ['completed'], dateRange: getPeriodRange(today, 'month') };
  const monthSales = await sumOrders(database, { ...monthFilter, kind: 'sale' });
  return {
    productCount: await countProducts(database, {}),
    openOrderCount: await countOrders(database, { statuses: OPEN_STATUSES }),
    alertCount: hasStockAlerts ? await countProducts(database, { hasAlert: true }) : 0,
    monthSales,
    monthPurchases: await sumOrders(database, { ...monthFilter, kind: 'purchase' }),
    salesTrend: await sumByPeriod(
      database,
      { kind: 'sale', currency: chooseCurrency(monthSales, currency), dateRange: getLastTwelveMonths(today) },
      'month',
    ),
    recentOrders: await listRecentOrders(database, RECENT_ORDER_COUNT),
  };
}
