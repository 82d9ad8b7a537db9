import { createOrder, createProduct, createTestStore } from '../../../test/core';
import { createSignatureDrawing, findSignature, signOrder } from '.';

function createStroke(left, top) {
  return Array.from({ length: 21 }, (_, index) => [left + index * 5, top + index * 2]);
}

test('a drawing is the same wherever on the pad it was made, and lies within its view box', () => {
  const drawing = createSignatureDrawing([createStroke(200, 500), [[250, 500]]]);
  expect(drawing).toEqual(createSignatureDrawing([createStroke(0, 0), [[50, 0]]]));
  expect(drawing).toMatchObject({
    width: 116,
    height: 56,
    svgPath: expect.stringMatching(/^(M[\d.,]+Q[\d., ]+Z){2}$/),
  });
  const points = [...drawing.svgPath.matchAll(/([\d.]+),([\d.]+)/g)];
  expect(points.filter(([, x, y]) => Number(x) > drawing.width || Number(y) > drawing.height)).toEqual([]);
});

test.each([
  [[]],
  [
    [
      [
        [40, 40],
        [41, 42],
      ],
    ],
  ],
])('the strokes %j are no signature', (strokes) => {
  expect(() => createSignatureDrawing(strokes)).toThrow('signatureEmpty');
});

test('a draft cannot be signed, and a new signature replaces the earlier one', async () => {
  const store = await createTestStore();
  const lines = [{ productId: await createProduct(store) }];
  const drawing = createSignatureDrawing([createStroke(0, 0)]);
  await expect(
    store.runCommand(signOrder, await createOrder(store, { lines }), drawing),
  ).rejects.toMatchObject({ code: 'orderActionNotAllowed' });

  const orderId = await createOrder(store, { lines, status: 'completed' });
  await store.runCommand(
    signOrder,
    orderId,
    createSignatureDrawing([createStroke(0, 0), createStroke(0, 30)]),
  );
  store.clock.time += 1_000;
  await store.runCommand(signOrder, orderId, drawing);
  expect(await store.runQuery(findSignature, orderId)).toEqual({
    ...drawing,
    orderId,
    signedAt: store.clock.time,
  });
});
