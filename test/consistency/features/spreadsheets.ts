import { previewEditedExport } from '../../../scripts/format-fixture/spreadsheets';
import { commitImport, previewImport, readSpreadsheet, rememberPart } from '../../../src/core/spreadsheets';

async function previewRows({ store }, entity, rows) {
  const bytes = new TextEncoder().encode(rows.map((cells) => cells.join(',')).join('\n'));
  const spreadsheet = await readSpreadsheet(bytes, entity);
  const options = { decimalSeparator: '.', keepStock: false };
  return [commitImport, await store.runQuery(previewImport, { entity, spreadsheet, options })];
}

export const commands = {
  async importProducts(picker) {
    const { pickRow, pickName, pickDecimal } = picker;
    const skus = [(await pickRow('products')).sku, pickName(), ''];
    const rows = skus.map((sku) => [sku, pickName(), pickName(), pickDecimal(50, 2), pickDecimal(90, 1)]);
    return previewRows(picker, 'products', [['SKU', 'Name', 'Category', 'SalePrice', 'Stock'], ...rows]);
  },
  async importStock(picker) {
    const row = [(await picker.pickRow('products')).sku, picker.pickDecimal(90, 1)];
    return previewRows(picker, 'stock', [['SKU', 'Stock'], row]);
  },
  async importCustomers(picker) {
    const names = [(await picker.pickRow('parties')).name, picker.pickName()];
    return previewRows(picker, 'customers', [
      ['Name', 'Notes'],
      ...names.map((name) => [name, picker.pickName()]),
    ]);
  },
  rememberPart: () => [rememberPart, 'products', 0],
};

export const scenarios = {
  async importEditedExport(store) {
    const preview = await previewEditedExport(store);
    return () => store.runCommand(commitImport, preview);
  },
};
