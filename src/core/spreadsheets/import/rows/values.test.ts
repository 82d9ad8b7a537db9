import Big from 'big.js';
import fc from 'fast-check';
import { createTestStore } from '../../../../../test/core';
import { formatIssues, listValues, previewFile } from '../../../../../test/imports';
import { commitImport, hasOpenQuestion } from '..';
import { parseNumberText } from './number-text';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

/** Previews one product for each of `texts` in the column `field`. */
function previewColumn(field, texts, options) {
  return previewFile(
    store,
    [`name;${field}`, ...texts.map((text, index) => `Mug ${index};${text}`)].join('\n'),
    options,
  );
}

test.each([
  [
    'salePrice',
    {
      '4,49': '4.49',
      '1.234,50': '1234.5',
      '1 234,50': '1234.5',
      '1\u202F234,50': '1234.5',
      '1,234.50': '1234.5',
      "1'234.50": '1234.5',
      '1,23,456.70': '123456.7',
      '€4.49': '4.49',
      '4,49 EUR': '4.49',
      'Rs.100/-': '100',
      'S/.5': '5',
      '12,-': '12',
      '.5': '0.5',
      '0,125': '0.125',
      '1.234E+03': '1234',
      '١٢٫٥٠٠ د.ت': '12.5',
      '４．５': '4.5',
    },
  ],
  ['taxPct', { '20%': '20', '5,5 %': '5.5', 'VAT 7% (sales)': '7', 'IGST@18%': '18', Exonéré: '0' }],
  ['stockQty', { '−3': '-3', '(4)': '-4', '5-': '-5', '12 pcs': '12', '-0': '0', '+2': '2' }],
  ['sku', { '007': '007', '1-2': '1-2', '12E3': '12E3', '10351%': '10351%', '="008"': '008', "'=A1": '=A1' }],
  ['category', { 'Hot\u00A0drinks': 'Hot drinks', '\u200FTea\u200B': 'Tea', 'The\u0301': 'Thé' }],
  ['barcode', { '4006381333931.0': '4006381333931', 'N/A': '', '-': '' }],
])('reads %s as it is meant', async (field, valuesByText) => {
  const preview = await previewColumn(field, Object.keys(valuesByText));
  expect([...preview.errors, ...preview.warnings]).toEqual([]);
  expect(listValues(preview).map((values) => values[field])).toEqual(Object.values(valuesByText));
});

test.each([
  [
    'salePrice',
    'numberInvalid',
    [
      'abc',
      '5k',
      '$5M',
      '50¢',
      '4-5',
      '1,2,3',
      '10.11.2024',
      '20%',
      'about 4',
      '1 2',
      'NaN',
      '0x10',
      '(4',
      '4€49',
    ],
  ],
  ['salePrice', 'numberNegative', ['-4', '(4.50)']],
  ['salePrice', 'numberTooLarge', ['1e300', '999999999999']],
  ['salePrice', 'cellError', ['#N/A', '#DIV/0!', '#WERT!']],
  ['taxPct', 'numberInvalid', ['€4', 'CGST 9% + SGST 9%']],
  ['taxPct', 'percentOutOfRange', ['120']],
  ['stockQty', 'numberInvalid', ['3 dozen', '500 g', '10+', '<5', 'yes']],
  ['unit', 'textTooLong', ['x'.repeat(501)]],
])('rejects a %s with %s', async (field, code, texts) => {
  const preview = await previewColumn(field, texts);
  expect(formatIssues(preview.errors)).toEqual(texts.map((_, index) => `${index + 2} ${field} ${code}`));
  expect(preview.plan.rows).toEqual([]);
});

test.each([
  ['salePrice', '1.00005', '1.0001', 'numberRounded'],
  ['salePrice', 'INR 16.60', '16.6', 'currencyDiffers'],
  ['salePrice', '-', '0', 'numberOmitted'],
  ['taxPct', '0.2', '0.2', 'taxRateBelowOne'],
  ['barcode', '4.80005E+12', '', 'codeDamaged'],
])('warns of the %s %s', async (field, text, expectedValue, code) => {
  const preview = await previewColumn(field, [text]);
  expect(listValues(preview)).toMatchObject([{ [field]: expectedValue }]);
  expect(formatIssues(preview.warnings)).toEqual([`2 ${field} ${code}`]);
});

test.each([
  ['4,49', '1234'],
  ['4.49', '1.234'],
  ['1.000.000', '1234'],
])('the price %s decides the stock 1.234', async (price, stockQty) => {
  expect(listValues(await previewFile(store, `Name;Price;Stock\nMug;${price};1.234`))).toMatchObject([
    { stockQty },
  ]);
});

test('asks for the decimal separator where the file has no evidence, or contradicts itself', async () => {
  const preview = await previewColumn('salePrice', ['1,234', '7']);
  expect(formatIssues(preview.errors)).toEqual(['2 salePrice numberAmbiguous']);
  await expect(store.runCommand(commitImport, preview)).rejects.toThrow('decimalSeparator');
  expect(hasOpenQuestion(await previewColumn('salePrice', ['1,234', '1,5', '1.5']))).toBe(true);
  expect(listValues(await previewColumn('salePrice', ['1,234'], { decimalSeparator: ',' }))).toMatchObject([
    { salePrice: '1.234' },
  ]);
  expect(listValues(await previewColumn('salePrice', ['1,234'], { decimalSeparator: '.' }))).toMatchObject([
    { salePrice: '1234' },
  ]);
});

test('tells a total from a product named Total', async () => {
  const preview = await previewFile(store, 'SKU;Name;Stock\nA;Mug;2\n;Subtotal;2\nB;Total;3\n;Total:;5\n');
  expect(listValues(preview).map(({ sku }) => sku)).toEqual(['A', 'B']);
  expect(formatIssues(preview.errors)).toEqual(['3 null rowIsSubtotal']);
  expect(preview.totalRowNumber).toBe(5);
});

test('warns of rows that can be a heading or a subtotal, and leaves out a closing row that adds up', async () => {
  const text = 'Name;Stock\nOILS;\nOil 1 l;2\nTotal Oil 5 l;3\nTotal of all shelves;';
  const preview = await previewFile(store, `${text}5`);
  expect(formatIssues(preview.warnings)).toEqual(['2 null rowIsHeading', '4 null rowIsSubtotal']);
  expect(listValues(preview).map(({ name }) => name)).toEqual(['OILS', 'Oil 1 l', 'Total Oil 5 l']);
  expect((await previewFile(store, `${text}6`)).totalRowNumber).toBeNull();
});

test('parseNumberText inverts the number formats of the supported languages', () => {
  const separatorsByLocale = {
    'en-US': '.',
    'en-IN': '.',
    'de-CH': '.',
    'ar-EG': '.',
    'de-DE': ',',
    'fr-FR': ',',
    'es-ES': ',',
  };
  const formats = Object.entries(separatorsByLocale).flatMap(([locale, separator]) =>
    ['decimal', 'currency'].map((style) => [
      new Intl.NumberFormat(locale, { style, currency: 'EUR', maximumFractionDigits: 3 }),
      separator,
    ]),
  );
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(...formats), (thousandths, [format, separator]) => {
      expect(Number(parseNumberText(format.format(thousandths / 1000)).readings[separator])).toBe(
        thousandths / 1000,
      );
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

test('parseNumberText keeps every digit of any text that it accepts', () => {
  let acceptedCount = 0;
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0011259.,' -+()eE%€k/") }), (text) => {
      for (const reading of Object.values(parseNumberText(text)?.readings ?? {})) {
        expect(() => new Big(reading)).not.toThrow();
        expect(reading.replace(/\D/g, '')).toBe(text.replace(/\D/g, ''));
        acceptedCount++;
      }
    }),
    { seed: 2, numRuns: 10_000 },
  );
  expect(acceptedCount).toBeGreaterThan(1_000);
});
