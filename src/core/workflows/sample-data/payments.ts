import type { CommandContext } from '../../database';
import { toAmountText, toCalendarDate } from '../../lib';
import { recordPayment } from '../../payments';

/** Pays every balance on account. There is none unless the trader tracks payments. */
export async function payBalances(context: CommandContext): Promise<void> {
  const accounts = await context.transaction
    .selectFrom('accounts')
    .selectAll()
    .where('balance', '>', 0)
    .execute();
  for (const account of accounts)
    await recordPayment(context, account, {
      type: 'payment',
      orderId: null,
      amount: toAmountText(account.balance, account.currency),
      method: 'transfer',
      date: toCalendarDate(context.clock.getTime()),
      note: '',
    });
}
