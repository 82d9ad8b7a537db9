import { createProduct, createTestStore } from '../../../test/core';
import {
  assignInStoreBarcodes,
  createInStoreBarcode,
  findProductByBarcode,
  getProduct,
  listProducts,
  saveProduct,
  toProductInput,
} from '.';

test('an in-store barcode is an EAN-13 with the prefix 20', () => {
  expect([1, 1234567890, 991234567890].map(createInStoreBarcode)).toEqual([
    '2000000000015',
    '2012345678903',
    '2012345678903',
  ]);
});

test('only a product without a barcode gets one, and nothing else about it changes', async () => {
  const store = await createTestStore();
  const codedId = await createProduct(store, { barcode: '4006381333931' });
  const productId = await createProduct(store, {
    salePrice: '4.5',
    minStock: '2',
    packName: 'Case',
    packSize: '6',
  });
  const previous = await store.runQuery(getProduct, productId);

  await store.runCommand(assignInStoreBarcodes, [codedId, productId]);

  const product = await store.runQuery(getProduct, productId);
  const { barcode, barcodeKey, searchKey } = product;
  expect(barcode).toMatch(/^20\d{11}$/);
  expect(product).toEqual({ ...previous, barcode, barcodeKey, searchKey });
  expect(await store.runQuery(findProductByBarcode, barcode)).toEqual(product);
  expect((await store.runQuery(listProducts, { searchText: barcode })).rows).toEqual([product]);
  expect((await store.runQuery(getProduct, codedId)).barcode).toBe('4006381333931');
});

test.each(['barcode', 'packBarcode'])(
  'a code that is the %s of another product is skipped',
  async (field) => {
    const store = await createTestStore();
    const productId = await createProduct(store);
    const input = toProductInput(await store.runQuery(getProduct, productId));

    async function reassignBarcode(beforeAssignment = () => undefined) {
      await store.runCommand(saveProduct, input);
      await beforeAssignment();
      await store.runCommand(assignInStoreBarcodes, [productId]);
      return (await store.runQuery(getProduct, productId)).barcode;
    }

    const barcode = await reassignBarcode();
    expect(await reassignBarcode()).toBe(barcode);
    const otherBarcode = await reassignBarcode(() =>
      createProduct(store, { packName: 'Case', packSize: '6', [field]: `0${barcode}` }),
    );
    expect(otherBarcode).toBe(createInStoreBarcode(Number(barcode.slice(2, -1)) + 1));
  },
);
