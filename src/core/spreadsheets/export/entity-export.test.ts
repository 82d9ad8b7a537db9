import { createParty, createProduct, createTestStore, moveStock } from '../../../../test/core';
import { readSheetRecords, readSheetRows, readWorkbook } from '../../../../test/spreadsheets';
import { insertRows } from '../../database';
import { saveCategory, setProductArchived } from '../../products';
import {
  MAX_REMEMBERED_EXPORT_COUNT,
  countEntityRecords,
  createEntitySource,
  exportEntity,
  exportWorkbook,
  findRememberedExport,
  listExportParts,
  readExportId,
  rememberPart,
  writeTemplate,
} from '..';

const PRODUCT_HEADERS =
  'SKU Name Barcode Category Unit PurchasePrice SalePrice TaxPct Stock MinStock MaxStock'.split(' ');
const PARTY_HEADERS = 'Name Company Email Phone Address TaxNumber Notes Kind'.split(' ');

let store;
beforeEach(async () => {
  store = await createTestStore();
});

function exportPart(entity, partIndex) {
  return exportEntity(store, { entity, sheetName: 'Records', partIndex });
}

async function createMug() {
  const categoryId = await store.runCommand(saveCategory, { name: 'Kitchen' });
  const id = await createProduct(store, {
    sku: '007',
    barcode: '036000291452',
    categoryId,
    purchasePrice: '4.1234',
    salePrice: '10',
    taxPct: '5.5',
    minStock: '0',
  });
  await moveStock(store, id, 7);
  return id;
}

test('exports products and stock without archived products', async () => {
  await createMug();
  await store.runCommand(setProductArchived, await createProduct(store, { name: 'Old Plate' }), true);
  const expectedRows = [
    PRODUCT_HEADERS,
    ['007', 'Blue Mug', '036000291452', 'Kitchen', 'pcs', 4.1234, 10, 5.5, 7, 0, null],
  ];
  expect(readSheetRows(await exportPart('products'))).toEqual(expectedRows);
  const source = await createEntitySource(store, { entity: 'products', sheetName: 'Records' });
  expect(readSheetRows(await exportWorkbook([source]))).toEqual(expectedRows);
  expect(readSheetRecords(await exportPart('stock'))).toEqual([
    { SKU: '007', Name: 'Blue Mug', Barcode: '036000291452', Category: 'Kitchen', Unit: 'pcs', Stock: 7 },
  ]);
});

test('exports the parties of one role by name', async () => {
  await createParty(store, {
    name: 'Zoe',
    kind: 'customer',
    phone: '+353 01',
    address: '1 Quay\nCork',
    taxId: '0123',
  });
  await createParty(store, { name: 'Émile', kind: 'both' });
  await createParty(store, { name: 'Mill', kind: 'supplier' });
  expect(readSheetRows(await exportPart('customers'))).toEqual([
    PARTY_HEADERS,
    ['Émile', null, null, null, null, null, null, 'both'],
    ['Zoe', null, null, '+353 01', '1 Quay\nCork', '0123', null, 'customer'],
  ]);
  expect(readSheetRecords(await exportPart('suppliers')).map((record) => record.Name)).toEqual([
    'Émile',
    'Mill',
  ]);
});

test('a template has only headers and no export ID', async () => {
  const bytes = await writeTemplate({ entity: 'products', sheetName: 'Records' });
  expect(readSheetRows(bytes)).toEqual([PRODUCT_HEADERS]);
  expect(readExportId(readWorkbook(bytes))).toBeNull();
});

test('remembers the values at the time of the export under the ID in the workbook', async () => {
  const id = await createMug();
  const exportId = readExportId(readWorkbook(await exportPart('products')));
  await moveStock(store, id, -2);
  expect(await store.runQuery(findRememberedExport, exportId)).toMatchObject({
    entity: 'products',
    createdAt: store.clock.time,
    records: [{ id, sku: '007', category: 'Kitchen', salePrice: 100_000, stockQty: 7_000, maxStock: null }],
  });
});

test('deletes only the oldest remembered export past the limit', async () => {
  const exportIds = [];
  while (exportIds.length <= MAX_REMEMBERED_EXPORT_COUNT)
    exportIds.push((await store.runCommand(rememberPart, 'stock', 0)).exportId);
  expect(await store.runQuery(findRememberedExport, exportIds[0])).toBeNull();
  expect(await store.runQuery(findRememberedExport, exportIds[1])).not.toBeNull();
});

test('the parts hold each record once, also when a record is renamed between them', async () => {
  const names = Array.from({ length: 5_002 }, (_, index) => `Party ${10_000 + index}`);
  const parties = names.map((name) => ({
    id: store.ports.generateId(),
    kind: 'customer',
    name,
    searchKey: name,
    updatedAt: 0,
  }));
  await store.runCommand(({ transaction }) => insertRows(transaction, 'parties', parties));
  expect(listExportParts(await store.runQuery(countEntityRecords, 'customers'))).toEqual([
    { firstRecordNumber: 1, lastRecordNumber: 5_000 },
    { firstRecordNumber: 5_001, lastRecordNumber: 5_002 },
  ]);

  const firstPart = await exportPart('customers', 0);
  await createParty(store, { id: parties[0].id, name: 'Zoe', kind: 'customer' });
  const records = [firstPart, await exportPart('customers', 1)].flatMap((bytes) => readSheetRecords(bytes));
  expect(records.map((record) => record.Name)).toEqual(names);
});
