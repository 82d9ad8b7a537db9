import { type SqlBool, sql } from 'kysely';
import { type Database, type NewTableRow, selectValues } from '../database';
import { type Amount, type Quantity, indexBy } from '../lib';
import type { CostSource } from './costing';
import type { MovementType } from './model';

type MovementLinks = Pick<NewTableRow<'movements'>, 'type' | 'orderLineId' | 'reversedMovementId'>;

/** What the order line or the reversed movement of a movement says about its cost. */
export interface CostOrigin {
  /** Null where the deliveries of a line were costed in several currencies. */
  currency: string | null;
  /** Absent for the delivery of a sale, which costs the average. */
  source?: CostSource;
}

interface LineHistory {
  id: string;
  deliveryType: MovementType;
  currency: string;
  netShare: Amount;
  baseQty: Quantity;
  costCurrency: string | null;
  deliveredQty: Quantity;
  deliveredCost: Amount;
  returnedQty: Quantity;
}

/** Returns the origin of each of `movements`, or undefined where it has none. */
export async function listCostOrigins(
  database: Database,
  movements: readonly MovementLinks[],
): Promise<(CostOrigin | undefined)[]> {
  const lineIds = movements.flatMap((movement) => movement.orderLineId ?? []);
  const reversedIds = movements.flatMap((movement) => movement.reversedMovementId ?? []);
  const lines = indexBy(await listLineHistories(database, lineIds), (line) => line.id);
  const reversalOrigins = await getReversalOrigins(database, reversedIds);
  return movements.map(({ type, orderLineId, reversedMovementId }) => {
    const line = lines.get(orderLineId ?? '');
    return line ? getLineOrigin(line, type) : reversalOrigins.get(reversedMovementId ?? '');
  });
}

function getLineOrigin(line: LineHistory, type: MovementType): CostOrigin {
  const isPurchase = line.deliveryType === 'input';
  if (type !== line.deliveryType) {
    const rate = { amount: line.deliveredCost, qty: line.deliveredQty };
    return { currency: line.costCurrency, source: { rate, costedQty: line.returnedQty, isPurchase } };
  }
  if (type === 'output') return { currency: line.currency };
  const rate = { amount: line.netShare, qty: line.baseQty };
  return { currency: line.currency, source: { rate, costedQty: line.deliveredQty, isPurchase } };
}

async function listLineHistories(database: Database, ids: string[]): Promise<LineHistory[]> {
  if (ids.length === 0) return [];
  const deliveryType = sql<MovementType>`iif(orders.kind = 'sale', 'output', 'input')`;
  const isDelivery = sql<SqlBool>`movements.type = ${deliveryType}`;
  const deliveryCurrency = sql`iif(${isDelivery}, movements.currency, null)`;
  return database
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .leftJoin('movements', 'movements.orderLineId', 'orderLines.id')
    .select([
      'orderLines.id',
      'orders.currency',
      'netShare',
      'baseQty',
      deliveryType.as('deliveryType'),
      sql<
        string | null
      >`iif(min(${deliveryCurrency}) = max(${deliveryCurrency}), min(${deliveryCurrency}), null)`.as(
        'costCurrency',
      ),
      sql<Quantity>`sum(iif(${isDelivery}, movements.qty, 0))`.as('deliveredQty'),
      sql<Amount>`sum(iif(${isDelivery}, movements.cost, 0))`.as('deliveredCost'),
      sql<Quantity>`sum(iif(not ${isDelivery}, movements.qty, 0))`.as('returnedQty'),
    ])
    .where('orderLines.id', 'in', selectValues(ids))
    .groupBy('orderLines.id')
    .execute();
}

async function getReversalOrigins(database: Database, ids: string[]): Promise<Map<string, CostOrigin>> {
  if (ids.length === 0) return new Map();
  const rows = await database
    .selectFrom('movements')
    .select(['id', 'currency', 'cost as amount', 'qty'])
    .where('id', 'in', selectValues(ids))
    .execute();
  return new Map(rows.map(({ id, currency, ...rate }) => [id, { currency, source: { rate, costedQty: 0 } }]));
}
