import type { CommandContext } from '../../database';
import { toCalendarDate } from '../../lib';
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
import { cancelOrderAndSettle, completeLoadedOrderAndSettle } from '../settlement';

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

const MAX_LINE_PACK_COUNT = 5;

/** Sells random products from stock until their list prices reach `targetValue`. Returns that sum. */
export async function placeSale(
  { context, random, items, customerIds }: Simulation,
  status: OrderStatus,
  targetValue: number,
): Promise<number> {
  const candidates = new Set(items.filter((item) => item.unitCount > 0));
  const lines: SampleOrder['lines'] = [];
  let value = 0;
  do {
    const item = random.pickItem([...candidates], 1.2);
    candidates.delete(item);
    const missingPackCount = Math.max(1, Math.ceil((targetValue - value) / (item.listPrice * item.packSize)));
    const packCount = Math.min(random.getInteger(1, MAX_LINE_PACK_COUNT), missingPackCount);
    const unitCount = Math.min(packCount * item.packSize, item.unitCount);
    lines.push({ item, unitCount });
    value += unitCount * item.listPrice;
  } while (value < targetValue && candidates.size > 0);
  await placeOrder(context, {
    kind: 'sale',
    status,
    partyId: random.pickItem(customerIds, 1.6),
    lines,
    discountPct: random.getBoolean(0.2) ? random.pickItem(['5', '10']) : '',
    notes: random.getBoolean(0.2) ? random.pickItem(ORDER_NOTES) : '',
  });
  return value;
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
  if (status === 'draft') return;
  const order = await confirmOrder(context, orderId);
  if (status === 'cancelled') await cancelOrderAndSettle(context, orderId);
  if (status !== 'completed') return;
  await completeLoadedOrderAndSettle(context, order);
  for (const { item, unitCount } of lines) item.unitCount += kind === 'sale' ? -unitCount : unitCount;
}
