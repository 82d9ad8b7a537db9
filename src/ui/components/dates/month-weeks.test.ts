import { listMonthWeeks } from './month-weeks';

test.each([
  ['2026-11-26', 1, '2026-10-26', '2026-12-06'],
  ['2026-11-26', 0, '2026-11-01', '2026-12-12'],
  ['2026-11-26', 6, '2026-10-31', '2026-12-11'],
  ['2026-03-31', 1, '2026-02-23', '2026-04-05'],
  ['2027-02-01', 1, '2027-02-01', '2027-03-14'],
  ['2028-02-29', 0, '2028-01-30', '2028-03-11'],
])(
  'the weeks of %s with firstWeekdayIndex %s run from %s to %s',
  (date, firstWeekdayIndex, firstDate, lastDate) => {
    const dates = listMonthWeeks(date, firstWeekdayIndex).flat();
    expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual([firstDate, lastDate, 42]);
  },
);
