import { sql } from 'kysely';
import { type CommandContext, type NewTableRow, type TableRow, insertRows } from '../database';
import { AppError, type Instant, type Quantity, assertStorable } from '../lib';
import { type StockOptions, type StockShortage, getSignedQuantity } from './model';

/** `date` defaults to the current time. */
export type NewMovement = Omit<NewTableRow<'movements'>, 'id' | 'date'> & { date?: Instant };

/**
 * Records `movements` and updates their products' stock. Every stock change goes through here.
 * Throws `stockShortage` where the sum for a product lowers its stock below zero, unless allowed.
 */
export async function postMovements(
  { transaction, clock, generateId }: CommandContext,
  movements: readonly NewMovement[],
  { allowNegativeStock = false }: StockOptions = {},
): Promise<void> {
  const differences = new Map<string, Quantity>();
  for (const movement of movements) {
    differences.set(
      movement.productId,
      assertStorable((differences.get(movement.productId) ?? 0) + getSignedQuantity(movement)),
    );
  }

  const { rows: products } = await sql<{ id: string; name: string; unit: string; stockQty: Quantity }>`
    update products set stockQty = stockQty + (difference.value ->> 1)
    from jsonb_each(${JSON.stringify([...differences])}) as difference
    where products.id = difference.value ->> 0
    returning id, name, unit, stockQty`.execute(transaction);
  if (products.length < differences.size) throw new AppError('notFound', {});

  const shortages: StockShortage[] = [];
  for (const { id, name, unit, stockQty } of products) {
    const requestedQty = -(differences.get(id) ?? 0);
    if (assertStorable(stockQty) < 0 && requestedQty > 0) {
      shortages.push({ productName: name, unit, availableQty: stockQty + requestedQty, requestedQty });
    }
  }
  if (shortages.length > 0 && !allowNegativeStock) throw new AppError('stockShortage', { shortages });

  const currentTime = clock.getTime();
  const rows = movements.map((movement): TableRow<'movements'> => ({
    id: generateId(),
    productId: movement.productId,
    type: movement.type,
    qty: movement.qty,
    date: movement.date ?? currentTime,
    note: movement.note ?? null,
    source: movement.source,
    orderId: movement.orderId ?? null,
    orderLineId: movement.orderLineId ?? null,
    reversedMovementId: movement.reversedMovementId ?? null,
  }));
  await insertRows(transaction, 'movements', rows);
}
