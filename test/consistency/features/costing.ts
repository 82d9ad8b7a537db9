import assert from 'node:assert/strict';

/** The quantity and value of each product in each currency. */
const BALANCES_SQL = `
  select productId, currency, sum(qty) as qty, sum(value) as value from (
    select productId, currency, iif(type = 'input', qty, -qty) as qty, iif(type = 'input', cost, -cost) as value from movements
    union all select productId, currency, qty, value from revaluations
  ) group by productId, currency`;

export const invariants = {
  'stock value equals the sum of costs and revaluations, and lies in one currency': `
    select balances.* from (${BALANCES_SQL}) as balances join products on products.id = productId
    where qty <> iif(currency = costCurrency, stockQty, 0) or value <> iif(currency = costCurrency, stockValue, 0)`,
  'stock value is zero or has the sign of the stock': `
    select id, stockQty, stockValue from products where sign(stockValue) not in (0, sign(stockQty))`,
  'the delivered cost of a line equals the cost of its deliveries': `
    select orderLines.id, deliveredCost from orderLines join orders on orders.id = orderLines.orderId
    left join movements on orderLineId = orderLines.id and creditNoteId is null
    group by orderLines.id
    having deliveredCost is not iif(
      max(movements.currency <> orders.currency), null,
      coalesce(sum(iif((type = 'output') = (kind = 'sale'), cost, -cost)), 0))`,
  'a line that has wholly moved back has no cost': `
    select orderLineId from movements where orderLineId is not null group by orderLineId
    having count(distinct currency) = 1 and sum(iif(type = 'input', qty, -qty)) = 0
      and sum(iif(type = 'input', cost, -cost)) <> 0`,
  'a wholly received purchase line costs its net amount': `
    select orderLines.id from orderLines join orders on orders.id = orderId
    where kind = 'purchase' and deliveredQty = baseQty and deliveredCost <> netShare`,
  'a reversal costs what its original did': `
    select reversal.id from movements as reversal join movements as original on original.id = reversal.reversedMovementId
    where reversal.currency = original.currency and reversal.cost <> original.cost`,
};

/** A revaluation never changes, and is deleted only with its product. */
export function assertTransition(previousState, state) {
  const productIds = new Set(state.products.map(({ id }) => id));
  const expectedRows = previousState.revaluations.filter(({ productId }) => productIds.has(productId));
  assert.deepEqual(state.revaluations.slice(0, expectedRows.length), expectedRows);
}
