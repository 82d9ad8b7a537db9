import { getButton, getRow, openTile, pressButton, pressDialogButton } from './support/controls';
import { expect, test } from './support/fixtures';

test('the calendar picks a range in either order, and a day of another year', async ({ page }) => {
  await page.clock.setSystemTime('2026-03-10T12:00Z');
  await page.reload();
  await openTile(page, 'Movements');
  await pressButton(page, 'Any date');
  for (const name of ['Choose dates', /\b2 March 2026/, 'Previous month', /27 February 2026/])
    await pressDialogButton(page, name);
  await expect(page.getByRole('dialog').locator('[aria-current=true]')).toHaveText(['27', '28']);
  await pressDialogButton(page, 'Save');
  await expect(getButton(page, /^27 Feb 2026.+2 Mar 2026$/)).toBeVisible();

  await pressButton(page, 'Add');
  await getRow(page, '10 Mar 2026').click();
  for (const name of ['Previous year', 'Next month', /30 April 2025/]) await pressDialogButton(page, name);
  await expect(getRow(page, '30 Apr 2025')).toBeVisible();
});
