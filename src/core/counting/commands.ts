import type { CommandContext, Database, NewTableRow } from '../database';
import { AppError, ONE_UNIT, type Quantity, assertStorable, parseInput, requireRow } from '../lib';
import { type Product, type ProductChoice, getCategory, getProduct } from '../products';
import { type NewMovement, type StockOptions, postMovements, splitSignedQuantity } from '../stock';
import { type CountEntryInput, countEntrySchema } from './model';
import { findStockCount, listCountDifferences } from './queries';

/** Starts a count of one category, or of all products where `categoryId` is null. */
export async function startStockCount(
  { transaction, clock }: CommandContext,
  categoryId: string | null,
): Promise<void> {
  if (await findStockCount(transaction)) throw new AppError('stockCountInProgress', {});
  if (categoryId) await getCategory(transaction, categoryId);
  await transaction.insertInto('stockCounts').values({ categoryId, startedAt: clock.getTime() }).execute();
}

/** Stores a typed quantity. It is what is there now, so it is compared with the current stock. */
export async function setCountedQuantity(context: CommandContext, input: CountEntryInput): Promise<void> {
  const { productId, countedQty } = parseInput(countEntrySchema, input);
  const { stockQty } = await getCountableProduct(context.transaction, productId);
  await saveLine(context, { productId, countedQty, expectedQty: stockQty });
}

/**
 * Adds one unit or pack, and returns the product's count. A further scan continues the same count, so the
 * stock that it is compared with stays.
 */
export async function recordCountScan(
  context: CommandContext,
  { productId, pack }: ProductChoice,
): Promise<Quantity> {
  const { stockQty } = await getCountableProduct(context.transaction, productId);
  const lines = context.transaction.selectFrom('stockCountLines');
  const line = await lines
    .selectAll()
    .where('productId', '=', productId)
    .where('countedQty', 'is not', null)
    .executeTakeFirst();
  const lastScan = await lines
    .select('scanNumber')
    .where('scanNumber', 'is not', null)
    .orderBy('scanNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  const countedQty = assertStorable((line?.countedQty ?? 0) + (pack?.size ?? ONE_UNIT));
  await saveLine(context, {
    productId,
    countedQty,
    expectedQty: line?.expectedQty ?? stockQty,
    scanNumber: (lastScan?.scanNumber ?? 0) + 1,
  });
  return countedQty;
}

/** Posts one movement per difference and ends the count. Returns the number of movements. */
export async function applyStockCount(context: CommandContext, options?: StockOptions): Promise<number> {
  const { transaction } = context;
  const differences = await listCountDifferences(transaction, requireRow(await findStockCount(transaction)));
  const movements = differences.map(({ productId, differenceQty }): NewMovement => ({
    productId,
    source: 'manual',
    isFromStockCount: true,
    ...splitSignedQuantity(differenceQty),
  }));
  await postMovements(context, movements, options);
  await discardStockCount(context);
  return movements.length;
}

export async function discardStockCount({ transaction }: CommandContext): Promise<void> {
  await transaction.deleteFrom('stockCounts').execute();
}

async function getCountableProduct(database: Database, productId: string): Promise<Product> {
  const { categoryId, categoryName } = requireRow(await findStockCount(database));
  const product = await getProduct(database, productId);
  const { name } = product;
  if (product.isArchived) throw new AppError('archivedProductNotCountable', { name });
  if (categoryName !== null && product.categoryId !== categoryId)
    throw new AppError('productOutsideStockCount', { name, categoryName });
  return product;
}

async function saveLine(
  { transaction, clock }: CommandContext,
  line: Omit<NewTableRow<'stockCountLines'>, 'enteredAt'>,
): Promise<void> {
  const values = { ...line, enteredAt: clock.getTime() };
  await transaction
    .insertInto('stockCountLines')
    .values(values)
    .onConflict((conflict) => conflict.column('productId').doUpdateSet(values))
    .execute();
}
