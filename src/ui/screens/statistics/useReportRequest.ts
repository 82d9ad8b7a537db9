import { useState } from 'react';
import { type CalendarDate, type DateRange, getPeriodRange } from '../../../core/lib';
import {
  type Grouping,
  INITIAL_ROW_LIMIT,
  type ReportRequest,
  getLastTwelveMonths,
} from '../../../core/statistics';
import { useSettings, useToday } from '../../hooks';

export type RequestUpdater = (changes: Partial<ReportRequest>) => void;

/** Holds the trader's choices. The period follows the grouping until the trader chooses one. */
export function useReportRequest(): [ReportRequest, RequestUpdater] {
  const today = useToday();
  const { currency } = useSettings();
  const [choices, setChoices] = useState<Partial<ReportRequest>>({});
  const { grouping = 'month' } = choices;
  return [
    { kind: 'sale', grouping, currency, today, dateRange: getDefaultRange(grouping, today), ...choices },
    (changes) => setChoices((current) => ({ ...current, rowLimit: INITIAL_ROW_LIMIT, ...changes })),
  ];
}

export function getDefaultRange(grouping: Grouping, today: CalendarDate): DateRange | undefined {
  if (grouping === 'year') return undefined;
  return grouping === 'day' ? getPeriodRange(today, 'month') : getLastTwelveMonths(today);
}
