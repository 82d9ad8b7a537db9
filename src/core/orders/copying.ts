import type { CommandContext } from '../database';
import { toCalendarDate } from '../lib';
import { getParty, hasRole } from '../parties';
import { convertPrice, getPack } from '../products';
import { getSettings } from '../settings';
import { saveDraft } from './drafts';
import { PARTY_ROLES, getCurrentPricing, toOrderLineInput } from './model';
import { getOrder } from './queries';

/**
 * Creates a draft of today with the order's party, notes, currency and lines, its prices converted to the current
 * tax mode. A party that has lost its role is left out. Returns the draft's ID.
 */
export async function copyOrderToDraft(context: CommandContext, orderId: string): Promise<string> {
  const { transaction, clock } = context;
  const order = await getOrder(transaction, orderId);
  const { kind, partyId } = order;
  const { isTaxInclusive } = getCurrentPricing(await getSettings(transaction), kind);
  const hasParty =
    partyId !== null && hasRole((await getParty(transaction, partyId)).kind, PARTY_ROLES[kind]);
  const lines = order.lines.map((line) =>
    toOrderLineInput(
      { ...line, unitPrice: convertPrice(line.unitPrice, line.taxPct, order.isTaxInclusive, isTaxInclusive) },
      getPack(line),
    ),
  );
  const date = toCalendarDate(clock.getTime());
  return saveDraft(
    context,
    { kind, partyId: hasParty ? partyId : null, date, notes: order.notes ?? '', lines },
    { currency: order.currency, isTaxInclusive },
  );
}
