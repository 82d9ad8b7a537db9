import { sql } from 'kysely';
import { type Store, type Tuple, mapValue } from '../../database';
import { PERCENT_SCALE, PRICE_SCALE, QUANTITY_SCALE, getCurrencyScale } from '../../lib';
import { type OrderFilter, type OrderKind, type OrderStatus, countOrders } from '../../orders';
import { findCurrencyIndex } from '../table';
import {
  iterateOrderBatches,
  listOrderLineTuples,
  listOrderTuples,
  summarizeExportedOrderLines,
} from './order-queries';
import { type SourceColumn, type TableSource, createSqlSource } from './table-source';

type OrderHeaderKey = 'number' | 'type' | 'date' | 'status' | 'party' | 'company' | 'taxId' | 'notes';
type LineHeaderKey = 'sku' | 'product' | 'quantity' | 'unit' | 'unitPrice' | 'discountPct' | 'taxPct';
type AmountHeaderKey = 'currency' | 'subtotal' | 'tax' | 'total';

export interface OrderExportLabels {
  sheetNames: Record<'orders' | 'orderLines', string>;
  headers: Record<OrderHeaderKey | LineHeaderKey | AmountHeaderKey | 'orderId', string>;
  pricingHeaders: Record<'packSize' | 'baseQuantity' | 'baseUnit' | 'taxMode', string>;
  taxModes: Record<'included' | 'excluded', string>;
  kinds: Record<OrderKind, string>;
  statuses: Record<OrderStatus, string>;
}

/** Returns the orders that match `filter`, newest first. */
export async function createOrderSource(
  store: Store,
  filter: OrderFilter,
  labels: OrderExportLabels,
): Promise<TableSource> {
  const { sheetNames, headers } = labels;
  const columns = addOrderColumns(labels, [
    { header: headers.company, type: 'text', element: 'parties.company' },
    { header: headers.taxId, type: 'text', element: 'parties.taxId' },
    ...createAmountColumns(labels, 'subtotal', 'taxTotal'),
    { header: headers.notes, type: 'text', element: 'orders.notes' },
  ]);
  const rowCount = await store.runQuery(countOrders, filter);
  return createSqlSource({ name: sheetNames.orders, rowCount, columns }, (elements) =>
    removeAmountScales(iterateOrderBatches(store, filter, listOrderTuples, elements), columns),
  );
}

/** Returns the lines of those orders. Their amounts are apportioned shares, which add up to the order's. */
export async function createOrderLineSource(
  store: Store,
  filter: OrderFilter,
  labels: OrderExportLabels,
): Promise<TableSource> {
  const { sheetNames, headers, pricingHeaders, taxModes } = labels;
  const { rowCount, hasPacks, hasTaxInclusivePrices } = await store.runQuery(
    summarizeExportedOrderLines,
    filter,
  );
  const columns = addOrderColumns(labels, [
    { header: headers.sku, type: 'code', element: 'productSku' },
    { header: headers.product, type: 'text', element: 'productName' },
    { header: headers.quantity, type: 'number', scale: QUANTITY_SCALE, element: 'qty' },
    { header: headers.unit, type: 'text', element: sql`coalesce(packName, unit)` },
    { header: headers.unitPrice, type: 'money', scale: PRICE_SCALE, element: 'unitPrice' },
    { header: headers.discountPct, type: 'number', scale: PERCENT_SCALE, element: 'orderLines.discountPct' },
    { header: headers.taxPct, type: 'number', scale: PERCENT_SCALE, element: 'taxPct' },
    ...createAmountColumns(labels, 'netShare', 'taxShare'),
  ]);
  if (hasPacks) {
    columns.push(
      { header: pricingHeaders.packSize, type: 'number', scale: QUANTITY_SCALE, element: 'packSize' },
      { header: pricingHeaders.baseQuantity, type: 'number', scale: QUANTITY_SCALE, element: 'baseQty' },
      { header: pricingHeaders.baseUnit, type: 'text', element: 'unit' },
    );
  }
  if (hasTaxInclusivePrices) {
    const element = sql`iif(isTaxInclusive, ${taxModes.included}, ${taxModes.excluded})`;
    columns.push({ header: pricingHeaders.taxMode, type: 'text', element });
  }
  return createSqlSource({ name: sheetNames.orderLines, rowCount, columns }, (elements) =>
    removeAmountScales(iterateOrderBatches(store, filter, listOrderLineTuples, elements), columns),
  );
}

/** Surrounds `columns` with those that identify the order. The ID links a draft, which has no number, to its lines. */
function addOrderColumns(
  { headers, kinds, statuses }: OrderExportLabels,
  columns: SourceColumn[],
): SourceColumn[] {
  return [
    { header: headers.number, type: 'text', element: 'orders.number' },
    { header: headers.type, type: 'text', element: mapValue('orders.kind', kinds) },
    { header: headers.date, type: 'date', element: 'orders.date' },
    { header: headers.status, type: 'text', element: mapValue('orders.status', statuses) },
    { header: headers.party, type: 'text', element: 'parties.name' },
    ...columns,
    { header: headers.orderId, type: 'text', element: 'orders.id' },
  ];
}

/** The amounts have no `scale`, because each row has its own currency. */
function createAmountColumns({ headers }: OrderExportLabels, net: string, tax: string): SourceColumn[] {
  return [
    { header: headers.currency, type: 'currency', element: 'orders.currency' },
    { header: headers.subtotal, type: 'money', element: net },
    { header: headers.tax, type: 'money', element: tax },
    { header: headers.total, type: 'money', element: sql`${sql.ref(net)} + ${sql.ref(tax)}` },
  ];
}

/** Converts the cells of `createAmountColumns` from minor units. */
async function* removeAmountScales(
  batches: AsyncIterable<Tuple[]>,
  columns: readonly SourceColumn[],
): AsyncGenerator<Tuple[]> {
  const currencyIndex = findCurrencyIndex(columns);
  const amountIndexes = columns.flatMap(({ type, scale }, index) =>
    type === 'money' && scale === undefined ? index : [],
  );
  for await (const tuples of batches) {
    for (const tuple of tuples) {
      const divisor = 10 ** getCurrencyScale(String(tuple[currencyIndex]));
      for (const index of amountIndexes) tuple[index] = Number(tuple[index]) / divisor;
    }
    yield tuples;
  }
}
