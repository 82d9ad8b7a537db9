import { z } from 'zod';
import type { TableRow } from '../database';
import {
  type CalendarDate,
  type NoParameters,
  type Quantity,
  createOptionalField,
  createRequiredField,
  parseCalendarDate,
  parseLongText,
} from '../lib';
import type { Order, OrderLine } from '../orders';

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

/** Returns `today`, or the order's date where that is later. */
export function getDefaultCreditDate(order: Pick<Order, 'date'>, today: CalendarDate): CalendarDate {
  return order.date > today ? order.date : today;
}

/** As in `SO-00012-D2`. */
export function formatDeliveryNumber(order: Pick<Order, 'number'>, { sequenceNumber }: Delivery): string {
  return `${order.number ?? ''}-D${sequenceNumber}`;
}
