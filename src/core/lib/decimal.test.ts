import fc from 'fast-check';
import { MAX_STORED_INTEGER, parseDecimal, toDecimalText } from '.';

test.each([
  ['1,5', 1500],
  ['1.5', 1500],
  ['.5', 500],
  ['7.', 7000],
  ['-0', 0],
  ['-2.125', -2125],
  ['1.50000', 1500],
])('parses %s as %d thousandths', (text, expected) => {
  expect(parseDecimal(text, 3)).toBe(expected);
});

test.each([
  ['abc', 'numberInvalid'],
  ['1e3', 'numberInvalid'],
  ['.', 'numberInvalid'],
  ['1.2.3', 'numberInvalid'],
  ['0.0001', 'tooManyDecimals'],
  ['1000000000000', 'numberTooLarge'],
])('rejects %s with %s', (text, code) => {
  expect(() => parseDecimal(text, 3)).toThrow(code);
});

test('rejects a fraction at scale 0 with integerRequired', () => {
  expect(() => parseDecimal('1.5', 0)).toThrow('integerRequired');
});

test('parses the text of any stored integer back to that integer', () => {
  const storedInteger = fc.integer({ min: -MAX_STORED_INTEGER, max: MAX_STORED_INTEGER });
  fc.assert(
    fc.property(storedInteger, fc.nat(4), (value, scale) => {
      expect(parseDecimal(toDecimalText(value, scale), scale)).toBe(value);
    }),
    { seed: 1 },
  );
});
