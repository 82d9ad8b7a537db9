import { listPreviewItems } from './preview-items';

test('a collapsed section shows a warning of each kind', () => {
  const warnings = [...Array(8).fill('codeDamaged'), 'rowIsHeading'].map((code, index) => ({
    rowNumber: index + 2,
    field: null,
    reason: { code },
  }));
  const items = listPreviewItems({ errors: [], warnings, plan: { rows: [{}] } }, []);
  expect(items.flatMap(({ issue }) => issue?.rowNumber ?? [])).toEqual([2, 10, 3, 4, 5]);
});
