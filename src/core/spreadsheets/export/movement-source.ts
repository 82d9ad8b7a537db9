import { sql } from 'kysely';
import {
  type Database,
  type Page,
  type PageRequest,
  type Store,
  type Tuple,
  type TupleElement,
  iteratePages,
  mapValue,
  selectTuplePage,
} from '../../database';
import { QUANTITY_SCALE } from '../../lib';
import {
  type MovementFilter,
  type MovementSource,
  type MovementType,
  countMovements,
  filterMovements,
} from '../../stock';
import { BATCH_ROW_COUNT, type SourceColumn, type TableSource, createSqlSource } from './table-source';

export interface MovementExportLabels {
  sheetName: string;
  headers: Record<
    'date' | 'sku' | 'product' | 'type' | 'quantity' | 'stockChange' | 'unit' | 'source' | 'order' | 'note',
    string
  >;
  types: Record<MovementType, string>;
  sources: Record<MovementSource | 'reversal' | 'stockCount', string>;
}

/** Returns the movements that match `filter`, newest first. */
export async function createMovementSource(
  store: Store,
  filter: MovementFilter,
  { sheetName, headers, types, sources }: MovementExportLabels,
): Promise<TableSource> {
  const source = sql<string>`case
    when isFromStockCount then 'stockCount'
    when reversedMovementId is not null then 'reversal'
    else source end`;
  const columns: SourceColumn[] = [
    { header: headers.date, type: 'instant', element: 'movements.date' },
    { header: headers.sku, type: 'code', element: 'products.sku' },
    { header: headers.product, type: 'text', element: 'products.name' },
    { header: headers.type, type: 'text', element: mapValue('type', types) },
    { header: headers.quantity, type: 'number', scale: QUANTITY_SCALE, element: 'qty' },
    {
      header: headers.stockChange,
      type: 'number',
      scale: QUANTITY_SCALE,
      element: sql`iif(type = 'input', qty, -qty)`,
    },
    { header: headers.unit, type: 'text', element: 'products.unit' },
    { header: headers.source, type: 'text', element: mapValue(source, sources) },
    { header: headers.order, type: 'text', element: 'orders.number' },
    { header: headers.note, type: 'text', element: 'movements.note' },
  ];
  const rowCount = await store.runQuery(countMovements, filter);
  return createSqlSource({ name: sheetName, rowCount, columns }, (elements) =>
    iteratePages((page) => store.runQuery(listMovementTuples, filter, elements, page), BATCH_ROW_COUNT),
  );
}

function listMovementTuples(
  database: Database,
  filter: MovementFilter,
  elements: readonly TupleElement[],
  page: Required<PageRequest>,
): Promise<Page<Tuple>> {
  // SQLite skips a left join whose columns are not read, as when it reads the cursor.
  const query = filterMovements(database, filter, page)
    .leftJoin('products', 'products.id', 'movements.productId')
    .leftJoin('orders', 'orders.id', 'movements.orderId');
  return selectTuplePage(
    database,
    query,
    elements,
    { table: 'movements', columns: ['date', 'id'], direction: 'desc' },
    page,
  );
}
