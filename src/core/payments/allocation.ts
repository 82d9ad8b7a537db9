import { type SelectQueryBuilder, sql } from 'kysely';
import { type Database, type TableRow, type Tables, iteratePages, selectPage } from '../database';
import type { Amount } from '../lib';
import { findOpeningBalance, sumEntries } from './entries';
import type { Account } from './model';

/** A completed order, or an opening balance that is owed. */
interface Debt extends Pick<TableRow<'ledgerEntries'>, 'id' | 'date' | 'orderId' | 'dueDate'> {
  /** After the order's credit notes. */
  payableAmount: Amount;
  /** After the order's own payments and refunds too. Negative where it is overpaid. */
  netAmount: Amount;
}

const DEBT_PAGE_SIZE = 200;

/**
 * Derives the unpaid debts from the ledger alone, so that a reversal or a refund has no allocation to undo.
 * Money on account pays the oldest debts first, which leaves the balance on the newest ones.
 */
export async function calculateOpenItems(
  database: Database,
  account: Account,
): Promise<TableRow<'openItems'>[]> {
  const openItems: TableRow<'openItems'>[] = [];
  let remainingAmount = await getBalanceWithoutDeposits(database, account);
  if (remainingAmount <= 0) return openItems;
  for await (const { id, orderId, dueDate, payableAmount, netAmount } of iterateDebts(database, account.id)) {
    const unpaidAmount = Math.min(netAmount, remainingAmount);
    const isPartPaid = unpaidAmount < payableAmount;
    openItems.push({ entryId: id, accountId: account.id, orderId, dueDate, unpaidAmount, isPartPaid });
    remainingAmount -= unpaidAmount;
    if (remainingAmount === 0) break;
  }
  return openItems;
}

/** Sums what no single order holds: payments on account, opening credit, excess on orders and released deposits. */
export async function sumMoneyOnAccount(database: Database, account: Account): Promise<Amount> {
  let debtAmount = 0;
  for await (const debt of iterateDebts(database, account.id)) debtAmount += debt.netAmount;
  return debtAmount - (await getBalanceWithoutDeposits(database, account));
}

/** A deposit pays no other debt while its order is confirmed. */
export async function getBalanceWithoutDeposits(
  database: Database,
  { partyId, kind, currency, balance }: Account,
): Promise<Amount> {
  const confirmedOrderIds = database
    .selectFrom('orders')
    .select('id')
    .where((builder) => builder.and({ status: 'confirmed', kind, currency, partyId }));
  return (
    balance -
    (await sumEntries(database.selectFrom('ledgerEntries').where('orderId', 'in', confirmedOrderIds)))
  );
}

/** Yields the debts with a positive `netAmount`, newest first. The opening balance counts as the oldest. */
async function* iterateDebts(database: Database, accountId: string): AsyncGenerator<Debt> {
  const query = selectOrderDebts(database, accountId);
  const pages = iteratePages(
    (page) => selectPage(query, { table: 'ledgerEntries', columns: ['date', 'id'], direction: 'desc' }, page),
    DEBT_PAGE_SIZE,
  );
  for await (const debts of pages) yield* debts.filter((debt) => debt.netAmount > 0);
  const opening = await findOpeningBalance(database, accountId);
  if (opening && opening.amount > 0)
    yield { ...opening, payableAmount: opening.amount, netAmount: opening.amount };
}

function selectOrderDebts(
  database: Database,
  accountId: string,
): SelectQueryBuilder<Tables, 'ledgerEntries', Debt> {
  const orderSum = sql`select sum(amount) from ledgerEntries as related where related.orderId = ledgerEntries.orderId`;
  return database
    .selectFrom('ledgerEntries')
    .select(['id', 'date', 'orderId', 'dueDate'])
    .select(sql<Amount>`(${orderSum} and related.type in ('order', 'creditNote'))`.as('payableAmount'))
    .select(sql<Amount>`(${orderSum})`.as('netAmount'))
    .where('accountId', '=', accountId)
    .where('type', '=', 'order');
}
