import {
  CHECKLIST_GROUPS,
  formatCount,
  listItemsWithMark,
  type Checklist,
  type ChecklistGroup,
} from '@lotmark/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { ChecklistGroupCard } from './checklist-group-card';
import { ChecklistItemRow } from './checklist-item-row';
import { useDraft, useDraftEditor } from '../../../context/draft-scope';
import { useShowToast } from '../../../context/toast-context';
import type { DraftSubmission } from '../../../hooks/drafts/use-draft-submission';
import { playSelectionHaptic } from '../../../lib/device/haptics';
import type { DraftError } from '../../../lib/drafts/validate-draft';

export function ChecklistSection({ submission }: { submission: DraftSubmission }): ReactNode {
  const editor = useDraftEditor();
  const showToast = useShowToast();
  const checklist = useDraft((draft) => draft.inspection.checklist);
  const { focusedError } = submission;
  const [initialGroup] = useState(
    () => findErrorGroup(focusedError) ?? findIncompleteGroup(checklist, CHECKLIST_GROUPS),
  );
  const [openGroup, setOpenGroup] = useState(initialGroup);
  const focusedItemKey = focusedError && 'itemKey' in focusedError ? focusedError.itemKey : null;
  // The section opens at its top, so that the banners above the first group stay in view.
  const shouldScrollToOpenGroup = openGroup !== initialGroup || focusedError?.code === 'checklistIncomplete';
  const dismissUndoRef = useRef<(() => void) | null>(null);

  // Undo is offered only while its effect is in view.
  useFocusEffect(useCallback(() => () => dismissUndoRef.current?.(), []));

  function markRestOk(group: ChecklistGroup): void {
    const unsetKeys = listItemsWithMark(checklist, undefined, group.itemKeys);
    const groupIndex = CHECKLIST_GROUPS.indexOf(group);
    const otherGroups = [...CHECKLIST_GROUPS.slice(groupIndex + 1), ...CHECKLIST_GROUPS.slice(0, groupIndex)];

    function undoMarks(): void {
      editor.clearOkMarks(unsetKeys);
      setOpenGroup(group);
    }

    editor.markItems(unsetKeys, 'ok');
    playSelectionHaptic();
    setOpenGroup(findIncompleteGroup(checklist, otherGroups));
    dismissUndoRef.current = showToast({
      kind: 'success',
      message: `${group.label}: ${formatCount(unsetKeys.length, 'item')} marked OK`,
      action: { label: 'Undo', onPress: undoMarks },
    });
  }

  return CHECKLIST_GROUPS.map((group) => (
    <ChecklistGroupCard
      key={group.key}
      group={group}
      checklist={checklist}
      isOpen={group === openGroup}
      shouldScrollIntoView={shouldScrollToOpenGroup}
      onToggle={() => setOpenGroup(group === openGroup ? undefined : group)}
      onMarkRestOk={() => markRestOk(group)}
    >
      {group.itemKeys.map((itemKey) => (
        <ChecklistItemRow
          key={itemKey}
          itemKey={itemKey}
          isFocused={itemKey === focusedItemKey}
          wasSubmitRefused={submission.refusalCount > 0}
        />
      ))}
    </ChecklistGroupCard>
  ));
}

function findIncompleteGroup(checklist: Checklist, groups: ChecklistGroup[]): ChecklistGroup | undefined {
  return groups.find((group) => listItemsWithMark(checklist, undefined, group.itemKeys).length > 0);
}

function findErrorGroup(error: DraftError | null): ChecklistGroup | undefined {
  if (error && 'groupKey' in error) return CHECKLIST_GROUPS.find((group) => group.key === error.groupKey);
  if (error && 'itemKey' in error)
    return CHECKLIST_GROUPS.find((group) => group.itemKeys.includes(error.itemKey));
  return undefined;
}
