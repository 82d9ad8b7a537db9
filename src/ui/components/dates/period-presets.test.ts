import { listPeriodPresets } from './period-presets';

test.each([
  ['2026-05-31', 'thisQuarter', '2026-04-01', '2026-06-30'],
  ['2026-05-31', 'lastQuarter', '2026-01-01', '2026-03-31'],
  ['2026-01-01', 'lastQuarter', '2025-10-01', '2025-12-31'],
  ['2024-02-29', 'lastTwelveMonths', '2023-03-01', '2024-02-29'],
])('on %s, %s runs from %s to %s', (today, name, from, to) => {
  expect(listPeriodPresets(today)).toContainEqual({ name, dateRange: { from, to } });
});
