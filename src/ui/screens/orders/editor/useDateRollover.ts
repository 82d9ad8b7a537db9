import { useEffect, useRef } from 'react';
import type { Draft } from '../../../../core/orders';
import { useToday } from '../../../hooks';
import type { DraftUpdater } from './useDraftForm';

/** Keeps a `draft` of today without lines on the current day, for an editor left open for the next customer. */
export function useDateRollover({ date, lines }: Draft, updateDraft: DraftUpdater): void {
  const today = useToday();
  const previousTodayRef = useRef(today);
  const hasLines = lines.length > 0;

  useEffect(() => {
    if (!hasLines && date !== today && date === previousTodayRef.current)
      updateDraft((current) => ({ ...current, date: today }));
    previousTodayRef.current = today;
  }, [today, date, hasLines, updateDraft]);
}
