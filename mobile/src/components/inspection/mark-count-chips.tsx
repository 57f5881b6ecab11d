import {
  listItemsWithMark,
  type Checklist,
  type ChecklistItemKey,
  type ChecklistMark,
} from '@lotmark/domain';
import type { ReactNode } from 'react';

import { MARK_TONES } from '../../theme';
import { Chip } from '../common/ui/chip';

interface MarkCountChipsProps {
  checklist: Checklist;
  marks: readonly ChecklistMark[];
  /** Defaults to every item. */
  itemKeys?: readonly ChecklistItemKey[];
}

const COUNT_SUFFIXES: Record<ChecklistMark, string> = { ok: 'OK', attention: 'attention', fail: 'failed' };

/** One chip for each of `marks` that an item has. */
export function MarkCountChips({ checklist, marks, itemKeys }: MarkCountChipsProps): ReactNode {
  return marks.map((mark) => {
    const count = listItemsWithMark(checklist, mark, itemKeys).length;
    return (
      count > 0 && <Chip key={mark} label={`${count} ${COUNT_SUFFIXES[mark]}`} tone={MARK_TONES[mark]} />
    );
  });
}
