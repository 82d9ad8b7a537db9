import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../scripts/run-script';
import { createI18n, resolveLocale } from '../../src/ui/i18n';
import { answerFileDialog } from '../support/devices';
import { test as baseTest, expect } from '../support/fixtures';
import { createDriver } from './driver';
import { DATA_STOPS, REPORT_STOPS } from './stops/data';
import { FIRST_LAUNCH_STOPS } from './stops/first-launch';
import { ISSUED_ORDER_STOPS, ORDER_ENTRY_STOPS } from './stops/orders';
import { PARTY_STOPS } from './stops/parties';
import { PRODUCT_STOPS, STOCK_STOPS } from './stops/products';

const SHOP_TIME = '2026-11-26T11:30Z';

/**
 * Each section starts on Home. A stop's `open` continues from the stop before it, and ends on the screen of its
 * `route`, under a dialog if `hasDialog` is set.
 */
export const TOUR_SECTIONS = [
  { title: 'first launch', stops: FIRST_LAUNCH_STOPS, isDatabaseEmpty: true },
  { title: 'products', stops: PRODUCT_STOPS },
  { title: 'stock', stops: STOCK_STOPS },
  { title: 'order entry', stops: ORDER_ENTRY_STOPS },
  { title: 'issued orders', stops: ISSUED_ORDER_STOPS },
  { title: 'parties and payments', stops: PARTY_STOPS },
  { title: 'reports', stops: REPORT_STOPS },
  { title: 'settings and data', stops: DATA_STOPS },
];

/** Created once in each worker. */
let shopBackupPath;

export const test = baseTest.extend({
  async context({ context }, runTest) {
    // The clock keeps running, because animations read it.
    await context.clock.setSystemTime(SHOP_TIME);
    await runTest(context);
  },

  /** Walks through a section in the browser's language, and calls `visitStop` on each settled screen. */
  async runTour({ page, locale }, runTest) {
    const driver = createDriver(page, createTranslator(locale));

    await runTest(async ({ stops, isDatabaseEmpty }, visitStop) => {
      if (!isDatabaseEmpty) await restoreShop(driver, (shopBackupPath ??= createShopBackup()));
      for (const stop of stops)
        await test.step(stop.name, async () => {
          await stop.open(driver);
          await expect(driver.getScreen(stop.route)).toBeVisible();
          await expect(page.getByRole('dialog')).toHaveCount(stop.hasDialog ? 1 : 0);
          await expect(driver.getControl('progressbar', 'common.loading')).toHaveCount(0);
          await waitUntilStable(page);
          await visitStop(stop);
        });
    });
  },
});

/** Runs in another process, because Playwright does not compile the modules that the core loads with `import()`. */
function createShopBackup() {
  const outputPath = join(createTemporaryDirectory(), 'shop.db');
  execFileSync(process.execPath, [
    '--import',
    'tsx',
    join(__dirname, 'create-shop.ts'),
    outputPath,
    SHOP_TIME,
  ]);
  return outputPath;
}

function createTranslator(languageTag) {
  const locale = resolveLocale(null, [languageTag]);
  const cataloguePath = join(__dirname, `../../src/ui/i18n/translations/${locale.language}.json`);
  return createI18n(
    locale,
    locale.language === 'en' ? undefined : JSON.parse(readFileSync(cataloguePath, 'utf8')),
  ).t;
}

async function restoreShop({ page, t, pressButton, pressDialogButton }, backupPath) {
  await answerFileDialog(page, () => pressButton('backup.restoreOnNewPhone'), backupPath);
  await pressDialogButton('backup.restore.confirm');
  await expect(page.getByRole('alert')).toContainText(t('backup.restore.done'), { timeout: 60_000 });
}

/** Waits until the document has not changed for several frames. */
export function waitUntilStable(page) {
  return page.evaluate(async () => {
    const MIN_STABLE_FRAME_COUNT = 6;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (stableFrameCount++ < MIN_STABLE_FRAME_COUNT) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}
