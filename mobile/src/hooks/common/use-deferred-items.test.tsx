import { renderHook } from '@testing-library/react-native';

import { useDeferredItems } from './use-deferred-items';

it('returns 12 of 100 items on mount, and then all of them', async () => {
  const items = Array.from({ length: 100 }, (_, index) => index);
  const renderedCounts = [];

  await renderHook(() => renderedCounts.push(useDeferredItems(items).length));

  expect(renderedCounts).toEqual([12, 100]);
});
