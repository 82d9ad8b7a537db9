import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type CalendarDate, toCalendarDate } from '../../core/lib';
import { usePlatform } from './contexts';

const POLL_INTERVAL_MS = 60_000;

/** Returns the local day, read again on each render, every minute and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = usePlatform();
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(clock.getTime()));
}

function subscribeToClock(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(timer);
  };
}
