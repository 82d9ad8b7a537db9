import { sql } from 'kysely';
import { createProduct, createTestStore, getStock, moveStock } from '../../../../../test/core';
import {
  dumpImportedTables,
  exportFile,
  formatIssues,
  importFile,
  listChanges,
  listValues,
  previewFile,
} from '../../../../../test/imports';
import { editWorkbook } from '../../../../../test/spreadsheets';
import {
  deleteProduct,
  getProduct,
  saveCategory,
  saveProduct,
  setProductArchived,
  toProductInput,
} from '../../../products';
import { getSettingsInput, updateSettings } from '../../../settings';
import { writeWorkbook } from '../../workbook-writer';
import { commitImport, createRejectedRowTable, hasOpenQuestion } from '..';

let store;
let mugId;
beforeEach(async () => {
  store = await createTestStore();
  mugId = await createProduct(store, { sku: 'MUG', barcode: '036000291452', salePrice: '10', minStock: '2' });
  await moveStock(store, mugId, 7);
});

async function editMug(input) {
  await store.runCommand(saveProduct, {
    ...toProductInput(await store.runQuery(getProduct, mugId)),
    ...input,
  });
}

test('creates products, categories and movements, and changes nothing the second time', async () => {
  await store.runCommand(updateSettings, {
    ...(await store.runQuery(getSettingsInput)),
    companyName: 'Shop',
    defaultTaxPct: '23',
  });
  await store.runCommand(saveCategory, { name: 'Kitchen' });
  const text = 'SKU,Name,Category,TaxPct,Stock\nP1,Plate,KITCHEN,0,4\n,Throw,Textiles,,-2\n,Rug,textiles,,\n';
  expect((await importFile(store, text)).plan.newCategoryNames).toEqual(['Textiles']);
  const tables = await dumpImportedTables(store);
  const [kitchen, textiles] = tables.categories;
  expect(tables.products.slice(1)).toMatchObject([
    { sku: 'P1', categoryId: kitchen.id, taxPct: 0, stockQty: 4_000 },
    { sku: 'P-0001', categoryId: textiles.id, taxPct: 23_000, stockQty: -2_000 },
    { sku: 'P-0002', categoryId: textiles.id, stockQty: 0 },
  ]);
  expect(tables.movements.slice(1)).toMatchObject([
    { source: 'import', type: 'input', qty: 4_000 },
    { source: 'import', type: 'output', qty: 2_000 },
  ]);

  expect((await importFile(store, text)).plan).toMatchObject({ rows: [], unchangedRowCount: 3 });
  expect(await dumpImportedTables(store)).toEqual(tables);
});

test.each([
  ['SKU in any case', 'SKU,Price,MinStock\nmug,12,'],
  ['padded barcode', 'Barcode,Price\n0036000291452,12'],
  ['SKU beside a barcode that lost its leading zero', 'SKU,Barcode,Price\nMUG,36000291452,12'],
  ['exact name', 'Name,SKU,Price\nBlue Mug,,12'],
])('matches by %s and keeps what the file leaves out', async (_, text) => {
  expect(listChanges(await importFile(store, text))).toEqual([{ salePrice: '12' }]);
  expect(await store.runQuery(getProduct, mugId)).toMatchObject({
    sku: 'MUG',
    barcode: '036000291452',
    salePrice: 120_000,
    minStock: 2_000,
    stockQty: 7_000,
  });
});

test('lists and skips the rows that conflict', async () => {
  await createProduct(store, { name: 'Twin' });
  await createProduct(store, { name: 'Twin' });
  const preview = await importFile(
    store,
    `SKU,Name,Barcode,MaxStock
     A,Plate,111,
     a,Bowl,,
     B,Jug,111,
     C,Cup,036000291452,
     D,,,
     ,Twin,,9
     MUG,Blue Mug,,1
     ,Plate,,`,
  );
  expect(formatIssues(preview.errors)).toEqual([
    '3 sku rowRepeated',
    '4 barcode rowRepeated',
    '5 barcode barcodeTaken',
    '6 name required',
    '7 name matchAmbiguous',
    '8 minStock minStockAboveMax',
    '9 name rowRepeated',
  ]);
  expect(preview.errors[0].reason.parameters).toEqual({ text: 'a', firstRowNumber: 2 });
  expect(listValues(preview)).toMatchObject([{ name: 'Plate' }]);
});

test('swaps two barcodes, but takes none from a rejected row', async () => {
  await importFile(store, 'SKU,Name,Barcode\nA,Plate,111\nB,Bowl,222');
  const preview = await importFile(store, 'SKU,Barcode\nA,222\nB,036000291452');
  expect(formatIssues(preview.errors)).toEqual(['2 barcode barcodeTaken', '3 barcode barcodeTaken']);
  await importFile(store, 'SKU,Barcode\nA,222\nB,111');
  expect((await dumpImportedTables(store)).products.slice(1)).toMatchObject([
    { barcode: '222' },
    { barcode: '111' },
  ]);
});

test('keeps the fields that have no column', async () => {
  await editMug({ packName: 'Case', packSize: '6', packSalePrice: '55' });
  await importFile(store, 'SKU,Price\nMUG,12');
  expect(await store.runQuery(getProduct, mugId)).toMatchObject({
    salePrice: 120_000,
    packName: 'Case',
    packSize: 6_000,
    packSalePrice: 550_000,
  });
});

test('updates an archived product with a warning', async () => {
  await store.runCommand(setProductArchived, mugId, true);
  expect(formatIssues((await importFile(store, 'SKU,Price\nMUG,12')).warnings)).toEqual([
    '2 null recordArchived',
  ]);
  expect(await store.runQuery(getProduct, mugId)).toMatchObject({ isArchived: true, salePrice: 120_000 });
});

test('a stock import sets only stock, and rejects an unknown SKU', async () => {
  const preview = await importFile(store, 'SKU,Name,Price,Stock\nMUG,Other,99,20\nNEW,Plate,1,3', {
    entity: 'stock',
  });
  expect(listChanges(preview)).toEqual([{ stockQty: '20' }]);
  expect(formatIssues(preview.errors)).toEqual(['3 sku productUnknown']);
  expect((await dumpImportedTables(store)).movements.at(-1)).toMatchObject({
    source: 'import',
    type: 'input',
    qty: 13_000,
  });
  await expect(previewFile(store, 'SKU,Price\nMUG,1', { entity: 'stock' })).rejects.toMatchObject({
    code: 'stockColumnMissing',
  });
});

test('asks before an unknown file overwrites stock that has moved', async () => {
  const text = 'SKU,Name,Price,Stock\nMUG,Blue Mug,12,9\nNEW,Plate,1,3';
  expect(hasOpenQuestion(await previewFile(store, text))).toBe(true);
  expect(listValues(await importFile(store, text, { keepStock: true }))).toMatchObject([
    { salePrice: '12', stockQty: '7' },
    { stockQty: '3' },
  ]);
  await importFile(store, text, { keepStock: false });
  expect(await getStock(store, mugId)).toBe(9);
});

test('refuses to commit a preview that is out of date', async () => {
  const preview = await previewFile(store, 'SKU,Stock\nMUG,20', { entity: 'stock' });
  await moveStock(store, mugId, -2);
  await expect(store.runCommand(commitImport, preview)).rejects.toMatchObject({ code: 'previewOutdated' });
  expect(await getStock(store, mugId)).toBe(5);
});

test('a failure in the last write leaves nothing behind', async () => {
  const tables = await dumpImportedTables(store);
  await store.runQuery((database) =>
    sql`create temp trigger failure before insert on movements begin select raise(abort, 'disk is full'); end`.execute(
      database,
    ),
  );
  await expect(importFile(store, 'Name,Category,Stock\nPlate,Kitchen,4')).rejects.toMatchObject({
    message: 'disk is full',
  });
  expect(await dumpImportedTables(store)).toEqual(tables);
});

test('rejected rows can be corrected in their export and imported', async () => {
  const { table, errors } = await importFile(
    store,
    'Handle,Title,Option1 Value,Price\ntee,Tee,S,9\ntee,,M,abc',
  );
  const labels = {
    sheetName: 'Skipped',
    rowNumberHeader: 'Row',
    reasonHeader: 'Reason',
    describeReason: ({ code }) => code,
  };
  const rejectedTable = createRejectedRowTable(table, errors, labels);
  expect(rejectedTable.rows).toEqual([['tee', 'Tee', 'M', 'abc', 3, 'Price: numberInvalid']]);
  const preview = await previewFile(store, editWorkbook(await writeWorkbook([rejectedTable]), { D2: 11 }));
  expect(listValues(preview)).toMatchObject([{ name: 'Tee - M', salePrice: '11' }]);
});

describe('a known export', () => {
  let bytes;
  beforeEach(async () => {
    bytes = await exportFile(store);
  });

  test('applies only edited cells, unless the file’s values are taken', async () => {
    await moveStock(store, mugId, -2);
    const editedBytes = editWorkbook(bytes, { G2: 12 });
    const preview = await importFile(store, editedBytes);
    expect(listChanges(preview)).toEqual([{ salePrice: '12' }]);
    expect(preview.plan.staleRowCount).toBe(1);
    expect(await getStock(store, mugId)).toBe(5);
    await importFile(store, editedBytes, { useFileValues: true });
    expect(await getStock(store, mugId)).toBe(7);
  });

  test('applies an edit once', async () => {
    await importFile(store, editWorkbook(bytes, { I2: 20 }));
    await moveStock(store, mugId, -2);
    expect(listChanges(await importFile(store, editWorkbook(bytes, { G2: 12, I2: 20 })))).toEqual([
      { salePrice: '12' },
    ]);
    expect(await getStock(store, mugId)).toBe(18);
  });

  test('clears emptied optional cells, and keeps name and stock', async () => {
    await importFile(store, editWorkbook(bytes, { B2: null, C2: null, I2: null, J2: null }));
    expect(await store.runQuery(getProduct, mugId)).toMatchObject({
      name: 'Blue Mug',
      barcode: null,
      stockQty: 7_000,
      minStock: null,
    });
  });

  test('follows a product whose SKU has changed since', async () => {
    await editMug({ sku: 'MUG-2', barcode: '', maxStock: '50' });
    await importFile(store, editWorkbook(bytes, { G2: 12 }));
    expect((await dumpImportedTables(store)).products).toMatchObject([
      { sku: 'MUG-2', salePrice: 120_000, maxStock: 50_000 },
    ]);
  });

  test('does not bring back a deleted product unasked', async () => {
    await store.runCommand(deleteProduct, mugId);
    const preview = await previewFile(store, bytes);
    expect(preview.plan.rows).toEqual([]);
    expect(formatIssues(preview.warnings)).toEqual(['2 null recordDeleted']);
    expect(listValues(await previewFile(store, bytes, { useFileValues: true }))).toMatchObject([
      { sku: 'MUG', stockQty: '7' },
    ]);
  });

  test('of the stock state imports back', async () => {
    await importFile(store, editWorkbook(await exportFile(store, 'stock'), { F2: 4 }), { entity: 'stock' });
    expect(await getStock(store, mugId)).toBe(4);
  });
});
