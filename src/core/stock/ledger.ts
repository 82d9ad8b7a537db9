import { type CommandContext, type NewTableRow, type TableRow, insertRows } from '../database';
import { AppError, type Instant, indexBy, requireRow } from '../lib';
import {
  type StockAccount,
  applyMovement,
  canValueStock,
  readAccounts,
  restartAccount,
  writeAccounts,
} from './accounts';
import { listCostOrigins } from './cost-origins';
import { type StockOptions, type StockShortage, getSignedQuantity } from './model';

/** `date` defaults to the current time. */
export type NewMovement = Omit<NewTableRow<'movements'>, 'id' | 'date' | 'currency' | 'unitCost' | 'cost'> & {
  date?: Instant;
};

/**
 * Costs and records `movements`, of which at most one may belong to each order line, and updates their
 * products' stock and value. Every stock change goes through here. Returns the rows in the order of `movements`.
 * Throws `stockShortage` where the sum for a product lowers its stock below zero, unless allowed.
 */
export async function postMovements(
  { transaction, clock, generateId }: CommandContext,
  movements: readonly NewMovement[],
  { allowNegativeStock = false }: StockOptions = {},
): Promise<TableRow<'movements'>[]> {
  const accounts = await readAccounts(transaction, new Set(movements.map(({ productId }) => productId)));
  const accountsById = indexBy(accounts, ({ product }) => product.id);
  const origins = await listCostOrigins(transaction, movements);
  const currentTime = clock.getTime();
  const rows = movements.map((movement, movementIndex): TableRow<'movements'> => {
    const { productId, type, qty, date = currentTime, source } = movement;
    const account = requireRow(accountsById.get(productId));
    return {
      id: generateId(),
      productId,
      type,
      qty,
      date,
      note: movement.note ?? null,
      source,
      orderId: movement.orderId ?? null,
      orderLineId: movement.orderLineId ?? null,
      creditNoteId: movement.creditNoteId ?? null,
      reversedMovementId: movement.reversedMovementId ?? null,
      isFromStockCount: movement.isFromStockCount ?? false,
      ...applyMovement(account, getSignedQuantity(movement), date, origins[movementIndex]),
    };
  });

  const shortages = allowNegativeStock ? [] : listShortages(accounts);
  if (shortages.length > 0) throw new AppError('stockShortage', { shortages });

  await writeAccounts(transaction, accounts);
  await insertRows(transaction, 'movements', rows);
  return rows;
}

/** Gives stock that has no cost its product's purchase price, from now on. Earlier movements keep their cost. */
export async function valueUncostedStock(
  { transaction, clock }: CommandContext,
  productIds: readonly string[],
): Promise<void> {
  const accounts = (await readAccounts(transaction, productIds)).filter(canValueStock);
  if (accounts.length === 0) return;
  for (const account of accounts) restartAccount(account, clock.getTime());
  await writeAccounts(transaction, accounts);
}

function listShortages(accounts: readonly StockAccount[]): StockShortage[] {
  return accounts
    .filter(({ product, balance }) => balance.qty < Math.min(0, product.stockQty))
    .map(({ product: { name, unit, stockQty }, balance }) => ({
      productName: name,
      unit,
      availableQty: stockQty,
      requestedQty: stockQty - balance.qty,
    }));
}
