import { expect } from '@playwright/test';

/** Finds a button by its exact name, or by a pattern. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds a list row, tile or field by a part of its text. */
export function getRow(scope, text) {
  return scope.getByRole('button').filter({ hasText: text });
}

/** Finds a labelled value, such as a total. */
export function getValue(scope, label) {
  return scope.getByRole('group', { name: label, exact: true });
}

/** Finds text on the top screen; the screens below it stay in the document. */
export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true, level: 1 });
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export async function pressButton(scope, name) {
  await getButton(scope, name).click();
}

/** Taps the end of the button, where a footer has its primary action, and then whatever has taken its position. */
export async function doubleTapButton(page, name) {
  const button = getButton(page, name);
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.dblclick(x + width - 20, y + height / 2, { delay: 60 });
}

export async function pressDialogButton(page, name) {
  await pressButton(page.getByRole('dialog'), name);
}

export async function chooseMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await pressDialogButton(page, name);
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}

/** Fills a full-screen form, saves it and waits until it has closed. */
export async function submitForm(page, valuesByLabel = {}) {
  await fillFields(page, valuesByLabel);
  const title = await getHeading(page).textContent();
  await pressButton(page, 'Save');
  await expect(getHeading(page, title)).toBeHidden();
}

export async function returnToHome(page) {
  const backButton = getButton(page, 'Back');
  const homeTile = getRow(page, 'Open orders');
  await expect(async () => {
    if (await backButton.isVisible()) await backButton.click({ timeout: 2000 });
    await expect(homeTile).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}

export async function openTile(page, name) {
  await returnToHome(page);
  await pressButton(page, name);
}
