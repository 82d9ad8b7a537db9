import { type CommandContext, type Database, getRowById } from '../database';
import { AppError, assertNotFuture, parseInput, toCalendarDate } from '../lib';
import { PARTY_ROLES, getOrderSummary } from '../orders';
import { type Party, getParty, hasRole } from '../parties';
import { getSettings } from '../settings';
import { sumMoneyOnAccount } from './allocation';
import { filterOrderEntries, findAccount, findOpeningBalance, getEntry, sumEntries } from './entries';
import { postEntries } from './ledger';
import {
  type Account,
  type AccountKey,
  type OpeningBalanceInput,
  type PaymentInput,
  calculateDueDate,
  canReverseEntry,
  createOpeningBalanceSchema,
  createPaymentSchema,
} from './model';

/**
 * Records a payment or a refund. A payment against a confirmed order is its deposit, and what exceeds a
 * completed order goes on account.
 */
export async function recordPayment(
  context: CommandContext,
  key: AccountKey,
  input: PaymentInput,
): Promise<void> {
  const { transaction } = context;
  const party = await getAccountHolder(transaction, key);
  if (input.orderId) await assertOrderMatches(transaction, key, input.orderId, input.type);
  else await assertAccountAllowed(transaction, key, party);
  const { amount, ...entry } = parseInput(createPaymentSchema(key.currency), input);
  assertNotFuture(entry.date, toCalendarDate(context.clock.getTime()));

  const isRefund = entry.type === 'refund';
  const account = await postEntries(context, key, [{ ...entry, amount: isRefund ? amount : -amount }]);
  if (!isRefund) return;
  if (entry.orderId && (await sumEntries(filterOrderEntries(transaction, entry.orderId))) > 0)
    throw new AppError('refundExceedsOrderCredit', {}, 'amount');
  if ((await sumMoneyOnAccount(transaction, account)) < 0)
    throw new AppError('refundExceedsAccountCredit', {}, 'amount');
}

/** Records what was owed before the account's orders were tracked. */
export async function recordOpeningBalance(
  context: CommandContext,
  key: AccountKey,
  input: OpeningBalanceInput,
): Promise<void> {
  const { transaction } = context;
  const party = await getAccountHolder(transaction, key);
  await assertAccountAllowed(transaction, key, party);
  const { amount, isCredit, date, note } = parseInput(createOpeningBalanceSchema(key.currency), input);
  assertNotFuture(date, toCalendarDate(context.clock.getTime()));
  const account = await findAccount(transaction, key);
  if (account && (await findOpeningBalance(transaction, account.id)))
    throw new AppError('openingBalanceExists', {});
  const figures = isCredit ? { amount: -amount } : { amount, dueDate: calculateDueDate(date, party) };
  await postEntries(context, key, [{ type: 'openingBalance', date, note, ...figures }]);
}

/** Cancels a payment, refund or opening balance with the opposite entry, dated today. */
export async function reverseEntry(context: CommandContext, id: string): Promise<void> {
  const { transaction, clock } = context;
  const entry = await getEntry(transaction, id);
  if (!canReverseEntry(entry)) throw new AppError('entryNotReversible', {});
  const { accountId, type, orderId, method, amount } = entry;
  const key = await getRowById(transaction, 'accounts', accountId);
  const account = await postEntries(context, key, [
    { type, orderId, method, amount: -amount, date: toCalendarDate(clock.getTime()), reversedEntryId: id },
  ]);
  if (await hasUncoveredRefund(transaction, account, orderId)) throw new AppError('entryAlreadyRefunded', {});
}

async function hasUncoveredRefund(
  database: Database,
  account: Account,
  orderId: string | null,
): Promise<boolean> {
  if (orderId) {
    const orderCredits = filterOrderEntries(database, orderId).where('type', '<>', 'order');
    if ((await sumEntries(orderCredits)) > 0) return true;
  }
  return (await sumMoneyOnAccount(database, account)) < 0;
}

async function getAccountHolder(database: Database, { partyId }: AccountKey): Promise<Party> {
  if (!(await getSettings(database)).hasPaymentTracking) throw new AppError('paymentsNotTracked', {});
  const party = await getParty(database, partyId);
  if (party.isWalkIn) throw new AppError('walkInHasNoAccount', {});
  return party;
}

/** A new account needs the party's role and the currency of the settings. */
async function assertAccountAllowed(database: Database, key: AccountKey, party: Party): Promise<void> {
  if (await findAccount(database, key)) return;
  const role = PARTY_ROLES[key.kind];
  if (!hasRole(party.kind, role)) throw new AppError(`${role}Required`, {});
  assertCurrency(key.currency, (await getSettings(database)).currency);
}

async function assertOrderMatches(
  database: Database,
  key: AccountKey,
  orderId: string,
  type: PaymentInput['type'],
): Promise<void> {
  const { partyId, kind, currency, status } = await getOrderSummary(database, orderId);
  const isPayable =
    status === 'confirmed' || status === 'completed' || (status === 'cancelled' && type === 'refund');
  if (!isPayable || partyId !== key.partyId || kind !== key.kind) throw new AppError('orderNotPayable', {});
  assertCurrency(key.currency, currency);
}

function assertCurrency(currency: string, expectedCurrency: string): void {
  if (currency !== expectedCurrency)
    throw new AppError('paymentCurrencyMismatch', { currency, expectedCurrency });
}
