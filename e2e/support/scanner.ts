import { expect } from '@playwright/test';

/**
 * Shows `barcode` to the open scanner through the panel, which is hidden at phone size, and waits until the
 * camera has reported it. A repeated barcode leaves the frame first, so that each call is one scan.
 */
export async function scanBarcode(page, barcode) {
  await expect(page.getByRole('group', { name: 'Camera view' })).toBeVisible();
  await page.getByLabel('Barcode to scan').evaluate((input, value) => {
    input.value = value;
    input.form.requestSubmit();
  }, barcode);
  await expect(page.getByText('Waiting for the app’s scanner')).toHaveCount(0);
}

/** Sends `barcode` to the focused field as a keyboard-type scanner does. */
export async function typeBarcode(page, barcode) {
  await page.keyboard.type(`${barcode}\n`);
}
