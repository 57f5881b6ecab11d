import { z } from 'zod';

import { CHECKLIST_ITEM_KEYS, checklistItemKeySchema, type ChecklistItemKey } from './checklist-items';

export const checklistMarkSchema = z.enum(['ok', 'attention', 'fail']);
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
  key: 'exterior' | 'interior' | 'engine' | 'tyres' | 'electrics';
  label: string;
  itemKeys: ChecklistItemKey[];
}

export const CHECKLIST_GROUPS: ChecklistGroup[] = [
  {
    key: 'exterior',
    label: 'Exterior',
    itemKeys: [
      'bodyPanels',
      'paint',
      'panelGaps',
      'frame',
      'bumpers',
      'windscreen',
      'sideAndRearGlass',
      'mirrors',
      'doors',
      'corrosion',
    ],
  },
  {
    key: 'interior',
    label: 'Interior',
    itemKeys: [
      'seatBelts',
      'seats',
      'dashboard',
      'carpets',
      'headlining',
      'odour',
      'steeringWheel',
      'keysAndDocuments',
    ],
  },
  {
    key: 'engine',
    label: 'Engine',
    itemKeys: [
      'starting',
      'runningNoise',
      'fluidLevels',
      'leaks',
      'coolingSystem',
      'beltsAndHoses',
      'exhaust',
      'transmission',
    ],
  },
  {
    key: 'tyres',
    label: 'Tyres',
    itemKeys: [
      'leftFrontTyre',
      'leftRearTyre',
      'rightRearTyre',
      'rightFrontTyre',
      'spareTyre',
      'wheelsAndBrakes',
    ],
  },
  {
    key: 'electrics',
    label: 'Electrics',
    itemKeys: [
      'warningLights',
      'battery',
      'headlights',
      'indicators',
      'wipersAndHorn',
      'windowsAndLocks',
      'climateControl',
      'infotainment',
    ],
  },
];

/** Lists the items that have `mark`, in checklist order. `undefined` selects the unset items. */
export function listItemsWithMark(
  checklist: Checklist,
  mark: ChecklistMark | undefined,
  itemKeys: readonly ChecklistItemKey[] = CHECKLIST_ITEM_KEYS,
): ChecklistItemKey[] {
  return itemKeys.filter((itemKey) => checklist[itemKey] === mark);
}
