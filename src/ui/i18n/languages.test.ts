import { LANGUAGES, createI18n, resolveLocale, translateError } from '.';
import { AppError, isolateText, removeBidiControls } from '../../core/lib';

async function loadTranslator(deviceTag) {
  const locale = resolveLocale(null, [deviceTag]);
  return createI18n(locale, (await LANGUAGES[locale.language].loadCatalogue()).default).t;
}

test.each([
  [null, ['fr-CA', 'en-CA'], 'fr', 'fr-CA', 'fr-CA'],
  [null, ['ca-ES', 'es-ES', 'en-US'], 'es', 'ca-ES', 'es-ES'],
  [null, ['pt-BR'], 'en', 'pt-BR', 'en-BR'],
  [null, ['zh-Hant-HK'], 'en', 'zh-HK', 'en-HK'],
  [null, ['ar-SA'], 'ar', 'ar-SA', 'ar-EG'],
  [null, ['ar-EG-u-ca-islamic-nu-latn'], 'ar', 'ar-EG-u-nu-latn', 'ar-EG-u-nu-latn'],
  ['de', ['de-CH'], 'de', 'de-CH', 'de-CH'],
  ['es', ['en-US', 'es-419'], 'es', 'es-419', 'es-419'],
  ['ar', ['fr-MA'], 'ar', 'ar-MA', 'ar-MA'],
  ['it', ['de-AT'], 'de', 'de-AT', 'de-AT'],
])(
  'the setting %s on a device with %j gives %s',
  (setting, deviceTags, language, numberLocale, dateLocale) => {
    expect(resolveLocale(setting, deviceTags)).toEqual({ language, numberLocale, dateLocale });
  },
);

test('Arabic counts take their plural form and the digits of the region', async () => {
  const t = await loadTranslator('ar-EG');
  expect([1, 2, 3, 11, 100].map((count) => removeBidiControls(t('products.count', { count })))).toEqual([
    'منتج واحد',
    'منتجان',
    '٣ منتجات',
    '١١ منتجًا',
    '١٠٠ منتج',
  ]);
});

test('a number is formatted for the region whatever the other parameters are called', async () => {
  const error = new AppError('returnTooLarge', { maxQuantity: 1234.5, unit: 'Stk.', productName: 'A & B' });
  expect(translateError(await loadTranslator('de-DE'), error)).toContain('1.234,5 Stk. A & B');
});

test('parameters are isolated only where directions mix', async () => {
  const english = await loadTranslator('en-IE');
  expect(english('common.savedNamed', { name: 'Mug <1>' })).toBe('Mug <1> saved');
  expect(english('common.savedNamed', { name: 'كوب' })).toBe(`${isolateText('كوب', 'ltr')} saved`);
  const arabic = await loadTranslator('ar-MA');
  expect(arabic('importing.change', { oldValue: 'Mug', newValue: 'Cup' })).toBe(
    '\u200F\u2068Mug\u2069 ← \u200F\u2068Cup\u2069',
  );
});
