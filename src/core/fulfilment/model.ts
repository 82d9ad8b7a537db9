import { z } from 'zod';
import type { TableRow } from '../database';
import {
  AppError,
  type CalendarDate,
  type NoParameters,
  QUANTITY_SCALE,
  type Quantity,
  createOptionalField,
  createRequiredField,
  parseCalendarDate,
  parseLongText,
  parseQuantity,
  toDecimal,
} from '../lib';
import {
  type LineQuantity,
  type Order,
  type OrderLine,
  getOpenQuantity,
  listLineQuantities,
} from '../orders';

interface QuantityLimit {
  productName: string;
  /** In whole units. */
  maxQuantity: number;
  unit: string;
}

declare module '../lib/errors' {
  interface ErrorParameters {
    quantitiesEmpty: NoParameters;
    deliveryTooLarge: QuantityLimit;
    returnTooLarge: QuantityLimit;
    orderNotDelivered: NoParameters;
    creditNoteBeforeOrder: NoParameters;
  }
}

export type Delivery = TableRow<'deliveries'>;
export type CreditNote = TableRow<'creditNotes'>;

export interface FulfilmentLine extends OrderLine {
  /** The base units on credit notes, whether returned or never delivered. */
  creditedQty: Quantity;
  returnedQty: Quantity;
}

export interface OrderWithFulfilment extends Order {
  lines: FulfilmentLine[];
  deliveries: (Delivery & { lineCount: number })[];
  creditNotes: CreditNote[];
}

export type FulfilmentAction = 'delivery' | 'return';

/** Typed quantities in base units, by order line ID. Empty text means 0. */
export type QuantityTexts = Record<string, string>;

export const deliverySchema = z.object({
  orderId: z.string(),
  quantities: z.custom<QuantityTexts>(),
  notes: createOptionalField(parseLongText),
});

export const returnSchema = deliverySchema.extend({
  date: createRequiredField(parseCalendarDate),
  isRestocked: z.boolean(),
});

export type DeliveryInput = z.input<typeof deliverySchema>;
export type ReturnInput = z.input<typeof returnSchema>;

/** Returns the most that `action` can still take from `line`. */
export function getAvailableQuantity(line: FulfilmentLine, action: FulfilmentAction): Quantity {
  return action === 'delivery' ? getOpenQuantity(line) : line.deliveredQty - line.returnedQty;
}

export function parseLineQuantity(line: FulfilmentLine, action: FulfilmentAction, text = ''): Quantity {
  const qty = parseQuantity(text.trim() || '0');
  const availableQty = getAvailableQuantity(line, action);
  if (qty <= availableQty) return qty;
  throw new AppError(`${action}TooLarge`, {
    productName: line.productName,
    maxQuantity: toDecimal(availableQty, QUANTITY_SCALE).toNumber(),
    unit: line.unit,
  });
}

/** Returns the non-zero quantities in the order of `lines`, and throws the first error. */
export function parseLineQuantities(
  lines: readonly FulfilmentLine[],
  action: FulfilmentAction,
  texts: QuantityTexts,
): LineQuantity<FulfilmentLine>[] {
  const lineIds = new Set(lines.map((line) => line.id));
  if (Object.keys(texts).some((lineId) => !lineIds.has(lineId))) throw new AppError('notFound', {});
  const quantities = listLineQuantities(lines, (line) => parseLineQuantity(line, action, texts[line.id]));
  if (quantities.length === 0) throw new AppError('quantitiesEmpty', {});
  return quantities;
}

/** Returns `today`, or the order's date where that is later. */
export function getDefaultCreditDate(order: Pick<Order, 'date'>, today: CalendarDate): CalendarDate {
  return order.date > today ? order.date : today;
}

/** As in `SO-00012-D2`. */
export function formatDeliveryNumber(order: Pick<Order, 'number'>, { sequenceNumber }: Delivery): string {
  return `${order.number ?? ''}-D${sequenceNumber}`;
}
