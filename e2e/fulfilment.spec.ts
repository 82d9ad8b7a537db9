import { read, utils } from 'xlsx';
import {
  chooseMenuAction,
  doubleTapButton,
  fillFields,
  getButton,
  getField,
  getHeading,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  returnToHome,
  submitForm,
} from './support/controls';
import { captureSharedFile, readComposedMail } from './support/devices';
import { expectPreviewText, readPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import { fillQuantities, recordDelivery, recordReturn } from './support/fulfilment';
import {
  completeOrder,
  createConfirmedOrder,
  createParty,
  createProduct,
  recordMovement,
} from './support/records';

/** Prices are in cents. Each gives a whole number of cents of tax, so the expected figures need no rounding. */
const PRODUCTS = {
  Tyre: { purchase: 41_50, sale: 69_00, taxPct: 20 },
  Manual: { purchase: 7_30, sale: 12_90, taxPct: 10 },
};
const SUPPLIER = 'Northern Parts';
const CUSTOMER = 'Quay Garage';

function calculateFigures(kind, ...quantityMaps) {
  const figures = { net: 0, tax: 0, gross: 0 };
  for (const [name, quantity] of quantityMaps.flatMap(Object.entries)) {
    figures.net += quantity * PRODUCTS[name][kind];
    figures.tax += (quantity * PRODUCTS[name][kind] * PRODUCTS[name].taxPct) / 100;
  }
  return { ...figures, gross: figures.net + figures.tax };
}

function formatCents(cents) {
  return new Intl.NumberFormat('en-IE', { style: 'currency', currency: 'EUR' })
    .format(cents / 100)
    .replace('-', '−');
}

async function createRecords(page) {
  for (const [name, { purchase, sale, taxPct }] of Object.entries(PRODUCTS))
    await createProduct(page, {
      Name: name,
      'Purchase price': String(purchase / 100),
      'Sale price': String(sale / 100),
      'Tax %': String(taxPct),
    });
  await createParty(page, 'Suppliers', { Name: SUPPLIER });
}

function confirmOrder(page, kind, quantitiesByName) {
  const lines = Object.entries(quantitiesByName).map(([name, quantity]) => [
    name,
    { Quantity: String(quantity) },
  ]);
  return createConfirmedOrder(page, {
    kind,
    partyName: kind === 'sale' ? CUSTOMER : SUPPLIER,
    lines: Object.fromEntries(lines),
  });
}

async function openOrder(page, number) {
  await openTile(page, number.startsWith('SO') ? 'Sales orders' : 'Purchase orders');
  await getRow(page, number).click();
}

async function expectStock(page, quantitiesByName) {
  await openTile(page, 'Products');
  for (const [name, quantity] of Object.entries(quantitiesByName))
    await expect(getText(getRow(page, name), `${quantity} pcs`)).toBeVisible();
}

test('workflow: a dealer whose supplier delivers in parts', async ({ page }) => {
  test.slow();
  const setDay = (day) => page.clock.setSystemTime(`2026-03-${day}T12:00Z`);
  // The app reads the installed clock only after a reload.
  await page.clock.install({ time: '2026-03-02T12:00Z' });
  await page.reload();
  await createRecords(page);
  await createParty(page, 'Customers', { Name: CUSTOMER, Email: 'garage@example.com' });

  const [firstPurchase, secondPurchase, sale] = [
    { Tyre: 100, Manual: 20 },
    { Tyre: 50 },
    { Tyre: 48, Manual: 5 },
  ];
  const [shortfall, supplierReturn, restockedReturn, damagedReturn] = [
    { Tyre: 15 },
    { Manual: 3 },
    { Tyre: 4, Manual: 1 },
    { Tyre: 1 },
  ];

  await test.step('60 of 100 arrive, with a delivery note', async () => {
    await confirmOrder(page, 'purchase', firstPurchase);
    await setDay('04');
    await recordDelivery(page, 'Receive part', { Tyre: 60, Manual: 20 });
    await expect(getRow(page, 'Tyre')).toContainText('60 of 100 pcs received');
    await getRow(page, 'Delivery note 1').click();
    await expectPreviewText(page, 'PO-00001-D1');
    const file = await captureSharedFile(page, () => pressButton(page, 'Share'));
    const [{ text }] = await readPdfPages(file.bytes);
    expect(text).toMatch(/4 Mar 2026.*Tyre.* 100\spcs 60\spcs 40\spcs/);
    expect(text).not.toContain('€');
    await openTile(page, 'Purchase orders');
    await expect(getRow(page, 'PO-00001')).toContainText('Part received');
  });

  await test.step('a sale leaves in two deliveries, and Complete adds the other 40', async () => {
    await setDay('09');
    await confirmOrder(page, 'sale', sale);
    await recordDelivery(page, 'Deliver part', { Tyre: 30 });
    await pressButton(page, 'Deliver part');
    await pressButton(page, 'Fill in all');
    await expect(getField(page, 'Quantity of Tyre')).toHaveValue('18');
    await pressButton(page, 'Save delivery');
    await expect(getText(page, 'Completed')).toBeVisible();
    await setDay('13');
    await openOrder(page, 'PO-00001');
    await completeOrder(page);
    await expect(getRow(page, 'Delivery note 2')).toContainText('13 Mar 2026 · 1 line');
    await recordReturn(page, supplierReturn);
    await expectStock(page, { Tyre: 60 - 48 + 40 });
  });

  await test.step('the supplier cannot finish the second order, which is closed short', async () => {
    await setDay('17');
    await confirmOrder(page, 'purchase', secondPurchase);
    await recordDelivery(page, 'Receive part', { Tyre: 35 });
    await setDay('24');
    await pressButton(page, 'Close short');
    const { gross } = calculateFigures('purchase', shortfall);
    await expect(page.getByRole('dialog')).toContainText(formatCents(gross));
    await pressDialogButton(page, 'Close short');
    await expect(getRow(page, 'PC-00002')).toContainText(formatCents(-gross));
  });

  await test.step('the customer returns goods and is emailed the credit note', async () => {
    await setDay('27');
    await openOrder(page, 'SO-00001');
    await recordReturn(page, restockedReturn);
    await recordReturn(page, damagedReturn, { isRestocked: false });
    await openTile(page, 'Sales orders');
    await page.getByLabel('Number, name or notes', { exact: true }).fill('cn-00001');
    await getRow(page, 'SO-00001').click();
    await getRow(page, 'CN-00001').click();
    await pressButton(page, 'Email to party');
    const { attachment, ...mail } = await readComposedMail(page);
    expect(mail).toMatchObject({ recipient: 'garage@example.com', subject: 'Credit note CN-00001' });
    const [{ text }] = await readPdfPages(attachment.bytes);
    const { net, gross } = calculateFigures('sale', restockedReturn);
    expect(text).toContain(`Subtotal ${formatCents(net)}`);
    expect(text).toContain(`Total credit ${formatCents(gross)}`);
  });

  await setDay('31');
  await expectStock(page, { Tyre: 100 + 35 - 48 + 4, Manual: 20 - 5 - 3 + 1 });
  const sales = calculateFigures('sale', sale);
  const salesCredits = calculateFigures('sale', restockedReturn, damagedReturn);
  const purchases = calculateFigures('purchase', firstPurchase, secondPurchase);
  const purchaseCredits = calculateFigures('purchase', shortfall, supplierReturn);

  await returnToHome(page);
  await expect(getRow(page, 'Sales this month')).toContainText(formatCents(sales.gross));
  await expect(getRow(page, 'Purchases this month')).toContainText(formatCents(purchases.gross));
  await expect(getRow(page, 'After credit notes')).toHaveText(
    [
      [sales, salesCredits],
      [purchases, purchaseCredits],
    ].map(
      ([orders, credits]) =>
        `Credit notes${formatCents(-credits.gross)}After credit notes${formatCents(orders.gross - credits.gross)}`,
    ),
  );

  await openTile(page, 'Statistics');
  await expect(getValue(page, 'After credit notes')).toContainText(
    formatCents(sales.gross - salesCredits.gross),
  );
  await page.getByRole('checkbox', { name: 'Tax rate' }).click();
  await expect(getValue(page, 'After credit notes')).toContainText(formatCents(sales.tax - salesCredits.tax));
  await pressButton(page, 'Export to Excel');
  const { bytes } = await captureSharedFile(page, () => pressDialogButton(page, 'Share'));
  const totalRows = utils
    .sheet_to_json(read(bytes).Sheets.Sales)
    .filter((row) => row['Tax rate'].startsWith('Total'));
  expect(totalRows.map((row) => [row['Tax rate'], row['Net (EUR)'], row['Tax (EUR)']])).toEqual([
    ['Total', sales.net / 100, sales.tax / 100],
    ['Total (Credited)', -salesCredits.net / 100, -salesCredits.tax / 100],
    ['Total (After credits)', (sales.net - salesCredits.net) / 100, (sales.tax - salesCredits.tax) / 100],
  ]);
});

test('refuses bad input, and asks before it reverses deliveries', async ({ page }) => {
  const dialog = page.getByRole('dialog');
  await openTile(page, 'Settings');
  await expect(getButton(page, 'Credit note numbers')).toBeVisible();
  await fillFields(page, { 'Company name': 'Harbour Goods', 'Purchase order numbers · Prefix': 'PC-' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'Give each series its own prefix.')).toBeVisible();
  await submitForm(page, {
    'Purchase order numbers · Prefix': 'PO-',
    'Purchase credit note numbers · Prefix': 'DN-',
  });

  await createRecords(page);
  await confirmOrder(page, 'purchase', { Tyre: 10 });
  await chooseMenuAction(page, 'Receive part');
  for (const [quantity, message] of [
    ['', 'Enter a quantity for at least one line.'],
    [11, 'Enter at most 10 pcs of Tyre.'],
  ]) {
    await fillQuantities(page, { Tyre: quantity });
    await pressButton(page, 'Save delivery');
    await expect(dialog).toContainText(message);
    await pressDialogButton(page, 'OK');
  }
  await fillQuantities(page, { Tyre: 4 });
  // The second tap of a double tap arrives after the screen has closed, where Complete now is.
  await doubleTapButton(page, 'Save delivery');
  await expect(getRow(page, 'Tyre')).toContainText('4 of 10 pcs received');
  await recordMovement(page, 'Tyre', 'output', '1');
  await expectStock(page, { Tyre: 3 });

  await openOrder(page, 'PO-00001');
  await chooseMenuAction(page, 'Revise');
  await expect(dialog).toContainText('Part of this order was received');
  await pressDialogButton(page, 'Revise');
  await expect(dialog).toContainText(/Tyre.*3\spcs.*1\spcs/);
  await dialog.getByRole('button').last().click();
  await pressButton(page, 'Confirm');
  await expect(getHeading(page, 'PO-00002')).toBeVisible();

  await recordDelivery(page, 'Receive part', { Tyre: 7 });
  await chooseMenuAction(page, 'Cancel order');
  await pressDialogButton(page, 'Close short');
  await expect(getText(page, 'Completed')).toBeVisible();
  await expect(getRow(page, 'DN-00001')).toContainText(
    formatCents(-calculateFigures('purchase', { Tyre: 3 }).gross),
  );
  await expectStock(page, { Tyre: 7 - 1 });
});
