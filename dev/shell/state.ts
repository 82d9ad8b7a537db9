import { useSyncExternalStore } from 'react';

/** A value that a stand-in and the panel share. */
export interface SharedState<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createSharedState<Value>(initialValue: Value): SharedState<Value> {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** An on/off setting of the simulated phone, which is on at first and persists across reloads. */
export function createDeviceSetting(storageKey: string): SharedState<boolean> {
  const state = createSharedState(localStorage.getItem(storageKey) !== 'false');
  state.subscribe(() => localStorage.setItem(storageKey, String(state.getValue())));
  return state;
}

export function useSharedState<Value>({ subscribe, getValue }: SharedState<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
