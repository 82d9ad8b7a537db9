import { createOrder, createProduct, createTestStore, moveStock } from '../../../test/core';
import { getAttachment } from '../attachments';
import { updateSettings } from '../settings';
import { listMovements, reverseMovement } from '../stock';
import {
  countProducts,
  deleteCategory,
  deleteProduct,
  findProductByBarcode,
  getProduct,
  saveCategory,
  setProductArchived,
  updateSettingsAndPrices,
} from '.';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

test('generates an unused SKU and takes the default tax rate', async () => {
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', defaultTaxPct: '20' });
  await createProduct(store, { sku: 'p-0002' });
  expect(await store.runQuery(getProduct, await createProduct(store))).toMatchObject({
    sku: 'P-0003',
    taxPct: 20_000,
  });
  expect(await store.runQuery(getProduct, await createProduct(store, { taxPct: '0' }))).toMatchObject({
    sku: 'P-0004',
    taxPct: 0,
  });
});

test('treats SKUs and category names as equal ignoring case and outer spaces', async () => {
  await createProduct(store, { sku: 'ÉTÉ-1' });
  await expect(createProduct(store, { sku: ' été-1 ' })).rejects.toMatchObject({
    code: 'skuTaken',
    field: 'sku',
  });
  await store.runCommand(saveCategory, { name: 'Küche' });
  await expect(store.runCommand(saveCategory, { name: 'KÜCHE ' })).rejects.toThrow('categoryNameTaken');
});

test('treats GTINs that differ in zero padding as one barcode', async () => {
  const id = await createProduct(store, { barcode: '036000291452' });
  expect(await store.runQuery(findProductByBarcode, '0036000291452')).toMatchObject({
    id,
    barcode: '036000291452',
  });
  await expect(createProduct(store, { barcode: '00036000291452' })).rejects.toThrow('barcodeTaken');
});

test.each([
  [{ name: '  ' }, 'name', 'required'],
  [{ name: 'x'.repeat(501) }, 'name', 'textTooLong'],
  [{ salePrice: '-1' }, 'salePrice', 'numberNegative'],
  [{ taxPct: '100.5' }, 'taxPct', 'percentOutOfRange'],
  [{ minStock: '5', maxStock: '4' }, 'minStock', 'minStockAboveMax'],
])('rejects invalid input %#', async (input, field, code) => {
  await expect(createProduct(store, input)).rejects.toMatchObject({ field, code });
});

test.each([
  ['brulee CREME', 1],
  ['100%', 1],
  ['%', 1],
  ['_', 0],
  ["' or 1=1 --", 0],
])('searching for %s finds %d', async (searchText, expectedCount) => {
  await createProduct(store, { name: 'Crème Brûlée 100%' });
  await createProduct(store);
  expect(await store.runQuery(countProducts, { searchText })).toBe(expectedCount);
});

test.each([
  [0, '', '', null],
  [0, '0', '', 'low'],
  [10, '10', '', 'low'],
  [11, '10', '12', null],
  [12, '10', '12', 'over'],
  [5, '5', '5', 'low'],
])('stock %d with limits %j and %j has the alert %s', async (stock, minStock, maxStock, expectedAlert) => {
  const id = await createProduct(store, { minStock, maxStock });
  if (stock > 0) await moveStock(store, id, stock);
  expect((await store.runQuery(getProduct, id)).alert).toBe(expectedAlert);
});

test('leaves an archived product out of counts and alerts, but still blocks deleting its category', async () => {
  const categoryId = await store.runCommand(saveCategory, { name: 'Kitchen' });
  await store.runCommand(setProductArchived, await createProduct(store, { categoryId, minStock: '1' }), true);
  expect(await store.runQuery(countProducts, { hasAlert: true })).toBe(0);
  expect(await store.runQuery(countProducts, { isArchived: true })).toBe(1);
  await expect(store.runCommand(deleteCategory, categoryId)).rejects.toThrow('categoryInUse');
});

test('deletes a product with its movements and attachments', async () => {
  const datasheet = {
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
    thumbnail: null,
    content: Uint8Array.of(1),
  };
  const id = await createProduct(store, { datasheet });
  const { datasheetId } = await store.runQuery(getProduct, id);
  await moveStock(store, id, 3);
  await store.runCommand(reverseMovement, (await store.runQuery(listMovements, {})).rows[0].id);
  await store.runCommand(deleteProduct, id);
  expect((await store.runQuery(listMovements, {})).rows).toEqual([]);
  await expect(store.runQuery(getAttachment, datasheetId)).rejects.toThrow('notFound');
});

test('refuses to delete a product that an order uses', async () => {
  const productId = await createProduct(store);
  await createOrder(store, { lines: [{ productId }] });
  await expect(store.runCommand(deleteProduct, productId)).rejects.toThrow('productHasOrders');
});

test('a new default tax rate can replace the previous one on products, and leaves other rates', async () => {
  const productIds = [
    await createProduct(store, { salePrice: '10' }),
    await createProduct(store, { salePrice: '10', taxPct: '5' }),
  ];
  await store.runCommand(
    updateSettingsAndPrices,
    { companyName: 'Harbour Goods', defaultTaxPct: '20', hasTaxInclusivePrices: true },
    { shouldUpdateTaxRates: true },
  );
  expect(await Promise.all(productIds.map((id) => store.runQuery(getProduct, id)))).toMatchObject([
    { taxPct: 20_000, salePrice: 100_000 },
    { taxPct: 5000, salePrice: 105_000 },
  ]);
});
