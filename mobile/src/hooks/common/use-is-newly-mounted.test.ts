import { act, renderHook } from '@testing-library/react-native';

import { useIsNewlyMounted } from './use-is-newly-mounted';

jest.useFakeTimers();

it.each([
  [true, 250],
  [false, 400],
])('is %s %i ms after mounting', async (expected, elapsedMs) => {
  const { result } = await renderHook(useIsNewlyMounted);

  await act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
