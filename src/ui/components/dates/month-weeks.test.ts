import { listMonthWeeks } from './month-weeks';

test.each([
  ['2026-11-26', true, '2026-10-26', '2026-12-06'],
  ['2026-11-26', false, '2026-11-01', '2026-12-12'],
  ['2026-03-31', true, '2026-02-23', '2026-04-05'],
  ['2027-02-01', true, '2027-02-01', '2027-03-14'],
  ['2028-02-29', false, '2028-01-30', '2028-03-11'],
])('the weeks of %s with isMondayFirst %s run from %s to %s', (date, isMondayFirst, firstDate, lastDate) => {
  const dates = listMonthWeeks(date, isMondayFirst).flat();
  expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual([firstDate, lastDate, 42]);
});
