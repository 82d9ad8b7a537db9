import type { Database } from '../database';
import { type Amount, sumBy } from '../lib';
import { getOrderSummary } from '../orders';
import { getParty } from '../parties';
import { getBalanceWithoutDeposits } from './allocation';
import { findAccount, listOrderEntries } from './entries';
import type { AccountKey, LedgerEntry } from './model';

export interface OrderPayments {
  account: AccountKey;
  /** Set where a completed order was never owed. */
  settledBy: 'walkIn' | 'trackingOff' | null;
  /** The order's payments, refunds and credit notes. */
  entries: LedgerEntry[];
  /** What is left to pay, or to pay in advance on a confirmed order. */
  payableAmount: Amount;
  /** The part of the order that money on account has paid. */
  paidOnAccountAmount: Amount;
  /** The order's deposit, or the part of its credit that no other debt has used. */
  refundableAmount: Amount;
}

/** Returns null for an order that was never confirmed. */
export async function findOrderPayments(database: Database, orderId: string): Promise<OrderPayments | null> {
  const { partyId, kind, currency, number, status, total, unpaidAmount } = await getOrderSummary(
    database,
    orderId,
  );
  if (partyId === null || number === null) return null;
  const key = { partyId, kind, currency };
  const { isWalkIn } = await getParty(database, partyId);
  const entries = await listOrderEntries(database, orderId);
  const netAmount = sumBy(entries, (entry) => entry.amount);
  const payments: OrderPayments = {
    account: key,
    settledBy: null,
    entries: entries.filter((entry) => entry.type !== 'order'),
    payableAmount: unpaidAmount ?? 0,
    paidOnAccountAmount: 0,
    refundableAmount: Math.max(-netAmount, 0),
  };
  if (status === 'confirmed')
    return { ...payments, payableAmount: isWalkIn ? 0 : Math.max(total + netAmount, 0) };

  const account = await findAccount(database, key);
  const balance = account ? await getBalanceWithoutDeposits(database, account) : 0;
  const unusedCredit = Math.max(-balance, 0);
  const hasDebtEntry = entries.some((entry) => entry.type === 'order');
  if (status === 'completed' && total > 0 && !hasDebtEntry)
    payments.settledBy = isWalkIn ? 'walkIn' : 'trackingOff';
  return {
    ...payments,
    paidOnAccountAmount: Math.max(netAmount, 0) - payments.payableAmount,
    refundableAmount: Math.min(payments.refundableAmount, unusedCredit),
  };
}
