import { sql } from 'kysely';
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
  const { rows } = await sql<LineHistory>`
    select line.*,
      iif(count(distinct movements.currency) filter (where type = deliveryType) = 1,
        min(movements.currency) filter (where type = deliveryType), null) as costCurrency,
      sum(iif(type = deliveryType, qty, 0)) as deliveredQty,
      sum(iif(type = deliveryType, cost, 0)) as deliveredCost,
      sum(iif(type <> deliveryType, qty, 0)) as returnedQty
    from (
      select orderLines.id, currency, netShare, baseQty, iif(kind = 'sale', 'output', 'input') as deliveryType
      from orderLines join orders on orders.id = orderId
      where orderLines.id in ${selectValues(ids)}
    ) as line
    left join movements on orderLineId = line.id
    group by line.id`.execute(database);
  return rows;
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
