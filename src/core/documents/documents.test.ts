import fc from 'fast-check';
import { TEST_DATE, createOrder, createParty, createProduct, createTestStore } from '../../../test/core';
import { createOrderDocument, renderCatalogue, renderOrder } from '../../../test/documents';
import { IMAGE_BUDGETS, storeAttachment } from '../attachments';
import { saveCategory, writeProducts } from '../products';
import { getSettingsInput, updateSettings } from '../settings';
import { MAX_CATALOGUE_PRODUCT_COUNT, getCatalogue, getOrderDocument, listCatalogueCategories } from '.';
import { estimateTextWidth, wrapText } from './text-wrapping';

const CATALOGUE_REQUEST = { categoryIds: [''], date: TEST_DATE, hasPrices: true, hasPhotos: true };

/** Returns the printed lines of text, joined by `|`. */
function getText({ html }) {
  return [...html.matchAll(/<bdi[^>]*>(.*?)<\/bdi>/g)].map(([, text]) => text).join('|');
}

/** Inserts products that share one photo, whose thumbnail has the largest size that the app stores. */
function insertProductsWithPhoto(store, productCount) {
  return store.runCommand(async (context) => {
    const photo = {
      fileName: 'photo.jpg',
      mimeType: 'image/jpeg',
      thumbnail: new Uint8Array(IMAGE_BUDGETS.photo.thumbnail.maxByteCount).fill(255),
      content: new Uint8Array(200_000),
    };
    const photoId = await storeAttachment(context, photo);
    const defaults = {
      barcode: null,
      categoryId: null,
      unit: 'pcs',
      purchasePrice: 0,
      salePrice: 100_000,
      taxPct: 0,
      minStock: null,
      maxStock: null,
      datasheetId: null,
    };
    await writeProducts(
      context,
      Array.from({ length: productCount }, (_, index) => ({
        ...defaults,
        id: context.generateId(),
        name: `Mug ${index}`,
        sku: `MUG-${index}`,
        photoId,
      })),
    );
  });
}

test('wrapping keeps every character and stays within the width', () => {
  const font = { size: 10 };
  const words = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 60, size: 'max' })));
  fc.assert(
    fc.property(words, fc.integer({ min: 20, max: 300 }), (parts, width) => {
      const text = parts.join(' ');
      const lines = wrapText(text, font, width).map((line) => line.text);
      expect(lines.join('').replace(/[\s\u0085]/g, '')).toBe(text.replace(/[\s\u0085]/g, ''));
      for (const line of lines) expect(estimateTextWidth(line, font)).toBeLessThan(width + 0.001);
    }),
    { seed: 1 },
  );
});

test('each line keeps the direction of its paragraph', () => {
  expect(wrapText('فنجان Classic\n+353', { size: 10 }, 45)).toEqual([
    { text: 'فنجان', direction: 'rtl' },
    { text: 'Classic', direction: 'rtl' },
    { text: '+353', direction: 'ltr' },
  ]);
});

describe('order', () => {
  test('prints figures that add up, with a rounding row and the tax of each rate', () => {
    const line = { qty: 500, unitPrice: 20_100 };
    const text = getText(
      renderOrder(createOrderDocument({ lines: [line, line, { unitPrice: 100_000, taxPct: 5_500 }] })),
    );
    expect(text.match(/€1\.01/g)).toHaveLength(2);
    expect(text).toContain(
      'Rounding|−€0.01|Subtotal|€12.01|Tax 5.5% on €10.00|€0.55|Tax 20% on €2.01|€0.40|Total|€12.96',
    );
  });

  test('leaves out the discount, tax and rounding that an order does not have', () => {
    const text = getText(renderOrder(createOrderDocument({ lines: [{ taxPct: 0 }] })));
    expect(text).toContain('Quantity|Unit price|Amount');
    expect(text).toContain('€10.00|Subtotal|€10.00|Total|€10.00');
  });

  test.each([
    [{ status: 'draft', number: null }, 'Sales order · Draft'],
    [{ status: 'cancelled' }, 'Sales order · SO-00042 · Cancelled'],
    [{ status: 'completed', kind: 'purchase' }, 'Purchase order · SO-00042'],
  ])('names %j on every page', (order, expectedFooter) => {
    const text = getText(renderOrder(createOrderDocument({ order, lines: Array(20).fill({}) })));
    expect(text).toContain(`${expectedFooter}|Page 1 of 2`);
    expect(text).toContain(`${expectedFooter}|Page 2 of 2`);
  });

  test('prints markup in any user text as text', () => {
    const markup = '"><u>{{title}}</head>';
    const contact = { address: markup, phone: markup, email: markup, taxId: markup };
    const { html } = renderOrder(
      createOrderDocument({
        company: { ...contact, companyName: markup },
        party: { ...contact, name: markup, company: markup },
        order: { number: markup, notes: markup },
        lines: [{ productName: markup, productSku: markup, unit: markup }],
        signature: { svgPath: markup, width: 1, height: 1, signedAt: 0 },
      }),
    );
    expect(html).not.toContain('<u>');
    expect(html.match(/<\/head>/g)).toHaveLength(1);
    expect(html).toContain('&lt;u&gt;{{title}}');
  });

  test('keeps the details of its confirmation, and is addressed to the current email', async () => {
    const store = await createTestStore();
    const settings = await store.runQuery(getSettingsInput);
    await store.runCommand(updateSettings, { ...settings, companyName: 'Harbour Goods' });
    const partyId = await createParty(store);
    const orderId = await createOrder(store, {
      status: 'confirmed',
      partyId,
      lines: [{ productId: await createProduct(store) }],
    });
    await store.runCommand(updateSettings, {
      ...(await store.runQuery(getSettingsInput)),
      companyName: 'Renamed',
    });
    await createParty(store, { id: partyId, name: 'Renamed', email: 'new@example.com' });

    expect(await store.runQuery(getOrderDocument, orderId)).toMatchObject({
      company: { companyName: 'Harbour Goods' },
      party: { name: 'Corner Café', email: null },
      recipientEmail: 'new@example.com',
    });
  });
});

describe('catalogue', () => {
  test('holds the active products of the chosen categories, and never a purchase price', async () => {
    const store = await createTestStore();
    const kitchenId = await store.runCommand(saveCategory, { name: 'Kitchen' });
    const gardenId = await store.runCommand(saveCategory, { name: 'Garden' });
    await store.runCommand(saveCategory, { name: 'Unused' });
    await createProduct(store, { categoryId: kitchenId, salePrice: '10', purchasePrice: '4.37' });
    await createProduct(store, { name: 'Rake', categoryId: gardenId });
    await createProduct(store, { name: 'Gift Card' });
    const archivedId = await createProduct(store, { name: 'Old Jug', categoryId: kitchenId });
    await store.runCommand(({ transaction }) =>
      transaction.updateTable('products').set({ isArchived: true }).where('id', '=', archivedId).execute(),
    );

    expect(await store.runQuery(listCatalogueCategories)).toEqual([
      { id: gardenId, name: 'Garden', productCount: 1 },
      { id: kitchenId, name: 'Kitchen', productCount: 1 },
      { id: '', name: null, productCount: 1 },
    ]);
    const request = { ...CATALOGUE_REQUEST, categoryIds: ['', kitchenId] };
    const text = getText(renderCatalogue(await store.runQuery(getCatalogue, request)));
    expect(text).toMatch(/Kitchen.*Blue Mug.*€10\.00.*Other products.*Gift Card/);
    expect(text).not.toMatch(/4\.37|Old Jug|Rake|Garden/);
    expect(
      getText(renderCatalogue(await store.runQuery(getCatalogue, { ...request, hasPrices: false }))),
    ).not.toMatch(/€|Price/);
    await expect(store.runQuery(getCatalogue, { ...request, categoryIds: [] })).rejects.toMatchObject({
      code: 'catalogueEmpty',
    });
  });

  test('of 1,000 products with photos stays under 25 MB', async () => {
    const store = await createTestStore();
    await insertProductsWithPhoto(store, 1_000);
    const { html } = renderCatalogue(await store.runQuery(getCatalogue, CATALOGUE_REQUEST));
    expect(html.match(/<img/g)).toHaveLength(1_000);
    expect(Buffer.byteLength(html)).toBeLessThan(25e6);
  });

  test('with too many photos is refused, and prints without them', async () => {
    const store = await createTestStore();
    await insertProductsWithPhoto(store, 1_300);
    await expect(store.runQuery(getCatalogue, CATALOGUE_REQUEST)).rejects.toMatchObject({
      code: 'cataloguePhotosTooLarge',
    });
    const { html } = renderCatalogue(
      await store.runQuery(getCatalogue, { ...CATALOGUE_REQUEST, hasPhotos: false }),
    );
    expect(html).toContain('Mug 1299');
    expect(html).not.toContain('<img');
  });

  test('with too many products is refused', async () => {
    const store = await createTestStore();
    await insertProductsWithPhoto(store, MAX_CATALOGUE_PRODUCT_COUNT + 1);
    await expect(store.runQuery(getCatalogue, CATALOGUE_REQUEST)).rejects.toMatchObject({
      code: 'catalogueTooLong',
    });
  });
});
