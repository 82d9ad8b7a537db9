import { z } from 'zod';
import type { TableRow } from '../database';
import {
  type NoParameters,
  type Quantity,
  createOptionalField,
  createRequiredField,
  parseCalendarDate,
  parseLongText,
  parsePositiveQuantity,
  parseText,
} from '../lib';

declare module '../lib/errors' {
  interface ErrorParameters {
    stockShortage: { shortages: StockShortage[] };
    movementNotReversible: NoParameters;
  }
}

export type MovementType = TableRow<'movements'>['type'];
export type MovementSource = TableRow<'movements'>['source'];

export interface Movement extends TableRow<'movements'> {
  productName: string;
  productSku: string;
  unit: string;
  orderNumber: string | null;
  isReversed: boolean;
}

/** A product whose stock an operation would make negative. */
export interface StockShortage {
  productName: string;
  unit: string;
  availableQty: Quantity;
  requestedQty: Quantity;
}

export interface StockOptions {
  /** Set once the trader has accepted the `stockShortage` warning. */
  allowNegativeStock?: boolean;
}

export const movementSchema = z.object({
  productId: createRequiredField(parseText),
  type: z.enum(['input', 'output']),
  qty: createRequiredField(parsePositiveQuantity),
  date: createRequiredField(parseCalendarDate),
  note: createOptionalField(parseLongText),
});

export type MovementInput = z.input<typeof movementSchema>;

export function getSignedQuantity({ type, qty }: Pick<Movement, 'type' | 'qty'>): Quantity {
  return type === 'input' ? qty : -qty;
}

/** Returns the type and quantity of the movement that changes stock by the non-zero `difference`. */
export function splitSignedQuantity(difference: Quantity): Pick<Movement, 'type' | 'qty'> {
  return { type: difference > 0 ? 'input' : 'output', qty: Math.abs(difference) };
}

export function canReverseMovement({ source, isReversed, reversedMovementId }: Movement): boolean {
  return source === 'manual' && !isReversed && reversedMovementId === null;
}
