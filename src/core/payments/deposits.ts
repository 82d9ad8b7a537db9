import type { CommandContext } from '../database';
import { sumBy, toCalendarDate } from '../lib';
import { getOrderSummary } from '../orders';
import { sumMoneyOnAccount } from './allocation';
import { findAccount, listOrderEntries } from './entries';
import { postEntries } from './ledger';
import { canReverseEntry } from './model';

/**
 * Moves the deposit of the order that the confirmed order `orderId` replaces to it, by reversing each entry and
 * posting it again. The deposit stays on account where the party has changed, or where it was refunded from there.
 */
export async function transferDeposit(context: CommandContext, orderId: string): Promise<void> {
  const { transaction, clock } = context;
  const { revisedOrderId, partyId, kind, currency } = await getOrderSummary(transaction, orderId);
  if (revisedOrderId === null || partyId === null) return;
  const account = await findAccount(transaction, { partyId, kind, currency });
  if (!account) return;
  const entries = (await listOrderEntries(transaction, revisedOrderId)).filter(
    (entry) => entry.accountId === account.id && canReverseEntry(entry),
  );
  const depositAmount = -sumBy(entries, (entry) => entry.amount);
  if (depositAmount <= 0 || depositAmount > (await sumMoneyOnAccount(transaction, account))) return;

  const date = toCalendarDate(clock.getTime());
  await postEntries(
    context,
    account,
    entries.flatMap(({ id, type, method, note, amount }) => [
      { type, method, date, orderId: revisedOrderId, amount: -amount, reversedEntryId: id },
      { type, method, date, orderId, amount, note },
    ]),
  );
}
