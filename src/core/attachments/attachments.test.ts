import { createProduct, createTestStore } from '../../../test/core';
import { deleteProduct, getProduct, saveProduct, toProductInput } from '../products';
import { getImageUris, toPendingAttachment } from '.';

function createPhoto(fileName) {
  return toPendingAttachment({
    fileName,
    mimeType: 'image/jpeg',
    thumbnail: Uint8Array.of(1),
    content: Uint8Array.of(1, 2, 3),
  });
}

async function listFileNames(store) {
  const rows = await store.runQuery((database) =>
    database.selectFrom('attachments').select('fileName').execute(),
  );
  return rows.map(({ fileName }) => fileName);
}

test('a pending photo is stored with its product, and can be read in both sizes', async () => {
  const store = await createTestStore();
  const { photoId } = await store.runQuery(
    getProduct,
    await createProduct(store, { photo: createPhoto('a.jpg') }),
  );
  expect(await store.runQuery(getImageUris, [photoId], 'thumbnail')).toEqual({
    [photoId]: 'data:image/jpeg;base64,AQ==',
  });
  expect(await store.runQuery(getImageUris, [photoId], 'content')).toEqual({
    [photoId]: 'data:image/jpeg;base64,AQID',
  });
});

test('a replaced photo, a refused save and a deleted product leave no attachment behind', async () => {
  const store = await createTestStore();
  const product = await store.runQuery(
    getProduct,
    await createProduct(store, { photo: createPhoto('old.jpg') }),
  );
  await store.runCommand(saveProduct, { ...toProductInput(product), photo: createPhoto('new.jpg') });
  await expect(
    createProduct(store, { sku: product.sku, photo: createPhoto('refused.jpg') }),
  ).rejects.toMatchObject({ code: 'skuTaken' });
  expect(await listFileNames(store)).toEqual(['new.jpg']);
  await store.runCommand(deleteProduct, product.id);
  expect(await listFileNames(store)).toEqual([]);
});
