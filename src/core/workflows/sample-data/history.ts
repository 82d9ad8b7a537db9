import dayjs from 'dayjs';
import type { CommandContext } from '../../database';
import { ONE_UNIT, type ProgressReporter, requireRow, toCalendarDate } from '../../lib';
import { postMovements, recordMovement } from '../../stock';
import { CLOSING_STOCK } from './catalogue';
import { type Simulation, placePurchase, placeSale } from './orders';
import { payBalances } from './payments';
import { createRandom } from './random';
import { STOCK_LEVELS_IN_PACKS, type StockItem, createSampleRecords } from './records';

const SEED = 1;
const OPENING_HOUR = 9;
/** A month's sales are spread over this many days, and its purchase follows. */
const TRADING_DAY_COUNT = 27;
/** Demand and sale values are in the catalogue's price unit. */
const INITIAL_MONTHLY_DEMAND = 200_000;
/** Loading time is proportional to the number of orders, so the earlier months have a few large ones. */
const LARGE_SALE_VALUE = 120_000;
const SMALL_SALE_VALUE = 40_000;
const YEARLY_GROWTH_FACTOR = 1.18;
/** From January on. */
const SEASONAL_FACTORS = [0.75, 0.7, 0.85, 0.95, 1.05, 1.15, 1.25, 1.1, 0.9, 1, 1.35, 1.55];
const CANCELLATION_INTERVAL_IN_MONTHS = 17;

/** Creates the sample shop, and runs it month by month from `monthCount` months before the current one. */
export async function simulateShop(
  storeContext: CommandContext,
  monthCount: number,
  reportProgress?: ProgressReporter,
): Promise<void> {
  const endTime = storeContext.clock.getTime();
  const firstDay = dayjs(endTime).startOf('month').subtract(monthCount, 'month');
  let time = firstDay.hour(OPENING_HOUR);
  const context = { ...storeContext, clock: { getTime: () => Math.min(time.valueOf(), endTime) } };
  const random = createRandom(SEED);
  const simulation = { ...(await createSampleRecords(context)), context, random };
  await addOpeningStock(simulation);

  let unmetDemand = 0;
  for (let monthIndex = 0; monthIndex <= monthCount; monthIndex++) {
    await reportProgress?.(monthIndex / (monthCount + 1));
    time = firstDay.add(monthIndex, 'month').hour(OPENING_HOUR);
    await payBalances(context);
    if (monthIndex % CANCELLATION_INTERVAL_IN_MONTHS === 1)
      await placeSale(simulation, 'cancelled', SMALL_SALE_VALUE);

    const demand =
      INITIAL_MONTHLY_DEMAND *
      YEARLY_GROWTH_FACTOR ** (monthIndex / 12) *
      (SEASONAL_FACTORS[time.month()] ?? 1) *
      (0.85 + 0.3 * random.getFraction());
    const saleCount = Math.round(
      demand / (monthIndex < monthCount - 1 ? LARGE_SALE_VALUE : SMALL_SALE_VALUE),
    );
    for (let saleIndex = 0; saleIndex < saleCount; saleIndex++) {
      const dayOfMonth =
        1 + Math.floor(((saleIndex + random.getFraction() / 2) * TRADING_DAY_COUNT) / saleCount);
      time = time.date(dayOfMonth).hour(OPENING_HOUR).minute(random.getInteger(20, 480));
      if (time.isAfter(endTime)) break;
      unmetDemand += demand / saleCount;
      unmetDemand -= await placeSale(
        simulation,
        'completed',
        unmetDemand * (0.75 + random.getFraction() / 2),
      );
    }
    time = time.date(TRADING_DAY_COUNT + 1);
    if (!time.isAfter(endTime))
      await placePurchase(simulation, findLowestStockItem(simulation).supplierId, 'completed');
  }
  time = dayjs(endTime);
  await addPendingWork(simulation);
}

async function addOpeningStock({ context, random, items }: Simulation): Promise<void> {
  for (const item of items)
    item.unitCount = random.getInteger(8, STOCK_LEVELS_IN_PACKS.target) * item.packSize;
  await postMovements(
    context,
    items.map(({ product, unitCount }) => ({
      productId: product.id,
      type: 'input',
      qty: unitCount * ONE_UNIT,
      source: 'manual',
      note: 'Opening stock',
    })),
  );
}

/** Leaves a sale and a purchase of today, stock alerts and open orders. */
async function addPendingWork(simulation: Simulation): Promise<void> {
  for (const status of ['confirmed', 'draft', 'completed', 'confirmed'] as const)
    await placeSale(simulation, status, SMALL_SALE_VALUE * (0.25 + simulation.random.getFraction()));
  const lowestStockItem = findLowestStockItem(simulation);
  await placePurchase({ ...simulation, items: [lowestStockItem] }, lowestStockItem.supplierId, 'completed');
  for (const { sku, unitCount, note } of CLOSING_STOCK) {
    const item = requireRow(simulation.items.find(({ product }) => product.sku === sku));
    await adjustStock(simulation.context, item, unitCount, note);
  }
  await placePurchase(simulation, findLowestStockItem(simulation).supplierId, 'confirmed');
}

function findLowestStockItem({ items }: Simulation): StockItem {
  return items.reduce((a, b) => (a.unitCount / a.packSize <= b.unitCount / b.packSize ? a : b));
}

async function adjustStock(
  context: CommandContext,
  item: StockItem,
  unitCount: number,
  note: string,
): Promise<void> {
  if (unitCount === item.unitCount) return;
  await recordMovement(context, {
    productId: item.product.id,
    type: unitCount > item.unitCount ? 'input' : 'output',
    qty: String(Math.abs(unitCount - item.unitCount)),
    date: toCalendarDate(context.clock.getTime()),
    note,
  });
  item.unitCount = unitCount;
}
