import type { CommandContext } from '../../database';
import { sumBy, toCalendarDate } from '../../lib';
import {
  type OrderKind,
  type OrderStatus,
  confirmOrder,
  createOrderLineInput,
  saveDraft,
} from '../../orders';
import { ORDER_NOTES } from './catalogue';
import type { Random } from './random';
import { STOCK_LEVELS_IN_PACKS, type SampleRecords, type StockItem } from './records';
import { cancelOrderAndSettle, completeOrderAndSettle } from '../settlement';

export interface Simulation extends SampleRecords {
  /** Its clock gives the simulated time. */
  context: CommandContext;
  random: Random;
}

interface SampleOrder {
  kind: OrderKind;
  status: OrderStatus;
  partyId: string;
  lines: { item: StockItem; unitCount: number }[];
  discountPct?: string;
  notes?: string;
}

/** Places a random sale, after buying what it lacks. Returns its value at list prices. */
export async function placeSale(simulation: Simulation, status: OrderStatus): Promise<number> {
  const { context, random, items, customerIds } = simulation;
  const soldItems = new Set(
    Array.from({ length: random.getInteger(2, 7) }, () => random.pickItem(items, 1.2)),
  );
  const lines = [...soldItems].map((item) => ({ item, unitCount: random.getInteger(1, 3) * item.packSize }));
  for (const { item, unitCount } of lines)
    if (unitCount > item.unitCount) await placePurchase(simulation, item.supplierId, 'completed');
  await placeOrder(context, {
    kind: 'sale',
    status,
    partyId: random.pickItem(customerIds, 1.6),
    lines,
    discountPct: random.getBoolean(0.2) ? random.pickItem(['5', '10']) : '',
    notes: random.getBoolean(0.2) ? random.pickItem(ORDER_NOTES) : '',
  });
  return sumBy(lines, ({ item, unitCount }) => item.listPrice * unitCount);
}

/** Orders what the supplier's products lack of their target stock, if anything. */
export async function placePurchase(
  { context, items }: Simulation,
  supplierId: string,
  status: OrderStatus,
): Promise<void> {
  const lines = items
    .map((item) => ({ item, unitCount: STOCK_LEVELS_IN_PACKS.target * item.packSize - item.unitCount }))
    .filter(({ item, unitCount }) => item.supplierId === supplierId && unitCount > 0);
  if (lines.length > 0) await placeOrder(context, { kind: 'purchase', status, partyId: supplierId, lines });
}

async function placeOrder(
  context: CommandContext,
  { kind, status, partyId, lines, discountPct = '', notes = '' }: SampleOrder,
): Promise<void> {
  const orderId = await saveDraft(context, {
    kind,
    partyId,
    notes,
    date: toCalendarDate(context.clock.getTime()),
    lines: lines.map(({ item, unitCount }) => ({
      ...createOrderLineInput(item.product, kind),
      qty: String(unitCount),
      discountPct,
    })),
  });
  if (status !== 'draft') await confirmOrder(context, orderId);
  if (status === 'cancelled') await cancelOrderAndSettle(context, orderId);
  if (status !== 'completed') return;
  await completeOrderAndSettle(context, orderId);
  for (const { item, unitCount } of lines) item.unitCount += kind === 'sale' ? -unitCount : unitCount;
}
