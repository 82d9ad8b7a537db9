import { type SelectQueryBuilder, sql } from 'kysely';
import {
  type Database,
  type TableRow,
  type Tables,
  iteratePages,
  selectPage,
  selectValues,
} from '../database';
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

type OpenItem = TableRow<'openItems'>;
/** By order ID, with null for the opening balance. */
type DebtAmounts = Map<string | null, Amount>;

const DEBT_PAGE_SIZE = 200;

/**
 * Returns the account's open items after `newEntries`. A payment on account pays the oldest open debts, and its
 * reversal or refund reopens the newest paid ones. A new debt takes no money from another, whatever its date.
 */
export async function calculateOpenItems(
  database: Database,
  account: Account,
  newEntries: readonly TableRow<'ledgerEntries'>[],
): Promise<OpenItem[]> {
  const openItems = new Map<string, OpenItem>();
  let remainingAmount = await getBalanceWithoutDeposits(database, account);

  async function assignRemainingAmount(debts: AsyncIterable<Debt>, limits?: DebtAmounts): Promise<void> {
    if (remainingAmount <= 0) return;
    for await (const { id, orderId, dueDate, payableAmount, netAmount } of debts) {
      const assignedAmount = openItems.get(id)?.unpaidAmount ?? 0;
      const limit = limits ? (limits.get(orderId) ?? 0) : netAmount;
      const unpaidAmount = Math.min(assignedAmount + remainingAmount, netAmount, limit);
      if (unpaidAmount <= 0) continue;
      const isPartPaid = unpaidAmount < payableAmount;
      openItems.set(id, { entryId: id, accountId: account.id, orderId, dueDate, unpaidAmount, isPartPaid });
      remainingAmount -= unpaidAmount - assignedAmount;
      if (remainingAmount === 0) return;
    }
  }

  const limits = await calculateOpenAmounts(database, account.id, newEntries);
  const openOrderIds = [...limits.keys()].filter((orderId) => orderId !== null);
  await assignRemainingAmount(iterateDebts(database, account.id, openOrderIds), limits);
  await assignRemainingAmount(iterateDebts(database, account.id));
  return [...openItems.values()];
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

/** Applies to the stored open items the entries that belong to one debt, and leaves out those on account. */
async function calculateOpenAmounts(
  database: Database,
  accountId: string,
  newEntries: readonly TableRow<'ledgerEntries'>[],
): Promise<DebtAmounts> {
  const openItems = await database
    .selectFrom('openItems')
    .selectAll()
    .where('accountId', '=', accountId)
    .execute();
  const amounts = new Map(openItems.map((item) => [item.orderId, item.unpaidAmount]));
  for (const { type, orderId, amount } of newEntries)
    if (orderId || type === 'openingBalance') amounts.set(orderId, (amounts.get(orderId) ?? 0) + amount);
  return amounts;
}

/** Yields the debts with a positive `netAmount`: all orders or only `orderIds`, newest first, then the opening balance. */
async function* iterateDebts(
  database: Database,
  accountId: string,
  orderIds?: string[],
): AsyncGenerator<Debt> {
  const query = orderIds
    ? selectOrderDebts(database).where('orderId', 'in', selectValues(orderIds))
    : selectOrderDebts(database).where('accountId', '=', accountId);
  const pages = iteratePages(
    (page) => selectPage(query, { table: 'ledgerEntries', columns: ['date', 'id'], direction: 'desc' }, page),
    orderIds?.length ?? DEBT_PAGE_SIZE,
  );
  for await (const debts of pages) yield* debts.filter((debt) => debt.netAmount > 0);
  const opening = await findOpeningBalance(database, accountId);
  if (opening && opening.amount > 0)
    yield { ...opening, payableAmount: opening.amount, netAmount: opening.amount };
}

function selectOrderDebts(database: Database): SelectQueryBuilder<Tables, 'ledgerEntries', Debt> {
  const orderSum = sql`select sum(amount) from ledgerEntries as related where related.orderId = ledgerEntries.orderId`;
  return database
    .selectFrom('ledgerEntries')
    .select(['id', 'date', 'orderId', 'dueDate'])
    .select(sql<Amount>`(${orderSum} and related.type in ('order', 'creditNote'))`.as('payableAmount'))
    .select(sql<Amount>`(${orderSum})`.as('netAmount'))
    .where('type', '=', 'order');
}
