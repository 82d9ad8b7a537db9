import type { CommandContext } from '../database';
import { sumBy, toCalendarDate } from '../lib';
import type { Order } from '../orders';
import { sumMoneyOnAccount } from './allocation';
import { findAccount, listOrderEntries } from './entries';
import { postEntries } from './ledger';
import { canReverseEntry } from './model';

/**
 * Moves the deposit of the order that the confirmed `order` replaces to it, by reversing each entry and
 * posting it again. The deposit stays on account where the party has changed, or where it was refunded from there.
 */
export async function transferDeposit(context: CommandContext, order: Order): Promise<void> {
  const { transaction, clock } = context;
  const { id: orderId, revisedOrderId, partyId, kind, currency } = order;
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
