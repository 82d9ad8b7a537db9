import { join } from 'node:path';
import { expect } from '../support/fixtures';
import { test, TOUR_SECTIONS, waitUntilStable } from '.';
import { findTextProblems } from './layout-checks';

const LOCALES = { en: 'en-IE', fr: 'fr-FR', es: 'es-ES', de: 'de-DE', ar: 'ar-EG' };
const DOCS_STOP_NAMES = [
  'home',
  'settings',
  'product-list',
  'product-detail',
  'order-editor',
  'order-detail',
  'signature',
  'order-pdf',
  'statistics',
  'year-comparison',
  'import-preview',
  'reorder',
  'stock-count',
  'delivery',
  'balances',
  'backup',
];
const DOCS_CAPTURES = [
  ...DOCS_STOP_NAMES.map((name) => ({ stopName: name, fileName: name })),
  { stopName: 'home', fileName: 'home-dark', colorScheme: 'dark' },
  { stopName: 'home', fileName: 'home-arabic', language: 'ar' },
].map((capture) => ({ language: 'en', width: 390, colorScheme: 'light', ...capture }));

/** Set by scripts/screenshots.ts. Without `variants`, the captures are those of the docs. */
const { outputDirectory, height, scale, variants } = JSON.parse(process.env.SCREENSHOT_OPTIONS);

function listCaptures(stopName, language) {
  const captures =
    variants?.map((variant) => ({
      ...variant,
      stopName,
      fileName: [stopName, variant.language, variant.width, variant.colorScheme].join('-'),
    })) ?? DOCS_CAPTURES;
  return captures.filter((capture) => capture.stopName === stopName && capture.language === language);
}

async function captureStop(page, captures) {
  await expect(page.getByTestId('snackbar')).toBeHidden();
  // The narrowest comes last, so that what the next stop draws fits every width.
  for (const { fileName, width, colorScheme } of captures.sort((a, b) => b.width - a.width)) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({ path: join(outputDirectory, `${fileName}.png`) });
    for (const problem of new Set(await findTextProblems(page))) console.warn(`${fileName}: ${problem}`);
  }
}

for (const [language, locale] of Object.entries(LOCALES))
  test.describe(locale, () => {
    test.use({ locale, deviceScaleFactor: scale });
    for (const section of TOUR_SECTIONS) {
      const stopCount =
        section.stops.findLastIndex(({ name }) => listCaptures(name, language).length > 0) + 1;
      if (stopCount > 0)
        test(section.title, ({ page, runTour }) =>
          runTour({ ...section, stops: section.stops.slice(0, stopCount) }, ({ name }) =>
            captureStop(page, listCaptures(name, language)),
          ),
        );
    }
  });
