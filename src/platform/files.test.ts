import fc from 'fast-check';
import { sanitizeFileName } from './files';

test.each([
  ['Order SO-00001.pdf', 'Order SO-00001.pdf'],
  ['Order 2026/03#7.pdf', 'Order 2026-03-7.pdf'],
  ['Order 2026.00001.pdf', 'Order 2026.00001.pdf'],
  ['../../stock.db', 'stock.db'],
  ['Relevé "Café"\r\nمرحبا.xlsx', 'Relevé -Café- مرحبا.xlsx'],
  ['50% [net]?.csv', '50- -net.csv'],
  ['???.pdf', 'file.pdf'],
  ['..', 'file'],
])('sanitizeFileName turns %j into %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('any text becomes one visible path segment of at most 255 bytes that keeps its extension', () => {
  const unit = fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...'語𠮷./\\:%\n'));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 400, size: 'max' }), (stem) => {
      const name = sanitizeFileName(`${stem}.xlsx`);
      expect(name).toMatch(/^(?!\.)[^/\\:*?"<>|%#\p{Cc}\p{Cs}]+\.xlsx$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1, examples: [['語'.repeat(500)], [`a${'𠮷'.repeat(250)}`]] },
  );
});
