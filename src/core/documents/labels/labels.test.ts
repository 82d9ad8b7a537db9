import {
  LABEL_SHEETS,
  MAX_LABEL_COUNT,
  countLabelPages,
  getLabelBounds,
  getLabelSheet,
  renderLabelsHtml,
} from '.';
import { fitBarcode } from './symbols';

const MILLIMETRES_PER_POINT = 25.4 / 72;
const PRODUCT = { id: '1', name: 'Blue Mug', barcode: '4006381333931', salePrice: 100_000, unit: 'pcs' };

function renderLabels(changes) {
  const request = {
    title: 'Labels',
    products: [PRODUCT],
    formatProductPrice: () => '€10.00',
    sheetId: 'L7160',
    copyCount: '1',
    startPosition: '1',
    hasPrices: true,
  };
  return renderLabelsHtml({ ...request, ...changes }, { language: 'en' }).html;
}

test.each([
  ['L7160', 7.21, 15.15],
  ['L7163', 4.65, 15.15],
  ['L7651', 4.67, 10.7],
  ['5160', 4.76, 12.7],
  ['5163', 3.97, 12.7],
])(
  'the first label of sheet %s is %d mm from the side and %d mm from the top',
  (id, expectedX, expectedY) => {
    const { x, y } = getLabelBounds(getLabelSheet(id), 0);
    expect(x * MILLIMETRES_PER_POINT).toBeCloseTo(expectedX);
    expect(y * MILLIMETRES_PER_POINT).toBeCloseTo(expectedY);
  },
);

test('the default sheet follows the paper size', () => {
  expect([getLabelSheet(null, 'a4').id, getLabelSheet('unknown', 'letter').id]).toEqual(['L7160', '5160']);
});

test.each(LABEL_SHEETS)('an EAN-13 on sheet $id has at least the module width that GS1 requires', (sheet) => {
  expect(fitBarcode(PRODUCT.barcode, sheet).moduleWidth * MILLIMETRES_PER_POINT).toBeGreaterThanOrEqual(
    0.264,
  );
});

test.each([
  [null, 'missing'],
  ['CAFÉ-1', 'unsupportedCharacters'],
  ['ABCDEFGHIJ', 'needsWiderLabel'],
  ['https://example.com/products/blue-mug?ref=label', 'tooLong'],
])('the barcode %j is skipped on the smallest label as %s', (barcode, expected) => {
  expect(fitBarcode(barcode, getLabelSheet('L7651'))).toBe(expected);
});

test.each([
  [21, 1, 1],
  [21, 2, 2],
  [1, 21, 1],
  [23, 21, 3],
])('%d labels from position %d take %d sheets of 21', (copyCount, startPosition, expectedPageCount) => {
  const html = renderLabels({ copyCount: String(copyCount), startPosition: String(startPosition) });
  expect(html.match(/<svg/g)).toHaveLength(expectedPageCount);
  expect(html.match(/Blue Mug/g)).toHaveLength(copyCount);
  expect(countLabelPages(copyCount, { sheetId: 'L7160', startPosition })).toBe(expectedPageCount);
});

test('a name and a code stay text, and prices can be left out', () => {
  const html = renderLabels({
    products: [{ ...PRODUCT, name: '<b>Mug', barcode: '<i>1' }],
    hasPrices: false,
  });
  expect(html).toContain('&lt;b&gt;Mug');
  expect(html).not.toMatch(/<b>|<i>|€/);
});

test.each([
  [{ copyCount: '0' }, 'positiveIntegerRequired'],
  [{ copyCount: '1,000' }, 'positiveIntegerRequired'],
  [{ copyCount: String(MAX_LABEL_COUNT + 1) }, 'tooManyLabels'],
  [{ startPosition: '22' }, 'startPositionTooLarge'],
  [{ products: [{ ...PRODUCT, barcode: null }] }, 'noPrintableLabels'],
])('%j is refused with %s', (changes, expectedCode) => {
  expect(() => renderLabels(changes)).toThrow(expectedCode);
});
