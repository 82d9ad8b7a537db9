import type { Store } from '../../database';
import { QUANTITY_SCALE } from '../../lib';
import {
  type Movement,
  type MovementFilter,
  type MovementSource,
  type MovementType,
  countMovements,
  getSignedQuantity,
  listMovements,
} from '../../stock';
import { type TableSource, createPagedSource } from './table-source';

export interface MovementExportLabels {
  sheetName: string;
  headers: Record<
    'date' | 'sku' | 'product' | 'type' | 'quantity' | 'stockChange' | 'unit' | 'source' | 'order' | 'note',
    string
  >;
  types: Record<MovementType, string>;
  sources: Record<MovementSource | 'reversal', string>;
}

/** Returns the movements that match `filter`, newest first. */
export async function createMovementSource(
  store: Store,
  filter: MovementFilter,
  { sheetName, headers, types, sources }: MovementExportLabels,
): Promise<TableSource> {
  return createPagedSource<Movement>({
    name: sheetName,
    rowCount: await store.runQuery(countMovements, filter),
    readPage: (page) => store.runQuery(listMovements, filter, page),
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
        getValue: (row) => sources[row.reversedMovementId ? 'reversal' : row.source],
      },
      { header: headers.order, type: 'text', getValue: (row) => row.orderNumber },
      { header: headers.note, type: 'text', getValue: (row) => row.note },
    ],
  });
}
