import { z } from 'zod';
import type { TableRow } from '../database';
import {
  AppError,
  type NoParameters,
  createOptionalField,
  createRequiredField,
  parseEmail,
  parseLongText,
  parseNonNegativeDecimal,
  parsePhone,
  parseText,
} from '../lib';

declare module '../lib/errors' {
  interface ErrorParameters {
    partyHasOrders: { name: string };
    partyHasPayments: { name: string };
    paymentTermsTooLong: { maxDayCount: number };
    customerRoleInUse: { name: string };
    supplierRoleInUse: { name: string };
    walkInReadOnly: NoParameters;
  }
}

export type Party = TableRow<'parties'>;
export type PartyKind = Party['kind'];
export type PartyRole = Exclude<PartyKind, 'both'>;

const MAX_PAYMENT_TERM_DAYS = 999;

export const partySchema = z.object({
  id: z.string().optional(),
  kind: z.enum(['customer', 'supplier', 'both']),
  name: createRequiredField(parseText),
  company: createOptionalField(parseText),
  email: createOptionalField(parseEmail),
  phone: createOptionalField(parsePhone),
  address: createOptionalField(parseLongText),
  taxId: createOptionalField(parseText),
  notes: createOptionalField(parseLongText),
  paymentTermDays: createOptionalField(parsePaymentTermDays),
});

export type PartyInput = z.input<typeof partySchema>;
export type PartyValues = z.output<typeof partySchema>;

/** Returns the form values of a stored party, or of a new one where only some fields are known. */
export function toPartyInput(party: Partial<Party> & Pick<Party, 'kind'>): PartyInput {
  return {
    id: party.id,
    kind: party.kind,
    name: party.name ?? '',
    company: party.company ?? '',
    email: party.email ?? '',
    phone: party.phone ?? '',
    address: party.address ?? '',
    taxId: party.taxId ?? '',
    notes: party.notes ?? '',
    paymentTermDays: String(party.paymentTermDays ?? ''),
  };
}

export function hasRole(kind: PartyKind, role: PartyRole): boolean {
  return kind === role || kind === 'both';
}

function parsePaymentTermDays(text: string): number {
  const dayCount = parseNonNegativeDecimal(text, 0);
  if (dayCount > MAX_PAYMENT_TERM_DAYS)
    throw new AppError('paymentTermsTooLong', { maxDayCount: MAX_PAYMENT_TERM_DAYS });
  return dayCount;
}
