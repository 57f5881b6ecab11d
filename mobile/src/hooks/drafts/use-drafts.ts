import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDraftManager } from '../../context/drafts-context';
import type { DraftsById } from '../../lib/drafts/draft-store';

/** Selects from all of the user's drafts. Re-renders only when the value changes, compared shallowly. */
export function useDrafts<Value>(selectValue: (drafts: DraftsById) => Value): Value {
  return useStore(useDraftManager().store.state, useShallow(selectValue));
}
