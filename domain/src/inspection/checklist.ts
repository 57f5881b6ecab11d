import { z } from 'zod';

import {
  CHECKLIST_ITEM_KEYS,
  CHECKLIST_ITEM_KEYS_BY_GROUP,
  checklistItemKeySchema,
  type ChecklistItemKey,
} from './checklist-items';

const checklistMarkSchema = z.enum(['ok', 'attention', 'fail']);
export type ChecklistMark = z.infer<typeof checklistMarkSchema>;
export const CHECKLIST_MARKS = checklistMarkSchema.options;
export const CHECKLIST_MARK_LABELS: Record<ChecklistMark, string> = {
  ok: 'OK',
  attention: 'Attention',
  fail: 'Fail',
};

export const checklistSchema = z.partialRecord(checklistItemKeySchema, checklistMarkSchema);
export type Checklist = z.infer<typeof checklistSchema>;

export const checklistNotesSchema = z.partialRecord(checklistItemKeySchema, z.string());

export interface ChecklistGroup {
  key: keyof typeof CHECKLIST_ITEM_KEYS_BY_GROUP;
  label: string;
  itemKeys: readonly ChecklistItemKey[];
}

export const CHECKLIST_GROUPS: ChecklistGroup[] = [
  { key: 'exterior', label: 'Exterior', itemKeys: CHECKLIST_ITEM_KEYS_BY_GROUP.exterior },
  { key: 'interior', label: 'Interior', itemKeys: CHECKLIST_ITEM_KEYS_BY_GROUP.interior },
  { key: 'engine', label: 'Engine', itemKeys: CHECKLIST_ITEM_KEYS_BY_GROUP.engine },
  { key: 'tyres', label: 'Tyres', itemKeys: CHECKLIST_ITEM_KEYS_BY_GROUP.tyres },
  { key: 'electrics', label: 'Electrics', itemKeys: CHECKLIST_ITEM_KEYS_BY_GROUP.electrics },
];

/** Lists the items that have `mark`, in checklist order. `undefined` selects the unset items. */
export function listItemsWithMark(
  checklist: Checklist,
  mark: ChecklistMark | undefined,
  itemKeys: readonly ChecklistItemKey[] = CHECKLIST_ITEM_KEYS,
): ChecklistItemKey[] {
  return itemKeys.filter((itemKey) => checklist[itemKey] === mark);
}
