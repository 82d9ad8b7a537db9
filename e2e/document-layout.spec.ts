import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { PRINT_PATH } from '../dev/server/print-path';
import { toDataUri } from '../src/core/attachments';
import { createSignatureDrawing } from '../src/core/orders';
import { toChromiumHtml } from '../src/platform/printer';
import { COMPANY, PRODUCT_NAMES, createOrderDocument, renderCatalogue, renderOrder } from '../test/documents';
import { createPng, readPdfPages } from './support/documents';

const IMAGES = {
  logoUri: toDataUri('image/png', createPng(300, 100)),
  stampUri: toDataUri('image/png', createPng(200, 200)),
};
const SIGNATURE = {
  ...createSignatureDrawing([
    Array.from({ length: 80 }, (_, index) => [
      index * 3 + 20 * Math.cos(index / 3),
      30 * Math.sin(index / 3),
    ]),
  ]),
  signedAt: Date.UTC(2026, 2, 10, 12),
};

/** Prints `document` to the test's output directory, and checks that Chromium kept its pages and margins. */
async function printPages(request, name, document) {
  const { baseURL } = test.info().project.use;
  const response = await request.post(PRINT_PATH, {
    data: toChromiumHtml(document),
    headers: { Origin: baseURL },
  });
  await expect(response).toBeOK();
  const bytes = await response.body();
  await writeFile(test.info().outputPath(`${name}.pdf`), bytes);

  const pages = await readPdfPages(bytes);
  const { width, height, margin } = document.pageFormat;
  pages.forEach((page, pageIndex) => {
    expect([page.width, page.height].map(Math.round)).toEqual([width, height]);
    expect(page.text, name).toContain(`Page ${pageIndex + 1} of ${pages.length}`);
    expect(
      page.textBoxes.filter(
        (box) => box.x < margin - 1 || box.x + box.width > width - margin + 1 || box.y < margin,
      ),
      name,
    ).toEqual([]);
  });
  return pages;
}

function countMatches(pages, pattern) {
  return pages.flatMap((page) => page.text.match(pattern) ?? []).length;
}

test('prints each order line once, under a table header on every page', async ({ request }) => {
  for (const [lineCount, options] of [
    [1, {}],
    [40, { paperSize: 'letter', direction: 'rtl' }],
    [300, {}],
  ]) {
    const lines = Array.from({ length: lineCount }, (_, index) => ({
      qty: 2_000 + (index % 7) * 1_500,
      unitPrice: 100_000 + index * 13_500,
      discountPct: index % 4 ? 0 : 10_000,
      taxPct: index % 3 ? 5_500 : 20_000,
    }));
    const order = createOrderDocument({
      ...IMAGES,
      lines,
      signature: SIGNATURE,
      order: { notes: 'Deliver before 10:00.\nRing at the side door.' },
    });
    const pages = await printPages(request, `order-${lineCount}`, renderOrder(order, options));
    expect(pages.flatMap((page) => page.text.match(/SKU-\d+/g) ?? [])).toEqual(
      lines.map((_, index) => `SKU-${index + 1}`),
    );
    for (const page of pages.filter(({ text }) => /SKU-|Subtotal/.test(text)))
      expect(page.text).toMatch(/Unit price.*SKU-/);
  }
});

test('prints texts of the greatest allowed length in full', async ({ request }) => {
  const name = 'W'.repeat(500);
  const contact = { address: 'W'.repeat(5_000), phone: name, email: name, taxId: name };
  const order = createOrderDocument({
    company: { ...contact, companyName: name },
    party: { ...contact, name, company: 'Ж'.repeat(500), address: 'WWWW '.repeat(1_000) },
    lines: Array(2).fill({
      productName: name,
      productSku: name,
      unit: name,
      qty: 99_999_999,
      unitPrice: 9_999_999_999,
      discountPct: 12_345,
      taxPct: 12_345,
    }),
    order: { status: 'cancelled', notes: `${'W\n'.repeat(100)}${'W'.repeat(4_800)}` },
    signature: SIGNATURE,
  });
  const pages = await printPages(request, 'order-limits', renderOrder(order, { paperSize: 'letter' }));
  const expectedCounts = { company: 7_500, party: 6_000, lines: 3_000, notes: 4_900 };
  expect(countMatches(pages, /W/g)).toBe(Object.values(expectedCounts).reduce((sum, count) => sum + count));
  expect(countMatches(pages, /Ж/g)).toBe(500);
});

test('prints a catalogue with photos under its category headings', async ({ request }) => {
  const products = Array.from({ length: 60 }, (_, index) => ({
    name: PRODUCT_NAMES[index % PRODUCT_NAMES.length],
    sku: `SKU-${index}`,
    unit: 'pcs',
    packName: null,
    packSize: null,
    salePrice: 35_000 + index * 12_500,
    taxPct: 20_000,
    photoUri: index < 18 ? toDataUri('image/png', createPng(80 + index * 8, 160)) : undefined,
  }));
  const sections = [
    { name: 'Kitchen', products: products.slice(0, 19) },
    { name: null, products: products.slice(19) },
  ];
  const catalogue = {
    ...IMAGES,
    company: COMPANY,
    currency: 'EUR',
    date: '2026-03-10',
    hasPrices: true,
    sections,
  };
  const pages = await printPages(request, 'catalogue', renderCatalogue(catalogue));
  expect(countMatches(pages, /SKU-\d+/g)).toBe(60);
  expect(pages.flatMap((page) => page.images)).toHaveLength(1 + 18);
  for (const page of pages) expect(page.text).toMatch(/(Kitchen|Other products).*SKU-/);
});

test('the print endpoint refuses a request that is not from the app', async ({ request }) => {
  for (const headers of [
    {},
    { Origin: 'http://localhost:1' },
    { Origin: 'http://example.test', Host: 'example.test' },
  ])
    expect((await request.post(PRINT_PATH, { data: '<p>', headers })).status()).toBe(403);
});
