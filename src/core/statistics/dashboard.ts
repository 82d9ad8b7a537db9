import type { Database } from '../database';
import { type CalendarDate, getPeriodRange } from '../lib';
import {
  type CurrencyTotal,
  OPEN_STATUSES,
  type OrderFilter,
  type OrderKind,
  type OrderSummary,
  countOrders,
  listRecentOrders,
  sumOrders,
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
  const monthFilter: OrderFilter = { statuses: ['completed'], dateRange: getPeriodRange(today, 'month') };
  const monthSales = await sumOrders(database, { ...monthFilter, kind: 'sale' });

  async function listCreditedSums(kind: OrderKind): Promise<CurrencySum[]> {
    return (await sumByCurrency(database, { kind, dateRange: monthFilter.dateRange })).filter(
      (sum) => sum.credit,
    );
  }

  return {
    productCount: await countProducts(database, {}),
    openOrderCount: await countOrders(database, { statuses: OPEN_STATUSES }),
    alertCount: hasStockAlerts ? await countProducts(database, { hasAlert: true }) : 0,
    monthSales,
    monthPurchases: await sumOrders(database, { ...monthFilter, kind: 'purchase' }),
    monthCredits: { sale: await listCreditedSums('sale'), purchase: await listCreditedSums('purchase') },
    salesTrend: await sumByPeriod(
      database,
      { kind: 'sale', currency: chooseCurrency(monthSales, currency), dateRange: getLastTwelveMonths(today) },
      'month',
    ),
    recentOrders: await listRecentOrders(database, RECENT_ORDER_COUNT),
  };
}
