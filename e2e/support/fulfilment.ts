import { expect } from '@playwright/test';
import { chooseMenuAction, getButton, getField, pressButton } from './controls';

export async function fillQuantities(page, quantitiesByName) {
  for (const [name, quantity] of Object.entries(quantitiesByName))
    await getField(page, `Quantity of ${name}`).fill(String(quantity));
}

/** Starts and ends on an order's detail screen. `action` is "Deliver part" or "Receive part". */
export async function recordDelivery(page, action, quantitiesByName) {
  await chooseMenuAction(page, action);
  await fillQuantities(page, quantitiesByName);
  await pressButton(page, 'Save delivery');
  await expect(getButton(page, 'Save delivery')).toBeHidden();
}

/** Starts and ends on a completed order's detail screen. */
export async function recordReturn(page, quantitiesByName, { isRestocked = true } = {}) {
  await chooseMenuAction(page, 'Return goods');
  await fillQuantities(page, quantitiesByName);
  await page.getByRole('switch').setChecked(isRestocked);
  await pressButton(page, 'Issue credit note');
  await expect(getButton(page, 'Issue credit note')).toBeHidden();
}
