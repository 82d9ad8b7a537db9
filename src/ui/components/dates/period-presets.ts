import { type CalendarDate, type DateRange, addToDate, getPeriodRange } from '../../../core/lib';
import { getLastTwelveMonths } from '../../../core/statistics';
import type { en } from '../../i18n/en';

interface PeriodPreset {
  name: keyof typeof en.common.period;
  dateRange: DateRange;
}

const MONTHS_PER_QUARTER = 3;

export function listPeriodPresets(today: CalendarDate): PeriodPreset[] {
  return [
    { name: 'today', dateRange: getPeriodRange(today, 'day') },
    { name: 'yesterday', dateRange: getPeriodRange(addToDate(today, -1, 'day'), 'day') },
    { name: 'thisMonth', dateRange: getPeriodRange(today, 'month') },
    { name: 'lastMonth', dateRange: getPeriodRange(addToDate(today, -1, 'month'), 'month') },
    { name: 'thisQuarter', dateRange: getQuarterRange(today) },
    { name: 'lastQuarter', dateRange: getQuarterRange(addToDate(today, -MONTHS_PER_QUARTER, 'month')) },
    { name: 'thisYear', dateRange: getPeriodRange(today, 'year') },
    { name: 'lastYear', dateRange: getPeriodRange(addToDate(today, -1, 'year'), 'year') },
    { name: 'lastTwelveMonths', dateRange: getLastTwelveMonths(today) },
  ];
}

function getQuarterRange(date: CalendarDate): DateRange {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const { from } = getPeriodRange(addToDate(date, -(monthIndex % MONTHS_PER_QUARTER), 'month'), 'month');
  return { from, to: addToDate(addToDate(from, MONTHS_PER_QUARTER, 'month'), -1, 'day') };
}
