import {
  doubleTapButton,
  fillFields,
  getButton,
  getField,
  getRow,
  getText,
  getValue,
  openTile,
  pressButton,
  pressDialogButton,
  returnToHome,
  submitForm,
} from './support/controls';
import { readComposedMail } from './support/devices';
import { expectPreviewText, readPdfPages } from './support/documents';
import { expect, test } from './support/fixtures';
import { recordReturn } from './support/fulfilment';
import {
  completeOrder,
  createConfirmedOrder,
  createParty,
  createProduct,
  setUpCompany,
} from './support/records';

const FLOUR = { Name: 'Flour', 'Sale price': '18.35', 'Purchase price': '11.20' };

function formatCents(cents) {
  return (cents / 100).toLocaleString('en', { minimumFractionDigits: 2 });
}

async function startDay(page, date) {
  await page.clock.setSystemTime(`${date}T12:00`);
  await page.reload();
}

async function toggleTracking(page, fields) {
  await openTile(page, 'Settings');
  await page.getByRole('switch', { name: 'Track payments' }).click();
  await submitForm(page, fields);
}

async function tradeFlour(page, kind, partyName, sackCount) {
  await createConfirmedOrder(page, { kind, partyName, lines: { Flour: { Quantity: String(sackCount) } } });
  await completeOrder(page);
}

async function openCustomerAccount(page, partyName) {
  await openTile(page, 'Customers');
  await getRow(page, partyName).click();
  await getRow(page, 'Customer account').click();
}

test('workflow: a wholesaler sells on credit for a month', async ({ page }) => {
  test.slow();
  // In cents, with 10% tax.
  const calculateTotal = (sackCount, price = 1835) =>
    sackCount * price + Math.round((sackCount * price) / 10);
  const [openingBalance, transfer, supplierPayment] = [15_000, 70_000, 50_000];
  const bakeryOverdue = openingBalance + calculateTotal(40) - transfer;
  const bakeryBalance = bakeryOverdue + calculateTotal(30) - calculateTotal(2);
  const deliBalance = calculateTotal(13) - 10_000;

  await startDay(page, '2026-02-28');
  await toggleTracking(page, { 'Company name': 'Harbour Goods', 'Default tax %': '10' });
  await createProduct(page, FLOUR);
  await createParty(page, 'Suppliers', { Name: 'North Mill' });
  await createParty(page, 'Customers', { Name: 'Dock Deli', 'Payment terms in days': '30' });
  await createParty(page, 'Customers', {
    Name: 'Quay Bakery',
    Email: 'bakery@example.com',
    'Payment terms in days': '14',
  });
  await openCustomerAccount(page, 'Quay Bakery');
  await pressButton(page, 'Add opening balance');
  await submitForm(page, { Amount: '150' });

  await startDay(page, '2026-03-02');
  await tradeFlour(page, 'purchase', 'North Mill', 100);
  await pressButton(page, 'Record payment');
  await expect(getField(page, 'Amount')).toHaveValue('1232.00');
  await fillFields(page, { Amount: '0' });
  await pressButton(page, 'Save');
  await expect(getText(page, 'Enter more than 0.')).toBeVisible();
  await submitForm(page, { Amount: '500' });
  await expect(getText(page, 'Part paid')).toBeVisible();
  await tradeFlour(page, 'sale', 'Quay Bakery', 40);
  await expect(getText(page, 'Unpaid')).toBeVisible();

  await startDay(page, '2026-03-20');
  await tradeFlour(page, 'sale', 'Dock Deli', 13);
  await pressButton(page, 'Record payment');
  await submitForm(page);
  await expect(getText(page, 'Paid')).toBeVisible();
  await getRow(page, 'Cash').click();
  await pressDialogButton(page, 'Reverse');
  await pressButton(page.getByRole('dialog').filter({ hasText: 'opposite entry' }), 'Reverse');
  await pressButton(page, 'Record payment');
  await submitForm(page, { Amount: '100' });
  await tradeFlour(page, 'sale', 'Quay Bakery', 30);
  await recordReturn(page, { Flour: 2 });
  await openCustomerAccount(page, 'Quay Bakery');
  await doubleTapButton(page, 'Record payment');
  await getRow(page, 'Method').click();
  await pressDialogButton(page, 'Bank transfer');
  await submitForm(page, { Amount: '700', Reference: 'March <b>1' });

  await startDay(page, '2026-03-31');
  await expect(getRow(page, 'Owed to you')).toContainText(formatCents(bakeryBalance + deliBalance));
  await expect(getRow(page, 'You owe')).toContainText(
    formatCents(calculateTotal(100, 1120) - supplierPayment),
  );
  await openTile(page, 'Sales orders');
  await expect(getRow(page, 'SO-')).toContainText(['Unpaid', 'Part paid', 'Overdue']);
  await returnToHome(page);
  await getRow(page, 'Owed to you').click();
  await expect(getValue(page, 'Of which overdue')).toContainText(formatCents(bakeryOverdue));
  await expect(getRow(page, 'Dock Deli')).toContainText(formatCents(deliBalance));
  await getRow(page, 'Quay Bakery').click();
  await pressButton(page, 'Any date');
  await pressDialogButton(page, 'This month');
  await pressButton(page, 'Statement');
  await expectPreviewText(page, 'Balance due');
  await pressButton(page, 'Email to party');
  const { recipient, attachment } = await readComposedMail(page);
  expect([recipient, attachment.name]).toEqual([
    'bakery@example.com',
    'Statement Quay Bakery 2026-03-31.pdf',
  ]);
  const [{ text }] = await readPdfPages(attachment.bytes);
  expect(text).toContain(`Balance brought forward €${formatCents(openingBalance)}`);
  expect(text).toContain('Bank transfer · March <b>1');
  expect(text).toContain(
    `Balance due €${formatCents(bakeryBalance)} Of which overdue €${formatCents(bakeryOverdue)}`,
  );
});

test('shows nothing of payments until they are tracked, and counts earlier orders as paid', async ({
  page,
}) => {
  const paymentTexts = page
    .getByText(/\b(paid|unpaid|pay|payment|deposit|owed?|account)\b/i)
    .filter({ visible: true });
  await setUpCompany(page);
  await createProduct(page, FLOUR);
  await createParty(page, 'Suppliers', { Name: 'North Mill' });
  await tradeFlour(page, 'purchase', 'North Mill', 5);
  await expect(paymentTexts).toHaveCount(0);
  await getRow(page, 'North Mill').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(paymentTexts).toHaveCount(0);
  await returnToHome(page);
  await expect(paymentTexts).toHaveCount(0);

  await toggleTracking(page);
  await expect(getRow(page, 'You owe')).toContainText('€0.00');
  await expect(getRow(page, 'PO-00001')).toContainText('Paid');
});
