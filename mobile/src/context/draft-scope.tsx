import { createContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDraftManager } from './drafts-context';
import { useRequiredContext } from './use-required-context';
import type { Draft } from '../lib/drafts/draft';
import type { DraftEditor } from '../lib/drafts/draft-editor';

interface DraftScopeValue {
  /** Keeps the last value of a deleted draft, because its screens stay mounted while they close. */
  lastDraft: StoreApi<Draft>;
  editor: DraftEditor;
}

const DraftScopeContext = createContext<DraftScopeValue | null>(null);

/** Gives its children one draft. Renders nothing if the draft does not exist. */
export function DraftScope({
  draftId,
  children,
}: {
  draftId: string;
  children: ReactNode;
}): ReactElement | null {
  const { store, createEditor } = useDraftManager();
  const [scope] = useState(() => {
    const draft = store.getDraft(draftId);
    return draft ? { lastDraft: createStore(() => draft), editor: createEditor(draftId) } : null;
  });

  useLayoutEffect(() => {
    function copyDraft(): void {
      const draft = store.getDraft(draftId);
      if (draft) scope?.lastDraft.setState(draft, true);
    }
    copyDraft();
    return store.state.subscribe(copyDraft);
  }, [draftId, scope, store]);

  return scope && <DraftScopeContext value={scope}>{children}</DraftScopeContext>;
}

/** Re-renders only when the selected value changes, compared shallowly. */
export function useDraft<Value>(selectValue: (draft: Draft) => Value): Value {
  return useStore(
    useRequiredContext(DraftScopeContext, 'DraftScopeContext').lastDraft,
    useShallow(selectValue),
  );
}

export function useDraftEditor(): DraftEditor {
  return useRequiredContext(DraftScopeContext, 'DraftScopeContext').editor;
}
