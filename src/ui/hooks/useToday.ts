import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type CalendarDate, toCalendarDate } from '../../core/lib';
import { usePlatform } from './contexts';

/** Returns the local day, read again on each render and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = usePlatform();
  return useSyncExternalStore(subscribeToAppState, () => toCalendarDate(clock.getTime()));
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
