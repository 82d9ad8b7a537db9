import { sql } from 'kysely';
import { type Database, type Page, type PageRequest, type Store, selectPage } from '../../database';
import { QUANTITY_SCALE } from '../../lib';
import {
  type Movement,
  type MovementFilter,
  type MovementSource,
  type MovementType,
  countMovements,
  filterMovements,
  getSignedQuantity,
} from '../../stock';
import { type TableSource, createPagedSource } from './table-source';

interface ExportedMovement extends Pick<
  Movement,
  'date' | 'productSku' | 'productName' | 'type' | 'qty' | 'unit' | 'orderNumber' | 'note'
> {
  source: MovementSource | 'reversal' | 'stockCount';
}

export interface MovementExportLabels {
  sheetName: string;
  headers: Record<
    'date' | 'sku' | 'product' | 'type' | 'quantity' | 'stockChange' | 'unit' | 'source' | 'order' | 'note',
    string
  >;
  types: Record<MovementType, string>;
  sources: Record<ExportedMovement['source'], string>;
}

/** Returns the movements that match `filter`, newest first. */
export async function createMovementSource(
  store: Store,
  filter: MovementFilter,
  { sheetName, headers, types, sources }: MovementExportLabels,
): Promise<TableSource> {
  return createPagedSource<ExportedMovement>({
    name: sheetName,
    rowCount: await store.runQuery(countMovements, filter),
    readPage: (page) => store.runQuery(listExportedMovements, filter, page),
    columns: [
      { header: headers.date, type: 'instant', getValue: (row) => row.date },
      { header: headers.sku, type: 'code', getValue: (row) => row.productSku },
      { header: headers.product, type: 'text', getValue: (row) => row.productName },
      { header: headers.type, type: 'text', getValue: (row) => types[row.type] },
      { header: headers.quantity, type: 'number', scale: QUANTITY_SCALE, getValue: (row) => row.qty },
      { header: headers.stockChange, type: 'number', scale: QUANTITY_SCALE, getValue: getSignedQuantity },
      { header: headers.unit, type: 'text', getValue: (row) => row.unit },
      {
        header: headers.source,
        type: 'text',
        getValue: (row) => sources[row.source],
      },
      { header: headers.order, type: 'text', getValue: (row) => row.orderNumber },
      { header: headers.note, type: 'text', getValue: (row) => row.note },
    ],
  });
}

/** Selects fewer columns than `listMovements`; their transfer dominates the time of a long export. */
function listExportedMovements(
  database: Database,
  filter: MovementFilter,
  page: PageRequest,
): Promise<Page<ExportedMovement>> {
  const query = filterMovements(database, filter, page)
    .innerJoin('products', 'products.id', 'movements.productId')
    .leftJoin('orders', 'orders.id', 'movements.orderId')
    .select(['movements.id', 'movements.date', 'movements.type', 'movements.qty', 'movements.note'])
    .select(['products.sku as productSku', 'products.name as productName', 'products.unit'])
    .select('orders.number as orderNumber')
    .select(
      sql<ExportedMovement['source']>`case
        when isFromStockCount then 'stockCount'
        when reversedMovementId is not null then 'reversal'
        else source end`.as('source'),
    );
  return selectPage(query, { table: 'movements', columns: ['date', 'id'], direction: 'desc' }, page);
}
