import { useState } from 'react';
import { type CalendarDate, type DateRange, getPeriodRange } from '../../../core/lib';
import {
  type Grouping,
  INITIAL_ROW_LIMIT,
  type MarginRequest,
  type ReportRequest,
  getLastTwelveMonths,
} from '../../../core/statistics';
import { useSettings, useToday } from '../../hooks';

export type RequestUpdater<Request> = (changes: Partial<Request>) => void;

interface DefaultRequest<Request extends { grouping: Grouping }> extends Pick<
  ReportRequest,
  'currency' | 'today' | 'dateRange'
> {
  grouping: Request['grouping'] | 'month';
}

/** Holds the trader's choices. The period follows the grouping until the trader chooses one. */
export function useReportRequest<Request extends ReportRequest | MarginRequest>(): [
  DefaultRequest<Request> & Partial<Request>,
  RequestUpdater<Request>,
] {
  const today = useToday();
  const { currency } = useSettings();
  const [choices, setChoices] = useState<Partial<Request>>({});
  const { grouping = 'month' } = choices;
  return [
    { grouping, currency, today, dateRange: getDefaultRange(grouping, today), ...choices },
    (changes) => setChoices((current) => ({ ...current, rowLimit: INITIAL_ROW_LIMIT, ...changes })),
  ];
}

function getDefaultRange(grouping: Grouping, today: CalendarDate): DateRange | undefined {
  if (grouping === 'year') return undefined;
  return grouping === 'day' ? getPeriodRange(today, 'month') : getLastTwelveMonths(today);
}
