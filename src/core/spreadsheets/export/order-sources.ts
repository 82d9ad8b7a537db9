import type { Store } from '../../database';
import { type Amount, PERCENT_SCALE, PRICE_SCALE, QUANTITY_SCALE, getCurrencyScale } from '../../lib';
import { type OrderFilter, type OrderKind, type OrderStatus, countOrders } from '../../orders';
import {
  type ExportedOrder,
  type ExportedOrderHeader,
  type ExportedOrderLine,
  iterateOrderBatches,
  listExportedOrderLines,
  listExportedOrders,
  summarizeExportedOrderLines,
} from './order-queries';
import { type SourceColumn, type TableSource, createBatchedSource } from './table-source';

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
  return createBatchedSource<ExportedOrder>({
    name: sheetNames.orders,
    rowCount: await store.runQuery(countOrders, filter),
    readRows: () => iterateOrderBatches(store, filter, listExportedOrders),
    columns: addOrderColumns(labels, [
      { header: headers.company, type: 'text', getValue: (row) => row.company },
      { header: headers.taxId, type: 'text', getValue: (row) => row.taxId },
      { header: headers.currency, type: 'text', getValue: (row) => row.currency },
      createAmountColumn(headers.subtotal, (row) => row.subtotal),
      createAmountColumn(headers.tax, (row) => row.taxTotal),
      createAmountColumn(headers.total, (row) => row.total),
      { header: headers.notes, type: 'text', getValue: (row) => row.notes },
    ]),
  });
}

/** Returns the lines of those orders. Their amounts are apportioned shares, which add up to the order's. */
export async function createOrderLineSource(
  store: Store,
  filter: OrderFilter,
  labels: OrderExportLabels,
): Promise<TableSource> {
  const { sheetNames, headers } = labels;
  const { rowCount, hasPacks, hasTaxInclusivePrices } = await store.runQuery(
    summarizeExportedOrderLines,
    filter,
  );
  return createBatchedSource<ExportedOrderLine>({
    name: sheetNames.orderLines,
    rowCount,
    readRows: () => iterateOrderBatches(store, filter, listExportedOrderLines),
    columns: addOrderColumns<ExportedOrderLine>(labels, [
      { header: headers.sku, type: 'code', getValue: (row) => row.productSku },
      { header: headers.product, type: 'text', getValue: (row) => row.productName },
      { header: headers.quantity, type: 'number', scale: QUANTITY_SCALE, getValue: (row) => row.qty },
      { header: headers.unit, type: 'text', getValue: (row) => row.packName ?? row.unit },
      { header: headers.unitPrice, type: 'money', scale: PRICE_SCALE, getValue: (row) => row.unitPrice },
      {
        header: headers.discountPct,
        type: 'number',
        scale: PERCENT_SCALE,
        getValue: (row) => row.discountPct,
      },
      { header: headers.taxPct, type: 'number', scale: PERCENT_SCALE, getValue: (row) => row.taxPct },
      { header: headers.currency, type: 'text', getValue: (row) => row.currency },
      createAmountColumn(headers.subtotal, (row) => row.netShare),
      createAmountColumn(headers.tax, (row) => row.taxShare),
      createAmountColumn(headers.total, (row) => row.netShare + row.taxShare),
    ]).concat(
      hasPacks ? createPackColumns(labels) : [],
      hasTaxInclusivePrices ? createTaxModeColumn(labels) : [],
    ),
  });
}

function createPackColumns({
  pricingHeaders: headers,
}: OrderExportLabels): SourceColumn<ExportedOrderLine>[] {
  return [
    { header: headers.packSize, type: 'number', scale: QUANTITY_SCALE, getValue: (row) => row.packSize },
    { header: headers.baseQuantity, type: 'number', scale: QUANTITY_SCALE, getValue: (row) => row.baseQty },
    { header: headers.baseUnit, type: 'text', getValue: (row) => row.unit },
  ];
}

function createTaxModeColumn({
  pricingHeaders,
  taxModes,
}: OrderExportLabels): SourceColumn<ExportedOrderLine> {
  return {
    header: pricingHeaders.taxMode,
    type: 'text',
    getValue: (row) => taxModes[row.isTaxInclusive ? 'included' : 'excluded'],
  };
}

/** Surrounds `columns` with those that identify the order. The ID links a draft, which has no number, to its lines. */
function addOrderColumns<Row extends ExportedOrderHeader>(
  { headers, kinds, statuses }: OrderExportLabels,
  columns: SourceColumn<Row>[],
): SourceColumn<Row>[] {
  return [
    { header: headers.number, type: 'text', getValue: (row) => row.number },
    { header: headers.type, type: 'text', getValue: (row) => kinds[row.kind] },
    { header: headers.date, type: 'date', getValue: (row) => row.date },
    { header: headers.status, type: 'text', getValue: (row) => statuses[row.status] },
    { header: headers.party, type: 'text', getValue: (row) => row.partyName },
    ...columns,
    { header: headers.orderId, type: 'text', getValue: (row) => row.id },
  ];
}

/** The column has no `scale`, because each row has its own currency. */
function createAmountColumn<Row extends ExportedOrderHeader>(
  header: string,
  getAmount: (row: Row) => Amount,
): SourceColumn<Row> {
  return { header, type: 'money', getValue: (row) => getAmount(row) / 10 ** getCurrencyScale(row.currency) };
}
