import {
  CHECKLIST_GROUPS,
  CHECKLIST_ITEM_LABELS,
  listItemsWithMark,
  type Checklist,
  type ChecklistMark,
  type Inspection,
} from '@lotmark/domain';

const FINDING_MARKS: ChecklistMark[] = ['fail', 'attention'];

export interface ChecklistFinding {
  label: string;
  mark: ChecklistMark;
  note: string | undefined;
}

/** The failed items, then those that need attention. */
export function listFindings(checklist: Checklist, notes: Inspection['checklistNotes']): ChecklistFinding[] {
  return FINDING_MARKS.flatMap((mark) =>
    listItemsWithMark(checklist, mark).map((itemKey) => ({
      label: CHECKLIST_ITEM_LABELS[itemKey],
      mark,
      note: notes[itemKey],
    })),
  );
}

export function listOkItemsByGroup(checklist: Checklist): { label: string; itemLabels: string[] }[] {
  return CHECKLIST_GROUPS.map(({ label, itemKeys }) => ({
    label,
    itemLabels: listItemsWithMark(checklist, 'ok', itemKeys).map((itemKey) => CHECKLIST_ITEM_LABELS[itemKey]),
  })).filter(({ itemLabels }) => itemLabels.length > 0);
}
