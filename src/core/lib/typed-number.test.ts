import { interpretTypedNumber, padDecimals } from '.';

test.each([
  ['1,5', '.', ['1.5']],
  ['1.5', ',', ['1.5']],
  ['1,500', '.', ['1500', '1.500']],
  ['1,500', ',', ['1.500']],
  ['1.500', ',', ['1500', '1.500']],
  ['1.500', '.', ['1.500']],
  ['0,655', '.', ['0.655']],
  ['1234,567', '.', ['1234.567']],
  ['1,234.50', ',', ['1234.50']],
  ['1.234,50', '.', ['1234.50']],
  ['1 234,5', ',', ['1234.5']],
  ['1,234,567', '.', ['1234567']],
  ['١٢٫٥', '.', ['12.5']],
  ['1,2,3', '.', ['1,2,3']],
])('reads %s under the decimal separator %s as %j', (text, separator, expected) => {
  expect(interpretTypedNumber(text, separator)).toEqual(expected);
});

test.each([
  ['5.2', 2, '5.20'],
  ['10', 3, '10.000'],
  ['0.0125', 2, '0.0125'],
  ['500', 0, '500'],
  ['', 2, ''],
  ['abc', 2, 'abc'],
])('pads %p to %d decimals as %p', (value, minDecimalCount, expectedText) => {
  expect(padDecimals(value, minDecimalCount)).toBe(expectedText);
});
