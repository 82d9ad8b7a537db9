import { createOrder, createProduct, createTestStore, getStock } from '../../../test/core';
import { formatIssues, importFile } from '../../../test/imports';
import { decodeChunks, parseCsvRows } from '../../../test/spreadsheets';
import { createI18n } from '../../ui/i18n';
import { getOrderExportLabels } from '../../ui/i18n/export-labels';
import {
  countProducts,
  findPackByBarcode,
  findProductByBarcode,
  getProduct,
  saveProduct,
  toPackInput,
  toProductInput,
} from '../products';
import { createOrderLineSource, exportCsv } from '../spreadsheets';
import { addDraftProduct, completeOrder, getDraft, getOrder } from '.';

const CASE = { name: 'Case', size: 24_000 };

let store;
let cola;
let lines;
beforeEach(async () => {
  store = await createTestStore();
  const productId = await createProduct(store, {
    name: 'Cola',
    sku: 'COLA',
    barcode: '5000112637922',
    salePrice: '1',
    purchasePrice: '0.4',
    packName: 'Case',
    packSize: '24',
    packSalePrice: '20',
    packBarcode: '036000291452',
  });
  cola = await store.runQuery(getProduct, productId);
  lines = [
    { productId, pack: CASE, qty: '2', unitPrice: '20' },
    { productId, qty: '5', unitPrice: '1' },
  ];
});

test('takes out 53 for 2 cases of 24 and 5 bottles, also after the product has lost its pack', async () => {
  const orderId = await createOrder(store, { status: 'confirmed', lines });
  await store.runCommand(saveProduct, { ...toProductInput(cola), ...toPackInput() });
  await store.runCommand(completeOrder, orderId, { allowNegativeStock: true });
  expect(await getStock(store, cola.id)).toBe(-53);
  expect(await store.runQuery(getOrder, orderId)).toMatchObject({
    total: 4500,
    lines: [{ packName: 'Case', packSize: 24_000, unit: 'pcs' }, { packName: null }],
  });
});

test.each([
  ['sale', '20', '1'],
  ['purchase', '9.6', '0.4'],
])('keeps packs and units on separate lines of a %s', async (kind, packPrice, unitPrice) => {
  const emptyDraft = await store.runQuery(getDraft, await createOrder(store, { kind }));
  const draft = [CASE, null, CASE].reduce(
    (current, pack, index) => addDraftProduct(current, cola, String(index), pack),
    emptyDraft,
  );
  expect(draft.lines).toMatchObject([
    { pack: CASE, qty: '2', unitPrice: packPrice },
    { pack: null, qty: '1', unitPrice },
  ]);
});

test.each([
  ['0.333', 'packQuantityTooPrecise'],
  ['999999999999', 'numberTooLarge'],
  ['x', 'numberInvalid'],
])('refuses %s packs of 2.5', async (qty, code) => {
  const line = { productId: cola.id, pack: { name: 'Bag', size: 2500 }, qty };
  await expect(createOrder(store, { lines: [line] })).rejects.toMatchObject({ code, field: 'lines.0.qty' });
});

test('finds the pack by any spelling of its barcode', async () => {
  expect(await store.runQuery(findProductByBarcode, '0036000291452')).toEqual(cola);
  expect(findPackByBarcode(cola, '0036000291452')).toEqual(CASE);
  expect(findPackByBarcode(cola, cola.barcode)).toBeNull();
});

test.each([
  [{ barcode: '0036000291452' }, 'barcodeTaken', 'barcode'],
  [{ packBarcode: '0036000291452' }, 'barcodeTaken', 'packBarcode'],
  [{ packBarcode: '5000112637922' }, 'barcodeTaken', 'packBarcode'],
  [{ barcode: 'X', packBarcode: 'X' }, 'packBarcodeSameAsProduct', 'packBarcode'],
  [{ packSize: '' }, 'required', 'packSize'],
  [{ packSize: '0' }, 'numberNotPositive', 'packSize'],
  [{ packName: '' }, 'required', 'packName'],
])('refuses a product with %j', async (input, code, field) => {
  await expect(createProduct(store, { packName: 'Box', packSize: '6', ...input })).rejects.toMatchObject({
    code,
    field,
  });
});

test('keeps the pack in an import, and rejects a row that takes its barcode', async () => {
  await importFile(store, 'SKU,Name,SalePrice\nCOLA,Cola Zero,1.10');
  for (const row of ['TEA,Tea', 'COLA,Cola']) {
    const { plan } = await importFile(store, `SKU,Name,Barcode\n${row},0036000291452`);
    expect(formatIssues(plan.errors)).toEqual(['2 barcode barcodeTaken']);
  }
  const product = await store.runQuery(getProduct, cola.id);
  expect([product.name, toPackInput(product)]).toEqual(['Cola Zero', toPackInput(cola)]);
  expect(await store.runQuery(countProducts, { searchText: '036000291452' })).toBe(1);
});

test('exports the pack after the usual columns', async () => {
  await createOrder(store, { lines });
  const source = await createOrderLineSource(store, {}, getOrderExportLabels(createI18n().t));
  const rows = parseCsvRows(await decodeChunks(exportCsv(source)));
  expect(rows.map((row) => String([...row.slice(7, 9), ...row.slice(-3)]))).toEqual([
    'Quantity,Unit,Pack size,Quantity in stock units,Stock unit',
    '2,Case,24,48,pcs',
    '5,pcs,,5,pcs',
  ]);
});
