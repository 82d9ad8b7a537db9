import { read, utils } from 'xlsx';
import {
  fillFields,
  getButton,
  getField,
  getRow,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  submitForm,
} from './support/controls';
import { captureSharedFile } from './support/devices';
import { readPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import {
  completeOrder,
  createConfirmedOrder,
  createDraft,
  createParty,
  createProduct,
  openProduct,
  recordMovement,
} from './support/records';
import { scanBarcode } from './support/scanner';

const BOTTLE_BARCODE = '5000112637922';
const CASE_BARCODE = '15000112637929';

async function readOrderPdf(page) {
  await pressButton(page, 'PDF');
  const { bytes } = await captureSharedFile(page, () => pressButton(page, 'Share'));
  return (await readPdfPages(bytes))[0].text.replace(/\s+/g, ' ');
}

async function toggleTaxMode(page) {
  await openTile(page, 'Settings');
  await page.getByRole('switch', { name: 'Sale prices include tax' }).click();
}

function formatCents(cents) {
  return (cents / 100).toFixed(2);
}

test('a product is received and sold by the case, and counted in bottles', async ({ page }) => {
  await openTile(page, 'Products');
  await pressButton(page, 'Add');
  await fillFields(page, { Name: 'Cola', Unit: 'btl', Barcode: BOTTLE_BARCODE, 'Sale price': '1' });
  await expect(getField(page, 'Pack size')).toBeHidden();
  await pressButton(page, 'Add a pack, such as a case');
  await submitForm(page, { 'Pack size': '24', 'Pack sale price': '20', 'Pack barcode': CASE_BARCODE });

  await recordMovement(page, 'Cola', 'input', '76');
  await pressButton(page, 'Add input');
  await pressButton(page, 'Scan');
  await scanBarcode(page, CASE_BARCODE);
  await expect(getField(page, 'Quantity')).toHaveValue('24');
  await submitForm(page);

  await createDraft(page, { lines: { Cola: {} } });
  await getRow(page, 'Cola').click();
  await page.getByRole('radio', { name: 'Case (24 btl)' }).click();
  await expect(getField(page, 'Unit price')).toHaveValue('20.00');
  await pressDialogButton(page, 'Done');
  await pressButton(page, 'Scan');
  await scanBarcode(page, CASE_BARCODE);
  await scanBarcode(page, BOTTLE_BARCODE);
  await expect(getValue(page, 'Total')).toContainText('€41.00');
  await getField(page, 'Quantity of Cola').and(page.locator('[value="1"]')).click();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('5');
  await completeOrder(page);
  await expect(getRow(page, '2 Case')).toContainText('2 Case × €20.00 · 48 btl');
  expect(await readOrderPdf(page)).toMatch(
    /Case \(24 btl\) 2 Case 48 btl €20\.00 €40\.00 .* 5 btl €1\.00 €5\.00 .* Total €45\.00/,
  );

  await openProduct(page, 'Cola');
  await expect(getValue(page, 'In stock')).toContainText('47 btl');
  await openTile(page, 'Statistics');
  await page.getByRole('checkbox', { name: 'Product', exact: true }).click();
  await pressButton(page, 'Export to Excel');
  const { bytes } = await captureSharedFile(page, () => pressDialogButton(page, 'Share'));
  expect(utils.sheet_to_json(read(bytes).Sheets.Sales)[0]).toMatchObject({ Product: 'Cola', Quantity: 53 });
});

test('one tap applies the price that the customer last had', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', 'Sale price': '10' });
  await createParty(page, 'Customers', { Name: 'Corner Café' });
  await createConfirmedOrder(page, {
    partyName: 'Corner Café',
    lines: { 'Blue Mug': { 'Unit price': '9', 'Discount %': '10' } },
  });
  await createDraft(page, { partyName: 'Corner Café', lines: { 'Blue Mug': {} } });
  await expect(getValue(page, 'Total')).toContainText('€10.00');
  await pressButton(page, 'Use last price €9.00, 10% off');
  await expect(getValue(page, 'Total')).toContainText('€8.10');
  await expect(getButton(page, /^Use last/)).toBeHidden();

  await getRow(page, 'Blue Mug').click();
  await getField(page, 'Discount %').fill('5');
  await page.keyboard.press('Enter');
  await expect(getValue(page, 'Total')).toContainText('€8.55');
  await pressButton(page, 'Use last discount 10%');
  await expect(getValue(page, 'Total')).toContainText('€8.10');
});

test('changing the tax mode asks whether to convert the sale prices', async ({ page }) => {
  await createProduct(page, { Name: 'Blue Mug', 'Sale price': '10', 'Tax %': '20' });
  for (const [answer, priceLabel] of [
    ['Convert', 'Sale price with tax'],
    ['Keep', 'Sale price'],
  ]) {
    await toggleTaxMode(page);
    await fillFields(page, { 'Company name': 'Harbour Goods' });
    await pressButton(page, 'Save');
    await pressDialogButton(page, answer);
    await expect(getField(page, 'Company name')).toBeHidden();
    await openProduct(page, 'Blue Mug');
    await expect(getValue(page, priceLabel)).toContainText('€12.00');
  }
});

test('workflow: a shop whose shelf prices include tax trades for a month', async ({ page }) => {
  test.slow();
  const products = { Candle: { cents: 999, taxPct: 20 }, Cheese: { cents: 1849, taxPct: 5 } };
  const sales = [
    ['2026-03-01', { Candle: 1 }],
    ['2026-03-09', { Cheese: 0.35 }],
    ['2026-03-18', { Candle: 7, Cheese: 1.125 }],
    ['2026-03-31', { Candle: 3, Cheese: 0.5 }],
  ];
  // Integers in thousandths of a cent. The tax in a price is 7/42 of it at 20%, and 2/42 at 5%.
  const expectedSales = sales.map(([, { Candle = 0, Cheese = 0 }]) => {
    const [candles, cheese] = [Math.round(Candle * 1000) * 999, Math.round(Cheese * 1000) * 1849];
    return {
      total: Math.round((candles + cheese) / 1000),
      tax: Math.round((7 * candles + 2 * cheese) / 42_000),
    };
  });

  await page.clock.install({ time: '2026-03-01T09:00Z' });
  await page.reload();
  await toggleTaxMode(page);
  await submitForm(page, { 'Company name': 'Harbour Goods' });
  for (const [Name, { cents, taxPct }] of Object.entries(products)) {
    await createProduct(page, { Name, 'Sale price with tax': formatCents(cents), 'Tax %': String(taxPct) });
    await recordMovement(page, Name, 'input', '20');
  }

  for (const [saleIndex, [date, quantities]] of sales.entries()) {
    await page.clock.setSystemTime(`${date}T12:00Z`);
    const lines = Object.entries(quantities).map(([name, quantity]) => [
      name,
      { Quantity: String(quantity) },
    ]);
    await createDraft(page, { lines: Object.fromEntries(lines) });
    await completeOrder(page);
    const { total, tax } = expectedSales[saleIndex];
    await expect(getValue(page, 'Total')).toHaveText(`Total€${formatCents(total)}`);
    await expect(getValue(page, 'Total without tax')).toContainText(`€${formatCents(total - tax)}`);
    await expect(getValue(page, /^Included tax/)).toContainText(`€${formatCents(tax)}`);
  }
  expect(await readOrderPdf(page)).toMatch(
    /€9\.99 20% €29\.97 .* €18\.49 5% €9\.25 Total €39\.22 Total without tax €33\.78 Included tax 5% on €8\.81 €0\.44 Included tax 20% on €24\.97 €5\.00/,
  );

  await page.clock.setSystemTime('2026-04-02T12:00Z');
  await openTile(page, 'Statistics');
  await page.getByRole('checkbox', { name: 'Tax rate', exact: true }).click();
  await pressButton(page, 'Export to Excel');
  const { bytes } = await captureSharedFile(page, () => pressDialogButton(page, 'Share'));
  const [total, tax] = ['total', 'tax'].map((key) => expectedSales.reduce((sum, sale) => sum + sale[key], 0));
  expect(utils.sheet_to_json(read(bytes).Sheets.Sales).at(-1)).toMatchObject({
    'Net (EUR)': (total - tax) / 100,
    'Tax (EUR)': tax / 100,
    'With tax (EUR)': total / 100,
  });
  await openProduct(page, 'Cheese');
  await expect(getValue(page, 'In stock')).toContainText('18.025');
});
