import {
  createFormatters,
  createRequiredField,
  detectDirection,
  interpretTypedNumber,
  isolateText,
  markParagraph,
  parsePhone,
  parseText,
  removeBidiControls,
} from '.';

test('left-to-right text in a left-to-right layout gets no marks', () => {
  expect(markParagraph('SO-00001 · 7 Jan', 'ltr')).toBe('SO-00001 · 7 Jan');
  expect(isolateText('Blue Mug', 'ltr')).toBe('Blue Mug');
});

test('details follow the layout, and a name or phone number keeps its own direction', () => {
  expect(markParagraph('SO-00001 · 7 يناير', 'rtl')).toBe(
    '\u200F\u2068SO-00001\u2069\u060C \u200F\u20687 يناير\u2069',
  );
  expect(detectDirection(markParagraph('محمد · 7 Jan', 'ltr'))).toBe('ltr');
  expect(markParagraph('Blue Mug (large)', 'rtl')).toBe('Blue Mug (large)');
  expect(markParagraph('+20 100 123', 'rtl')).toBe('\u200E+20 100 123');
});

test('stored text has no direction marks, and a stored phone number has ASCII digits', () => {
  expect(createRequiredField(parseText).parse(isolateText('كوب', 'rtl'))).toBe('كوب');
  expect(createRequiredField(parsePhone).parse('\u202A+٢٠ ١٠٠ ١٢٣\u202C')).toBe('+20 100 123');
});

test.each(['٢٫٥', '٢،٥', '۲.۵', '\u200F٢٫٥'])('reads the typed number %s', (text) => {
  expect(interpretTypedNumber(text, '.')).toEqual(['2.5']);
});

test.each(['ar-EG', 'ar-MA'])(
  'in %s a plus sign is placed like a minus sign, and quantities run right to left',
  (locale) => {
    const { formatSignedQuantity, formatVariation } = createFormatters(locale);
    expect(formatVariation(4800)).toBe(formatVariation(-4800).replace('−', '+'));
    expect([-3000, 3000].map((quantity) => detectDirection(formatSignedQuantity(quantity, 'kg')))).toEqual([
      'rtl',
      'rtl',
    ]);
  },
);

test('dates are Gregorian whatever the locale prefers', () => {
  const { formatDate } = createFormatters('ar-SA-u-ca-islamic-nu-latn');
  expect(removeBidiControls(formatDate('2026-03-05'))).toBe('5 مارس 2026');
});
