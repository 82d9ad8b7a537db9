import { useEffect } from 'react';

const START_DELAY_MS = 1_000;
const INTERVAL_MS = 30;

/** Calls `moduleGetters` one at a time after launch, so that no later tap waits for a module to be evaluated. */
export function usePreloading(moduleGetters: Record<string, () => unknown>): void {
  useEffect(() => {
    const pendingGetters = Object.values(moduleGetters);
    let timer = setTimeout(function loadNextModule() {
      pendingGetters.shift()?.();
      if (pendingGetters.length > 0) timer = setTimeout(loadNextModule, INTERVAL_MS);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [moduleGetters]);
}
