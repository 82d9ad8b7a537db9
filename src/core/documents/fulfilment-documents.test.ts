import { createOrder, createProduct, createTestStore } from '../../../test/core';
import { renderCreditNote, renderDeliveryNote } from '../../../test/documents';
import { deliverLines, returnLines } from '../../../test/fulfilment';
import { cancelOrder } from '../orders';
import { updateSettings } from '../settings';
import { getCreditNoteDocument, getDeliveryNoteDocument } from '.';

const CASE = { name: 'Case', size: 24_000 };

function extractText({ html }) {
  return html
    .replace(/<style>.*<\/style>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ')
    .replaceAll('&#x2F;', '/');
}

test('a delivery note shows its lines as of that delivery, without prices, and is marked once reversed', async () => {
  const store = await createTestStore();
  const lines = [
    { productId: await createProduct(store), qty: '4', pack: CASE },
    { productId: await createProduct(store, { name: 'Tea' }), qty: '2' },
  ];
  const orderId = await createOrder(store, { status: 'confirmed', lines });
  const deliveries = [await deliverLines(store, orderId, [48]), await deliverLines(store, orderId, [5, 2])];
  const readText = async ({ deliveryId }) =>
    extractText(renderDeliveryNote(await store.runQuery(getDeliveryNoteDocument, deliveryId)));

  const firstText = await readText(deliveries[0]);
  expect(firstText).toMatch(/SO-00001-D1.*Ordered Delivered Still to come.* 96 pcs 2 Case 48 pcs 48 pcs/);
  expect(firstText).not.toMatch(/Tea|€|Cancelled/);
  expect(await readText(deliveries[1])).toMatch(
    /SO-00001-D2.* 96 pcs 48 pcs 5 pcs 43 pcs 2 Tea.* 2 pcs 0 pcs 2 pcs 0 pcs/,
  );

  await store.runCommand(cancelOrder, orderId, { allowDeliveryReversal: true });
  expect(await readText(deliveries[0])).toContain('Cancelled');
});

test.each([
  [false, /€13\.74.*€3\.75 €0\.38.*€9\.99 €2\.00 Total credit €16\.12/],
  [true, /Total credit €13\.74.*€11\.73.*€3\.41 €0\.34.*€8\.32 €1\.67/],
])('the figures of a credit note add up (tax included: %s)', async (hasTaxInclusivePrices, totalsPattern) => {
  const store = await createTestStore();
  await store.runCommand(updateSettings, { companyName: 'Harbour Goods', hasTaxInclusivePrices });
  const productId = await createProduct(store);
  const orderId = await createOrder(store, {
    status: 'completed',
    lines: [
      { productId, qty: '2', pack: CASE, unitPrice: '18', taxPct: '10' },
      { productId, unitPrice: '9.99', taxPct: '20' },
    ],
  });
  const { id } = await returnLines(store, orderId, [5, 1], { notes: '<b>Chipped</b>' });
  const text = extractText(renderCreditNote(await store.runQuery(getCreditNoteDocument, id)));
  expect(text).toMatch(/Credit note CN-00001.*SO-00001.*Goods returned/);
  expect(text).toContain('5 pcs €18.00 / Case 10% €3.75');
  expect(text).toContain('1 pcs €9.99 20% €9.99');
  expect(text).toMatch(totalsPattern);
  expect(text).toContain('&lt;b&gt;Chipped');
});
