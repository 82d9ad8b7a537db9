import type { Store } from '../../src/core/database';
import { requireRow } from '../../src/core/lib';
import {
  type ImportPreview,
  exportEntity,
  previewImport,
  readSpreadsheet,
} from '../../src/core/spreadsheets';

/** Exports the products, changes the last one's sale price, and previews its import with an explicit column mapping. */
export async function previewEditedExport(store: Store): Promise<ImportPreview> {
  const entity = 'products';
  const workbook = await exportEntity(store, { entity, sheetName: 'Products' });
  const spreadsheet = await readSpreadsheet(workbook, entity);
  const { table } = await store.runQuery(previewImport, { entity, spreadsheet, options: {} });
  requireRow(table.bodyRows.at(-1)).cells[table.headers.indexOf('SalePrice')] = 5.5;

  const preview = await store.runQuery(previewImport, {
    entity,
    spreadsheet,
    options: { mapping: table.mapping },
  });
  if (preview.refusal) throw preview.refusal;
  return preview;
}
