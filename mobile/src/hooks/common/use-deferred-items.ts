import { useDeferredValue } from 'react';

/** More rows or tiles than fit on a phone's screen. */
const INITIAL_ITEM_COUNT = 12;

/** Returns the first items on mount and all of them in a background render, so a long list opens at once. */
export function useDeferredItems<Item>(items: Item[]): Item[] {
  const isComplete = useDeferredValue(true, items.length <= INITIAL_ITEM_COUNT);
  return isComplete ? items : items.slice(0, INITIAL_ITEM_COUNT);
}
