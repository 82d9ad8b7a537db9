import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database';
import { type Amount, type CalendarDate, type Quantity, getEndOfDay } from '../lib';
import { chooseCurrency } from './model';

/** Where no stock is valued in `currency`, the valuation falls back to another. */
export interface ValuationRequest {
  currency: string;
  /** Values the stock at the end of this day, instead of the current stock. */
  date?: CalendarDate;
  categoryId?: string;
  /** Limits `rows`. The total still covers all of them. */
  rowLimit?: number;
}

export interface ProductValuation {
  id: string;
  name: string;
  sku: string;
  unit: string;
  categoryName: string | null;
  isArchived: boolean;
  qty: Quantity;
  value: Amount;
  /** The average cost as an exact fraction: `averageCostQty` costs this amount. */
  averageCostAmount: Amount;
  averageCostQty: Quantity;
}

export interface ValuationTotal {
  totalValue: Amount;
  productCount: number;
  negativeStockCount: number;
  /** Counts the products whose stock is positive and cost nothing. */
  zeroCostCount: number;
}

export interface StockValuation extends ValuationTotal {
  request: ValuationRequest;
  currency: string;
  /** Every currency in which stock is valued. */
  currencies: string[];
  /** The products whose stock is not zero, archived ones too, in descending order of value. */
  rows: ProductValuation[];
}

export async function getStockValuation(
  database: Database,
  request: ValuationRequest,
): Promise<StockValuation> {
  const valuations = [];
  for (const currency of await listCostCurrencies(database)) {
    const rows = await listValuationRows(database, { ...request, currency });
    if (rows.length > 0) valuations.push({ currency, rows });
  }
  const currency = chooseCurrency(valuations, request.currency);
  const rows = valuations.find((valuation) => valuation.currency === currency)?.rows ?? [];
  const { totalValue = 0, productCount = 0, negativeStockCount = 0, zeroCostCount = 0 } = rows[0] ?? {};
  const currencies = valuations.map((valuation) => valuation.currency);
  return { request, currency, currencies, rows, totalValue, productCount, negativeStockCount, zeroCostCount };
}

async function listCostCurrencies(database: Database): Promise<string[]> {
  const { rows } = await sql<{ currency: string }>`
    select distinct costCurrency as currency from products where costCurrency is not null
    union select distinct currency from revaluations`.execute(database);
  return rows.map((row) => row.currency);
}

/** Each row repeats the total, so that the movements are read once. */
async function listValuationRows(
  database: Database,
  request: ValuationRequest,
): Promise<(ProductValuation & ValuationTotal)[]> {
  const { date, rowLimit = -1 } = request;
  const { rows } = await sql<ProductValuation & ValuationTotal>`
    with balances as materialized (${date ? selectPastBalances(request, date) : selectCurrentBalances(request)})
    select ranking.*, total.*, products.name, sku, unit, isArchived, categories.name as categoryName
    from (
      select sum(value) as totalValue, count(*) as productCount,
        sum(qty < 0) as negativeStockCount, sum(qty > 0 and value = 0) as zeroCostCount
      from balances
    ) as total
    cross join (select * from balances order by value desc, id limit ${sql.lit(rowLimit)}) as ranking
    join products on products.id = ranking.id
    left join categories on categories.id = categoryId
    order by value desc, ranking.id`.execute(database);
  return rows;
}

function selectCurrentBalances({ currency, categoryId }: ValuationRequest): RawBuilder<unknown> {
  return sql`
    select id, stockQty as qty, stockValue as value,
      coalesce(averageCostAmount, abs(stockValue)) as averageCostAmount,
      coalesce(averageCostQty, abs(stockQty)) as averageCostQty
    from products
    where stockQty <> 0 and costCurrency = ${currency} ${categoryId ? sql`and categoryId = ${categoryId}` : sql``}`;
}

/**
 * Sums the movements in the order of their covering index. A backdated output has the average of the day when it was
 * recorded, so the sum can differ in sign from the stock; such stock has no value.
 */
function selectPastBalances(
  { currency, categoryId }: ValuationRequest,
  date: CalendarDate,
): RawBuilder<unknown> {
  const condition = sql`date <= ${getEndOfDay(date)} and currency = ${currency}
    ${categoryId ? sql`and productId in (select id from products where categoryId = ${categoryId})` : sql``}`;
  return sql`
    select id, qty, sign(qty) * absoluteValue as value, absoluteValue as averageCostAmount, abs(qty) as averageCostQty
    from (
      select productId as id, sum(qty) as qty, max(0, sign(sum(qty)) * sum(value)) as absoluteValue
      from (
        select productId, sum(iif(type = 'input', qty, -qty)) as qty, sum(iif(type = 'input', cost, -cost)) as value
        from movements indexed by movementsByProduct where ${condition} group by productId
        union all
        select productId, sum(qty), sum(value) from revaluations where ${condition} group by productId
      )
      group by productId
    )
    where qty <> 0`;
}
