import { createProduct, createTestStore } from '../../../test/core';
import { completeUpcE, countProducts, createBarcodeKey, findProductByBarcode, parseScannedBarcode } from '.';

test.each([
  ['04252614', '042100005264'],
  ['01234505', '012000003455'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s is UPC-A %s', (upcE, upcA) => {
  expect(createBarcodeKey(upcE)).toBe(createBarcodeKey(upcA));
  expect(completeUpcE(upcE.slice(1, 7))).toBe(upcE);
});

test.each(['96385074', '04252615'])('%s is no UPC-E and is its own key', (barcode) => {
  expect(createBarcodeKey(barcode)).toBe(barcode);
});

test('consecutive eight-digit codes have distinct keys', () => {
  const keys = Array.from({ length: 200_000 }, (_, index) =>
    createBarcodeKey(String(index).padStart(8, '0')),
  );
  expect(new Set(keys).size).toBe(keys.length);
});

test('a search matches the printed digits of a UPC-E', async () => {
  const store = await createTestStore();
  await createProduct(store, { barcode: '04252614' });
  expect(await store.runQuery(countProducts, { searchText: '425261' })).toBe(1);
});

test('a scanned QR code with line breaks finds the product that was saved with it', async () => {
  const store = await createTestStore();
  const barcode = 'MUG\r\nblue\n';
  const id = await createProduct(store, { barcode });
  expect(await store.runQuery(findProductByBarcode, parseScannedBarcode(barcode))).toMatchObject({ id });
});
