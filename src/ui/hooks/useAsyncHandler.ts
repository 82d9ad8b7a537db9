import { useRef, useState } from 'react';
import { useFeedback } from './useFeedback';

interface AsyncHandler<Arguments extends unknown[]> {
  runHandler: (...args: Arguments) => void;
  isRunning: boolean;
}

/** Wraps an event handler: calls made while its promise is pending are ignored, and a rejection is shown. */
export function useAsyncHandler<Arguments extends unknown[]>(
  handler: (...args: Arguments) => unknown,
): AsyncHandler<Arguments> {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runHandler(...args: Arguments): void {
    if (isRunningRef.current) return;
    try {
      const result = handler(...args);
      if (!(result instanceof Promise)) return;
      updateIsRunning(true);
      void result.catch(showError).finally(() => updateIsRunning(false));
    } catch (error) {
      showError(error);
    }
  }

  return { runHandler, isRunning };
}
