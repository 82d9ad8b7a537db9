import { sql } from 'kysely';
import { type Database, type TableRow, insertRows, selectValues, updateRows } from '../database';
import { type Amount, type Instant, type Price, type Quantity, assertStorable } from '../lib';
import type { CostOrigin } from './cost-origins';
import {
  type CostRate,
  type StockBalance,
  calculateMovementCosting,
  createOpeningBalance,
  toCostRate,
  toUnitCost,
} from './costing';

type ProductCosts = Pick<TableRow<'products'>, 'costCurrency' | 'averageCostAmount' | 'averageCostQty'>;
type MovementCosts = Pick<TableRow<'movements'>, 'currency' | 'unitCost' | 'cost'>;

/** A product's stock and value while movements are posted to it. */
export interface StockAccount {
  product: Pick<TableRow<'products'>, 'id' | 'name' | 'unit' | 'purchasePrice' | 'stockQty'>;
  /** The currency setting, which is that of `product.purchasePrice`. */
  priceCurrency: string;
  /** The currency of `balance`. */
  currency: string;
  balance: StockBalance;
  lastMovementDate: Instant | null;
  newRevaluations: TableRow<'revaluations'>[];
}

function getAverageRate({ averageCostAmount: amount, averageCostQty: qty }: ProductCosts): CostRate | null {
  return amount === null || qty === null ? null : { amount, qty };
}

/** Returns the average cost of one unit in `product.costCurrency`, or null while no cost is known. */
export function getAverageCost(product: ProductCosts): Price | null {
  const rate = getAverageRate(product);
  return rate && product.costCurrency ? toUnitCost(rate, product.costCurrency) : null;
}

export async function readAccounts(
  database: Database,
  productIds: Iterable<string>,
): Promise<StockAccount[]> {
  const products = await database
    .selectFrom('products')
    .select(['id', 'name', 'unit', 'purchasePrice', 'stockQty', 'stockValue'])
    .select(['costCurrency', 'averageCostAmount', 'averageCostQty'])
    .select([
      sql<string>`(select currency from settings)`.as('priceCurrency'),
      sql<Instant | null>`(select max(date) from movements where productId = products.id)`.as(
        'lastMovementDate',
      ),
    ])
    .where('id', 'in', selectValues(productIds))
    .execute();
  return products.map((product) => ({
    product,
    priceCurrency: product.priceCurrency,
    currency: product.costCurrency ?? product.priceCurrency,
    balance: { qty: product.stockQty, value: product.stockValue, averageRate: getAverageRate(product) },
    lastMovementDate: product.lastMovementDate,
    newRevaluations: [],
  }));
}

/** True for stock that came in while no cost was known, once its product has a purchase price. */
export function canValueStock({ product, balance }: StockAccount): boolean {
  return balance.qty > 0 && !balance.averageRate && product.purchasePrice > 0;
}

/** Values the stock of `account` at the purchase price, in the currency of the settings. */
export function restartAccount(account: StockAccount, date: Instant): void {
  const { product, priceCurrency, balance } = account;
  addRevaluation(account, date, -balance.qty, -balance.value);
  account.currency = priceCurrency;
  account.balance = createOpeningBalance(balance.qty, toCostRate(product.purchasePrice, priceCurrency));
  addRevaluation(account, date, balance.qty, account.balance.value);
}

/** A revaluation corrects the sum of all movements, so it is never dated before any of them. */
function addRevaluation(account: StockAccount, date: Instant, qty: Quantity, value: Amount): void {
  if (qty === 0 && value === 0) return;
  const { product, currency, lastMovementDate } = account;
  account.newRevaluations.push({
    productId: product.id,
    date: Math.max(date, lastMovementDate ?? date),
    currency,
    qty,
    value,
  });
}

/**
 * Applies a movement to `account` and returns its costs. An `origin` in a currency that is neither the
 * account's nor the setting is ignored, because no exchange rate is known.
 */
export function applyMovement(
  account: StockAccount,
  difference: Quantity,
  date: Instant,
  origin: CostOrigin | undefined,
): MovementCosts {
  const { product, priceCurrency } = account;
  account.lastMovementDate = Math.max(date, account.lastMovementDate ?? date);

  const purchaseRate = toCostRate(product.purchasePrice, priceCurrency);
  // In a former currency the average replaces the purchase price, for the orders and reversals in that currency.
  const formerRate =
    account.currency !== priceCurrency && origin?.currency === account.currency
      ? account.balance.averageRate
      : null;
  if ((account.currency !== priceCurrency && !formerRate) || canValueStock(account))
    restartAccount(account, date);

  const { currency } = account;
  const source = origin?.currency === currency ? origin.source : undefined;
  const { rate, cost, balance } = calculateMovementCosting(
    account.balance,
    difference,
    formerRate ?? purchaseRate,
    source,
  );
  addRevaluation(
    account,
    date,
    0,
    assertStorable(balance.value - account.balance.value - Math.sign(difference) * cost),
  );
  account.balance = balance;
  return { currency, unitCost: toUnitCost(rate, currency), cost };
}

/** Stores the balances and the new revaluations of `accounts`. */
export async function writeAccounts(transaction: Database, accounts: readonly StockAccount[]): Promise<void> {
  const products = accounts.map(({ product, currency, balance: { qty, value, averageRate } }) => ({
    id: product.id,
    stockQty: qty,
    stockValue: value,
    costCurrency: currency,
    averageCostAmount: averageRate?.amount ?? null,
    averageCostQty: averageRate?.qty ?? null,
  }));
  const revaluations = accounts.flatMap((account) => account.newRevaluations);
  await updateRows(transaction, 'products', products);
  await insertRows(transaction, 'revaluations', revaluations);
}
