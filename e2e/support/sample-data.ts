import { expect } from '@playwright/test';
import { getText, openTile } from './controls';

/** Needs a database without records. Ends on Home. */
export async function loadSampleData(page) {
  await openTile(page, 'Try with sample data');
  await expect(getText(page, 'This is sample data.')).toBeVisible({ timeout: 60_000 });
}
