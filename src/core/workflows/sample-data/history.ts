import dayjs from 'dayjs';
import type { CommandContext } from '../../database';
import { type ProgressReporter, requireRow, toCalendarDate } from '../../lib';
import { recordMovement } from '../../stock';
import { CLOSING_STOCK } from './catalogue';
import { type Simulation, placePurchase, placeSale } from './orders';
import { payBalances } from './payments';
import { createRandom } from './random';
import { STOCK_LEVELS_IN_PACKS, type StockItem, createSampleRecords } from './records';

const SEED = 1;
const OPENING_HOUR = 9;
const PAYMENT_DAY_OF_MONTH = 1;
const RESTOCK_DAY_OF_MONTH = 15;
/** In the catalogue's price unit. */
const INITIAL_DAILY_DEMAND = 8_000;
const YEARLY_GROWTH_FACTOR = 1.18;
/** From January on. */
const SEASONAL_FACTORS = [0.75, 0.7, 0.85, 0.95, 1.05, 1.15, 1.25, 1.1, 0.9, 1, 1.35, 1.55];
const CANCELLATION_PROBABILITY = 0.02;

/** Creates the sample shop, and runs it day by day from `monthCount` months before the current one. */
export async function simulateShop(
  storeContext: CommandContext,
  monthCount: number,
  reportProgress?: ProgressReporter,
): Promise<void> {
  const endTime = storeContext.clock.getTime();
  const firstDay = dayjs(endTime).startOf('month').subtract(monthCount, 'month');
  const dayCount = dayjs(endTime).diff(firstDay, 'day') + 1;
  let time = firstDay.hour(OPENING_HOUR);
  const context = { ...storeContext, clock: { getTime: () => Math.min(time.valueOf(), endTime) } };
  const random = createRandom(SEED);
  const simulation = { ...(await createSampleRecords(context)), context, random };

  for (const item of simulation.items)
    await adjustStock(
      context,
      item,
      random.getInteger(4, STOCK_LEVELS_IN_PACKS.target) * item.packSize,
      'Opening stock',
    );

  let unmetDemand = 0;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await reportProgress?.(dayIndex / dayCount);
    time = firstDay.add(dayIndex, 'day').hour(OPENING_HOUR);
    if (time.date() === PAYMENT_DAY_OF_MONTH) await payBalances(context);
    if (time.date() === RESTOCK_DAY_OF_MONTH)
      await placePurchase(simulation, findLowestStockItem(simulation).supplierId, 'completed');
    unmetDemand +=
      INITIAL_DAILY_DEMAND * YEARLY_GROWTH_FACTOR ** (dayIndex / 365) * (SEASONAL_FACTORS[time.month()] ?? 1);
    while (unmetDemand > 0) {
      time = time.add(random.getInteger(20, 180), 'minute');
      if (random.getBoolean(CANCELLATION_PROBABILITY)) await placeSale(simulation, 'cancelled');
      else unmetDemand -= await placeSale(simulation, 'completed');
    }
  }
  await addPendingWork(simulation);
}

/** Leaves a sale and a purchase of today, stock alerts and open orders. */
async function addPendingWork(simulation: Simulation): Promise<void> {
  for (const status of ['confirmed', 'draft', 'completed', 'confirmed'] as const)
    await placeSale(simulation, status);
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
