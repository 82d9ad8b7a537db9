import type { CommandContext, Database } from '../database';
import { getCreditNote } from '../fulfilment';
import { groupBy, requireRow } from '../lib';
import { type OrderSummary, getOrderSummary } from '../orders';
import { type Party, getParty } from '../parties';
import { getSettings } from '../settings';
import { filterOrderEntries, sumEntries } from './entries';
import { type NewEntry, postEntries } from './ledger';
import { calculateDueDate } from './model';

/**
 * Posts the completions, cancellations and credit notes that the transaction has queued. A document that is
 * settled when it is issued, with a walk-in customer or with tracking off, leaves no entry.
 */
export async function settlePendingDocuments(context: CommandContext): Promise<void> {
  const { transaction } = context;
  const documents = await transaction.deleteFrom('pendingSettlements').returningAll().execute();
  for (const [orderId, orderDocuments] of groupBy(documents, (document) => document.orderId)) {
    const order = await getOrderSummary(transaction, orderId);
    const party = await getParty(transaction, requireRow(order.partyId ?? undefined));
    if (party.isWalkIn) continue;
    const isCompletion =
      order.status === 'completed' && orderDocuments.some(({ creditNoteId }) => !creditNoteId);
    const entries = isCompletion ? await listCompletionEntries(transaction, order, party) : [];
    for (const { creditNoteId } of orderDocuments)
      if (creditNoteId) entries.push(await createCreditNoteEntry(transaction, creditNoteId));
    // A cancellation has no entry, and posting releases its deposit to the account.
    await postEntries(context, { ...order, partyId: party.id }, entries);
  }
}

async function listCompletionEntries(
  database: Database,
  { id: orderId, date, total }: OrderSummary,
  party: Party,
): Promise<NewEntry[]> {
  const debt: NewEntry = {
    type: 'order',
    orderId,
    date,
    amount: total,
    dueDate: calculateDueDate(date, party),
  };
  if ((await getSettings(database)).hasPaymentTracking) return [debt];
  const remainder = total + (await sumEntries(filterOrderEntries(database, orderId)));
  return [debt, { type: 'settlement', orderId, date, amount: -Math.max(remainder, 0) }];
}

async function createCreditNoteEntry(database: Database, creditNoteId: string): Promise<NewEntry> {
  const { orderId, date, total } = await getCreditNote(database, creditNoteId);
  return { type: 'creditNote', orderId, creditNoteId, date, amount: -total };
}
