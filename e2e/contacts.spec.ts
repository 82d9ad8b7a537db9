import {
  getButton,
  getField,
  getHeading,
  getRow,
  openTile,
  pressButton,
  pressDialogButton,
  submitForm,
} from './support/controls';
import { setDeviceSetting } from './support/devices';
import { expect, test } from './support/fixtures';

async function pickContact(page, text) {
  await pressButton(page, 'Add from contacts');
  await getRow(page.getByRole('dialog'), text).click();
}

test('acceptance 10: denied contacts permission shows a message and a blank customer form', async ({
  page,
}) => {
  await openTile(page, 'Customers');
  // This resizes the window twice, which the open screen must survive.
  await setDeviceSetting(page, 'Contacts permission', false);
  await pressButton(page, 'Add from contacts');

  await expect(getHeading(page, 'New customer')).toBeVisible();
  await expect(page.getByText('The app is not allowed to read your contacts.')).toBeVisible();
  for (const label of ['Name', 'Company', 'Email', 'Phone', 'Address', 'Tax number', 'Notes'])
    await expect(getField(page, label)).toHaveValue('');
  await submitForm(page, { Name: 'Corner Café' });
  await expect(getRow(page, 'Corner Café')).toBeVisible();
});

test('a picked contact prefills the form, and a cancelled picker opens none', async ({ page }) => {
  await openTile(page, 'Suppliers');
  await pressButton(page, 'Add from contacts');
  await pressDialogButton(page, 'Cancel');
  await expect(getButton(page, 'Add from contacts')).not.toHaveAttribute('aria-busy', 'true');
  await expect(getHeading(page, 'Suppliers')).toBeVisible();

  await pickContact(page, '+1 202 555 0175');
  await expect(getHeading(page, 'New supplier')).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('');
  await expect(getField(page, 'Phone')).toHaveValue('+1 202 555 0175');
  await submitForm(page, { Name: 'Van driver' });

  await openTile(page, 'New sale');
  await getRow(page, 'Customer').click();
  await pickContact(page, 'Aoife Brennan');
  const expectedValues = {
    Name: 'Aoife Brennan',
    Company: 'Brennan’s Deli',
    Email: 'aoife@example.com',
    Phone: '+353 89 011 0142',
    Address: '4 Market Square\nKinsale\nIreland',
    Notes: 'work: +353 20 912 0100',
  };
  for (const [label, value] of Object.entries(expectedValues))
    await expect(getField(page, label)).toHaveValue(value);
  await submitForm(page);
  await expect(getHeading(page, 'New sale')).toBeVisible();
  await expect(getRow(page, 'Aoife Brennan')).toBeVisible();
});
