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

test.each(['en-DE', 'en-NL', 'en-SE', 'fr-CH'])(
  'gives money the separators of other numbers in %s',
  (locale) => {
    const { formatAmount, formatPlainAmount, formatPrice } = createFormatters(locale);
    const amountText = formatAmount(-123_450, 'EUR');
    for (const part of ['−', '€', formatPlainAmount(123_450, 'EUR')]) expect(amountText).toContain(part);
    expect(formatPrice(3492, 'EUR')).toContain('0,3492');
  },
);

test('signs a variation, and shows a dash for none', () => {
  expect([10_000, -4800, 0, -0, null].map(english.formatVariation)).toEqual([
    '+10.0%',
    '−4.8%',
    '0.0%',
    '0.0%',
    '—',
  ]);
});

test.each([
  ['2026-03-05', '2026-03-05', '5 Mar 2026'],
  ['2024-02-01', '2024-02-29', 'Feb 2024'],
  ['2024-02-01', '2024-02-28', '1 Feb 2024 – 28 Feb 2024'],
  ['2025-04-01', '2026-03-31', 'Apr 2025 – Mar 2026'],
  ['2026-01-01', '2026-12-31', '2026'],
])('names the range from %s to %s as %s', (from, to, expected) => {
  expect(english.formatDateRange({ from, to })).toBe(expected);
});
