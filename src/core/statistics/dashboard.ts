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

const RECENT_ORDER_COUNT = 5;

export interface Dashboard {
  productCount: number;
  openOrderCount: number;
  alertCount: number;
  monthSales: CurrencyTotal[];
  monthPurchases: CurrencyTotal[];
  recentOrders: OrderSummary[];
}

export async function getDashboard(database: Database, today: CalendarDate): Promise<Dashboard> {
  const { hasStockAlerts } = await getSettings(database);
  const monthFilter: OrderFilter = { statuses: ['completed'], dateRange: getPeriodRange(today, 'month') };
  return {
    productCount: await countProducts(database, {}),
    openOrderCount: await countOrders(database, { statuses: OPEN_STATUSES }),
    alertCount: hasStockAlerts ? await countProducts(database, { hasAlert: true }) : 0,
    monthSales: await sumOrders(database, { ...monthFilter, kind: 'sale' }),
    monthPurchases: await sumOrders(database, { ...monthFilter, kind: 'purchase' }),
    recentOrders: await listRecentOrders(database, RECENT_ORDER_COUNT),
  };
}
