import { type CommandContext, insertRows } from '../database';
import { AppError, assertNotFuture, parseInput, toCalendarDate } from '../lib';
import {
  type LineQuantity,
  addOrderSearchText,
  assertActionAllowed,
  createOrderMovement,
  getOpenQuantity,
  listLineQuantities,
  postDeliveredQuantities,
  setOrderStatus,
  storeDelivery,
} from '../orders';
import { issueDocumentNumber } from '../settings';
import { type StockOptions, postMovements } from '../stock';
import { calculateCreditTotals } from './credit-totals';
import {
  type CreditNote,
  type DeliveryInput,
  type FulfilmentLine,
  type OrderWithFulfilment,
  type ReturnInput,
  deliverySchema,
  getDefaultCreditDate,
  returnSchema,
} from './model';
import { parseLineQuantities } from './quantities';
import { getOrderWithFulfilment } from './queries';

export interface DeliveryResult {
  deliveryId: string;
  isOrderCompleted: boolean;
}

/** Receives or delivers a part of a confirmed order. The delivery that leaves nothing open completes the order. */
export async function recordDelivery(
  context: CommandContext,
  input: DeliveryInput,
  options?: StockOptions,
): Promise<DeliveryResult> {
  const { orderId, quantities: texts, notes } = parseInput(deliverySchema, input);
  const order = await getOrderWithFulfilment(context.transaction, orderId);
  assertActionAllowed(order, 'complete');
  const quantities = parseLineQuantities(order.lines, 'delivery', texts);
  await postDeliveredQuantities(context, order, quantities, options);
  const deliveryId = await storeDelivery(context, orderId, quantities, notes);
  const closedLineCount = quantities.filter(({ line, qty }) => qty === getOpenQuantity(line)).length;
  const isOrderCompleted = closedLineCount === listLineQuantities(order.lines, getOpenQuantity).length;
  await setOrderStatus(context, orderId, isOrderCompleted ? 'completed' : 'confirmed');
  return { deliveryId, isOrderCompleted };
}

/** Completes a partly delivered order without posting the remainder, and credits that. Returns the credit note's ID. */
export async function closeOrderShort(context: CommandContext, orderId: string): Promise<string> {
  const order = await getOrderWithFulfilment(context.transaction, orderId);
  assertActionAllowed(order, 'complete');
  if (!order.isPartlyDelivered) throw new AppError('orderNotDelivered', {});
  await setOrderStatus(context, orderId, 'completed');
  const creditNote = await issueCreditNote(context, order, listLineQuantities(order.lines, getOpenQuantity), {
    reason: 'shortfall',
    date: getDefaultCreditDate(order, toCalendarDate(context.clock.getTime())),
    isRestocked: false,
    notes: null,
  });
  return creditNote.id;
}

/** Credits delivered quantities of a completed order at its prices. Returns the credit note's ID. */
export async function recordReturn(
  context: CommandContext,
  input: ReturnInput,
  options?: StockOptions,
): Promise<string> {
  const { orderId, quantities: texts, ...details } = parseInput(returnSchema, input);
  const order = await getOrderWithFulfilment(context.transaction, orderId);
  assertActionAllowed(order, 'return');
  if (details.date < order.date) throw new AppError('creditNoteBeforeOrder', {}, 'date');
  if (details.date > order.date) assertNotFuture(details.date, toCalendarDate(context.clock.getTime()));
  const quantities = parseLineQuantities(order.lines, 'return', texts);
  const creditNote = await issueCreditNote(context, order, quantities, { ...details, reason: 'return' });
  if (details.isRestocked) {
    const movements = quantities.map(({ line, qty }) => ({
      ...createOrderMovement(order.kind, { line, qty: -qty }),
      creditNoteId: creditNote.id,
      note: creditNote.number,
    }));
    await postMovements(context, movements, options);
  }
  return creditNote.id;
}

async function issueCreditNote(
  context: CommandContext,
  order: OrderWithFulfilment,
  quantities: readonly LineQuantity<FulfilmentLine>[],
  details: Pick<CreditNote, 'reason' | 'date' | 'isRestocked' | 'notes'>,
): Promise<CreditNote> {
  const { id: orderId, kind, partyId, currency } = order;
  if (partyId === null) throw new Error(`order ${orderId} has no partyId`);
  const { lines, ...totals } = calculateCreditTotals(order, quantities);
  const number = await issueDocumentNumber(context, `${kind}Credit`);
  const creditNote = {
    ...details,
    ...totals,
    id: context.generateId(),
    orderId,
    kind,
    number,
    partyId,
    currency,
  };
  const lineRows = lines.map(({ line, ...figures }) => ({
    ...figures,
    creditNoteId: creditNote.id,
    orderLineId: line.id,
    productId: line.productId,
    taxPct: line.taxPct,
  }));
  await insertRows(context.transaction, 'creditNotes', [creditNote]);
  await insertRows(context.transaction, 'creditNoteLines', lineRows);
  await addOrderSearchText(context, order, number);
  return creditNote;
}
