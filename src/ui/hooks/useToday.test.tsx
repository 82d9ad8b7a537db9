import { act, renderHook } from '@testing-library/react-native';
import { PlatformContext } from './contexts';
import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

test('changes after midnight while the app stays in the foreground', async () => {
  jest.useFakeTimers({ now: new Date(2026, 11, 31, 23, 58) });
  const { result } = await renderHook(useToday, {
    wrapper: ({ children }) => (
      <PlatformContext value={{ clock: { getTime: Date.now } }}>{children}</PlatformContext>
    ),
  });
  expect(result.current).toBe('2026-12-31');
  await act(() => jest.advanceTimersByTime(3 * 60_000));
  expect(result.current).toBe('2027-01-01');
});
