import { z } from 'zod';
import type { TableRow } from '../database';
import {
  type Amount,
  type CalendarDate,
  type NoParameters,
  addToDate,
  createOptionalField,
  createRequiredField,
  getCurrencyScale,
  parseCalendarDate,
  parsePositiveDecimal,
  parseText,
} from '../lib';
import type { OrderSummary } from '../orders';
import type { Party } from '../parties';

declare module '../lib/errors' {
  interface ErrorParameters {
    paymentsNotTracked: NoParameters;
    walkInHasNoAccount: NoParameters;
    paymentCurrencyMismatch: { currency: string; expectedCurrency: string };
    orderNotPayable: NoParameters;
    refundExceedsOrderCredit: NoParameters;
    refundExceedsAccountCredit: NoParameters;
    openingBalanceExists: NoParameters;
    entryNotReversible: NoParameters;
    entryAlreadyRefunded: NoParameters;
    statementTooLong: { maxEntryCount: number };
  }
}

export type Account = TableRow<'accounts'>;
export type AccountKey = Pick<Account, 'partyId' | 'kind' | 'currency'>;
export type EntryType = TableRow<'ledgerEntries'>['type'];
export type PaymentMethod = NonNullable<TableRow<'ledgerEntries'>['method']>;
export type PaymentStatus = 'paid' | 'partPaid' | 'unpaid' | 'overdue';

export interface LedgerEntry extends TableRow<'ledgerEntries'> {
  orderNumber: string | null;
  creditNoteNumber: string | null;
  isReversed: boolean;
}

export const PAYMENT_METHODS: readonly PaymentMethod[] = ['cash', 'card', 'transfer', 'cheque', 'other'];

/** The entries that the trader types in, and can reverse. */
export const MANUAL_ENTRY_TYPES: readonly EntryType[] = ['payment', 'refund', 'openingBalance'];

interface EntryInput {
  amount: string;
  date: string;
  note: string;
}

export interface PaymentInput extends EntryInput {
  type: 'payment' | 'refund';
  /** Null for a payment on account. */
  orderId: string | null;
  method: PaymentMethod;
}

export interface OpeningBalanceInput extends EntryInput {
  /** Set where the buyer had paid in advance. */
  isCredit: boolean;
}

type EntrySchema<Input> = z.ZodType<
  Omit<Input, 'amount' | 'note'> & { amount: Amount; note: string | null },
  Input
>;

const entrySchema = z.object({
  date: createRequiredField(parseCalendarDate),
  note: createOptionalField(parseText),
});

/** The schema depends on `currency`, which sets the decimals of the amount. */
export function createPaymentSchema(currency: string): EntrySchema<PaymentInput> {
  return entrySchema.extend({
    amount: createAmountField(currency),
    type: z.enum(['payment', 'refund']),
    orderId: z.string().nullable(),
    method: z.enum(PAYMENT_METHODS),
  });
}

export function createOpeningBalanceSchema(currency: string): EntrySchema<OpeningBalanceInput> {
  return entrySchema.extend({ amount: createAmountField(currency), isCredit: z.boolean() });
}

/** Returns null unless `order` is completed, because only then is it owed. */
export function getPaymentStatus(order: OrderSummary, today: CalendarDate): PaymentStatus | null {
  if (order.status !== 'completed') return null;
  if (order.unpaidAmount === null) return 'paid';
  if (order.dueDate !== null && order.dueDate < today) return 'overdue';
  return order.isPartPaid ? 'partPaid' : 'unpaid';
}

export function calculateDueDate(date: CalendarDate, { paymentTermDays }: Party): CalendarDate | null {
  return paymentTermDays === null ? null : addToDate(date, paymentTermDays, 'day');
}

export function canReverseEntry({ type, isReversed, reversedEntryId }: LedgerEntry): boolean {
  return MANUAL_ENTRY_TYPES.includes(type) && !isReversed && reversedEntryId === null;
}

export function toAccountKey({ partyId, kind, currency }: AccountKey): AccountKey {
  return { partyId, kind, currency };
}

function createAmountField(currency: string): z.ZodType<Amount, string> {
  return createRequiredField((text) => parsePositiveDecimal(text, getCurrencyScale(currency)));
}
