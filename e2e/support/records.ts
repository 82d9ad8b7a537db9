import { expect } from '@playwright/test';
import {
  fillFields,
  getRow,
  getText,
  openTile,
  pressButton,
  pressDialogButton,
  submitForm,
} from './controls';

const KIND_LABELS = {
  sale: { tile: 'Sales orders', button: 'New sale', role: 'Customer' },
  purchase: { tile: 'Purchase orders', button: 'New purchase', role: 'Supplier' },
};

export async function setUpCompany(page, fields = {}) {
  await openTile(page, 'Settings');
  await submitForm(page, { 'Company name': 'Harbour Goods', ...fields });
}

/** Ends on the product list. */
export async function createProduct(page, fields) {
  await openTile(page, 'Products');
  await pressButton(page, 'Add');
  await submitForm(page, fields);
}

/** Ends on the list that `tile` opens. */
export async function createParty(page, tile, fields) {
  await openTile(page, tile);
  await pressButton(page, 'Add');
  await submitForm(page, fields);
}

export async function openProduct(page, name) {
  await openTile(page, 'Products');
  await getRow(page, name).click();
}

/** Ends on the product's detail screen. */
export async function recordMovement(page, productName, type, quantity) {
  await openProduct(page, productName);
  await pressButton(page, `Add ${type}`);
  await submitForm(page, { Quantity: quantity });
}

/** `lines` maps each product name to the fields of its line dialog. Ends in the editor. */
export async function createDraft(page, { kind = 'sale', partyName, lines }) {
  const labels = KIND_LABELS[kind];
  await openTile(page, labels.tile);
  await pressButton(page, labels.button);
  if (partyName) {
    await getRow(page, labels.role).click();
    await getRow(page, partyName).click();
  }
  await pressButton(page, 'Add line');
  for (const productName of Object.keys(lines)) await getRow(page, productName).click();
  await pressButton(page, 'Done');
  for (const [productName, fields] of Object.entries(lines)) {
    if (Object.keys(fields).length === 0) continue;
    await getRow(page, productName).click();
    await fillFields(page.getByRole('dialog'), fields);
    await pressDialogButton(page, 'Done');
  }
}

/** Ends on the order's detail screen. */
export async function createConfirmedOrder(page, order) {
  await createDraft(page, order);
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Confirmed')).toBeVisible();
}

export async function completeOrder(page) {
  await pressButton(page, 'Complete');
  await expect(getText(page, 'Completed')).toBeVisible();
}
