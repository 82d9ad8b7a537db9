import type { Database } from '../../src/core/database';
import { QUANTITY_SCALE, indexBy, toAmountText, toDecimalText } from '../../src/core/lib';
import { getOrderSummary } from '../../src/core/orders';
import { getProduct } from '../../src/core/products';
import { getSettings } from '../../src/core/settings';
import { type PeriodSum, type StatisticsScope, sumByParty, sumByPeriod } from '../../src/core/statistics';
import type { ReplayedIds } from './replay';

/** Reads the results back through the core's queries, keyed by the IDs of the CSV files. */
export async function createReport(database: Database, ids: ReplayedIds): Promise<Record<string, object>> {
  return {
    orders: await readEntries(ids.orderIds, async (id) => {
      const { number, subtotal, taxTotal, total, currency } = await getOrderSummary(database, id);
      return {
        number,
        subtotal: toAmountText(subtotal, currency),
        taxTotal: toAmountText(taxTotal, currency),
        total: toAmountText(total, currency),
      };
    }),
    stock: await readEntries(ids.productIds, async (id) =>
      toDecimalText((await getProduct(database, id)).stockQty, QUANTITY_SCALE),
    ),
    ...(await readSales(database, ids)),
  };
}

async function readSales(database: Database, ids: ReplayedIds): Promise<Record<string, object>> {
  const { currency } = await getSettings(database);
  const scope: StatisticsScope = { kind: 'sale', currency };
  const sumsByPartyId = indexBy(await sumByParty(database, scope), (sum) => sum.id);

  function formatPeriods(periods: PeriodSum[]): object {
    return Object.fromEntries(periods.map(({ id, amount }) => [id, toAmountText(amount, currency)]));
  }

  return {
    salesByYear: formatPeriods(await sumByPeriod(database, scope, 'year')),
    salesByMonth: formatPeriods(await sumByPeriod(database, scope, 'month')),
    salesByCustomer: await readEntries(ids.customerIds, (id) =>
      toAmountText(sumsByPartyId.get(id)?.amount ?? 0, currency),
    ),
  };
}

async function readEntries<Value>(
  ids: ReadonlyMap<string, string>,
  readValue: (id: string) => Value | Promise<Value>,
): Promise<Record<string, Value>> {
  const entries: [string, Value][] = [];
  for (const [key, id] of ids) entries.push([key, await readValue(id)]);
  return Object.fromEntries(entries);
}
