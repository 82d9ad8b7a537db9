import { MAX_STORED_INTEGER, createFormatters } from '.';

const english = createFormatters('en-IE');

test('shows every decimal of the minor unit, and no other', () => {
  expect(english.formatAmount(2160, 'EUR')).toBe('€21.60');
  expect(english.formatAmount(4585, 'TND')).toBe('TND\u00A04.585');
  expect(english.formatAmount(120, 'JPY')).toBe('JP¥120');
  expect(english.formatAmount(MAX_STORED_INTEGER, 'EUR')).toBe('€9,999,999,999,999.99');
});

test('shows the stored precision of prices, quantities and percentages', () => {
  expect(english.formatPrice(3492, 'EUR')).toBe('€0.3492');
  expect(english.formatQuantity(-2500, 'm')).toBe('−2.5\u00A0m');
  expect(english.formatPercent(8875)).toBe('8.875%');
});

test('takes the decimal separator from the locale', () => {
  expect(english.decimalSeparator).toBe('.');
  expect(createFormatters('de-DE').decimalSeparator).toBe(',');
});
