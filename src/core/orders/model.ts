import { z } from 'zod';
import type { TableRow } from '../database';
import {
  type Amount,
  AppError,
  type CalendarDate,
  type NoParameters,
  ONE_UNIT,
  PERCENT_SCALE,
  PRICE_SCALE,
  QUANTITY_SCALE,
  type Quantity,
  addErrorIssue,
  assertStorable,
  createOptionalField,
  createRequiredField,
  isAppError,
  parseCalendarDate,
  parseLongText,
  parsePercent,
  parsePositiveQuantity,
  parsePrice,
  toDecimal,
  toDecimalText,
} from '../lib';
import type { Party, PartyRole } from '../parties';
import type { Pack, Product } from '../products';
import type { Settings } from '../settings';
import type { LineFigures, OrderPricing } from './totals';

declare module '../lib/errors' {
  interface ErrorParameters {
    orderActionNotAllowed: { action: OrderAction; status: OrderStatus };
    orderHasNoLines: NoParameters;
    orderPartlyDelivered: NoParameters;
    tooManyOrderLines: { maxLineCount: number };
    packQuantityTooPrecise: NoParameters;
    customerRequired: NoParameters;
    supplierRequired: NoParameters;
  }
}

export const MAX_ORDER_LINE_COUNT = 2_000;

export type OrderKind = TableRow<'orders'>['kind'];
export type OrderStatus = TableRow<'orders'>['status'];
export type OrderLine = TableRow<'orderLines'>;

export interface OrderSummary extends TableRow<'orders'> {
  partyName: string | null;
  /** What is still owed on a completed order. This and `dueDate` are null where nothing is. */
  unpaidAmount: Amount | null;
  dueDate: CalendarDate | null;
  isPartPaid: boolean;
  /** The order is confirmed and has a delivery. */
  isPartlyDelivered: boolean;
}

export interface Order extends OrderSummary {
  lines: OrderLine[];
}

export interface NumberedOrder extends Order {
  number: string;
}

export type ContactDetails = Pick<Party, 'email' | 'phone' | 'address' | 'taxId'>;

/** The details that an order's documents print. */
export interface OrderSnapshot extends Pick<Settings, 'logoId' | 'stampId'> {
  party: (Pick<Party, 'name' | 'company'> & ContactDetails) | null;
  company: Pick<Settings, 'companyName'> & ContactDetails;
}

export const OPEN_STATUSES: readonly OrderStatus[] = ['draft', 'confirmed'];
export const PARTY_ROLES: Record<OrderKind, PartyRole> = { sale: 'customer', purchase: 'supplier' };

export type OrderAction =
  'edit' | 'delete' | 'confirm' | 'complete' | 'cancel' | 'sign' | 'return' | 'revise';

const STATUSES_BY_ACTION: Record<OrderAction, readonly OrderStatus[]> = {
  edit: ['draft'],
  delete: ['draft'],
  confirm: ['draft'],
  complete: ['confirmed'],
  cancel: OPEN_STATUSES,
  sign: ['confirmed', 'completed'],
  return: ['completed'],
  revise: ['confirmed'],
};

export function canApplyAction({ status }: Pick<Order, 'status'>, action: OrderAction): boolean {
  return STATUSES_BY_ACTION[action].includes(status);
}

export function assertActionAllowed(order: Pick<Order, 'status'>, action: OrderAction): void {
  if (!canApplyAction(order, action))
    throw new AppError('orderActionNotAllowed', { action, status: order.status });
}

const optionalPercentField = createOptionalField(parsePercent).transform((percent) => percent ?? 0);

export const orderLineSchema = z
  .object({
    productId: z.string(),
    /** A copy of the product's pack, which `qty` and `unitPrice` then refer to. */
    pack: z.object({ name: z.string(), size: z.int().positive() }).nullish(),
    qty: createRequiredField(parsePositiveQuantity),
    unitPrice: createRequiredField(parsePrice),
    discountPct: optionalPercentField,
    taxPct: optionalPercentField,
  })
  .superRefine(({ qty, pack }, context) => {
    try {
      toBaseQuantity(qty, pack);
    } catch (error) {
      if (!isAppError(error)) throw error;
      addErrorIssue(context, error.withField('qty'));
    }
  });

export const orderSchema = z.object({
  id: z.string().optional(),
  kind: z.enum(['sale', 'purchase']),
  partyId: z.string().nullable(),
  date: createRequiredField(parseCalendarDate),
  notes: createOptionalField(parseLongText),
  lines: z.array(z.compile(orderLineSchema)),
});

export type OrderLineInput = z.input<typeof orderLineSchema>;
export type OrderInput = z.input<typeof orderSchema>;

/** Returns how a new order of `kind` is priced. Purchase prices never include tax. */
export function getCurrentPricing(
  { currency, hasTaxInclusivePrices }: Settings,
  kind: OrderKind,
): OrderPricing {
  return { currency, isTaxInclusive: hasTaxInclusivePrices && kind === 'sale' };
}

/** Throws where `qty` packs are no storable quantity, since rounding would falsify the stock. */
export function toBaseQuantity(qty: Quantity, pack: Pack | null | undefined): Quantity {
  if (!pack) return qty;
  const baseQty = toDecimal(pack.size, QUANTITY_SCALE).times(qty);
  if (!baseQty.round().eq(baseQty)) throw new AppError('packQuantityTooPrecise', {});
  return assertStorable(baseQty.toNumber());
}

export function toOrderLineInput(
  line: LineFigures & Pick<OrderLine, 'productId'>,
  pack: Pack | null = null,
): OrderLineInput {
  return {
    productId: line.productId,
    pack,
    qty: toDecimalText(line.qty, QUANTITY_SCALE),
    unitPrice: toDecimalText(line.unitPrice, PRICE_SCALE),
    discountPct: toDecimalText(line.discountPct, PERCENT_SCALE),
    taxPct: toDecimalText(line.taxPct, PERCENT_SCALE),
  };
}

/** Returns a line for one unit of `product` at its list price and tax rate. */
export function createOrderLineInput(product: Product, kind: OrderKind): OrderLineInput {
  return toOrderLineInput({
    productId: product.id,
    qty: ONE_UNIT,
    unitPrice: kind === 'sale' ? product.salePrice : product.purchasePrice,
    discountPct: 0,
    taxPct: product.taxPct,
  });
}
