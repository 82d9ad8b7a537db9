import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useEffect, useId } from 'react';
import type { Navigation, RouteResults, Routes } from '../routes';
import { useFeedback } from './useFeedback';
import { useRequiredContext } from './useRequiredContext';

type ResultRouteName = keyof RouteResults;
type ResultListener<Name extends ResultRouteName> = (result: RouteResults[Name]) => unknown;
type OpenForResult = <Name extends ResultRouteName>(
  name: Name,
  params: Routes[Name],
  onResult: ResultListener<Name>,
) => void;

/** Route parameters must be serializable, so they carry only the key of a listener in this map. */
export const ResultListenersContext = createContext<Map<string, unknown> | null>(null);

export function useAppNavigation(): Navigation {
  return useNavigation<Navigation>();
}

/** Returns a function that opens a picker or form. `onResult` is not called if the trader goes back. */
export function useOpenForResult(): OpenForResult {
  const navigation = useAppNavigation();
  const listeners = useRequiredContext(ResultListenersContext, 'ResultListenersContext');
  const listenerKey = useId();
  useEffect(() => () => void listeners.delete(listenerKey), [listeners, listenerKey]);

  return (name, params, onResult) => {
    listeners.set(listenerKey, onResult);
    navigation.dispatch(CommonActions.navigate(name, { ...params, listenerKey }));
  };
}

/** Returns a function that closes this screen and gives `result` to the one that opened it, if it asked. */
export function useCloseWithResult<Name extends ResultRouteName>(): (result: RouteResults[Name]) => void {
  const navigation = useAppNavigation();
  const { showError } = useFeedback();
  const listeners = useRequiredContext(ResultListenersContext, 'ResultListenersContext');
  const { listenerKey = '' }: { listenerKey?: string } = useRoute().params ?? {};

  return (result) => {
    // A second tap during the closing animation must not close the screen below.
    if (!navigation.isFocused()) return;
    navigation.goBack();
    const listener = listeners.get(listenerKey) as ResultListener<Name> | undefined;
    new Promise((resolve) => resolve(listener?.(result))).catch(showError);
  };
}
