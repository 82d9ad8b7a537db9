import { createFormatters } from '../../../core/lib';
import { formatCells } from './table-cells';

const TABLE = {
  currency: 'EUR',
  columns: [
    { title: '2026', type: 'amount' },
    { title: 'Credited', type: 'amount', placement: 'adjustment' },
    { title: 'After credits', type: 'amount', placement: 'adjustment' },
    { title: 'Change', type: 'variation', placement: 'subline' },
  ],
};

test.each([
  [
    [5_00, -5_00, 0, null],
    ['5.00', '−5.00', '0.00', '—'],
  ],
  [
    [5_00, 0, 5_00, null],
    ['5.00', '—'],
  ],
])('shows adjustments only where they change the amount: %j', (values, expectedTexts) => {
  const cells = formatCells(TABLE, values, createFormatters('en-IE'));
  expect(cells.map((cell) => cell.map((line) => line.text))).toEqual([expectedTexts]);
});
