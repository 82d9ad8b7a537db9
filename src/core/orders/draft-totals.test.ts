import { createDraftCalculator } from '.';

test('reads only the edited line again', () => {
  const line = { productId: '', qty: '1', unitPrice: '2', discountPct: '', taxPct: '10' };
  const readProperty = jest.fn(Reflect.get);
  const unchangedLine = new Proxy(line, { get: readProperty });
  const calculateTotals = createDraftCalculator({ currency: 'EUR', isTaxInclusive: false });
  expect(calculateTotals([unchangedLine, line]).totals.total).toBe(440);
  readProperty.mockClear();
  expect(calculateTotals([unchangedLine, { ...line, qty: '' }]).error.code).toBe('required');
  expect(calculateTotals([unchangedLine, { ...line, qty: '4' }]).totals.total).toBe(1100);
  expect(readProperty).not.toHaveBeenCalled();
});
