import { CHECKLIST_GROUPS, listItemsWithMark } from './checklist';
import { CHECKLIST_ITEM_KEYS } from './checklist-items';

describe('CHECKLIST_GROUPS', () => {
  it('divides 40 items into five groups', () => {
    expect(CHECKLIST_GROUPS.map(({ label, itemKeys }) => [label, itemKeys.length])).toEqual([
      ['Exterior', 10],
      ['Interior', 8],
      ['Engine', 8],
      ['Tyres', 6],
      ['Electrics', 8],
    ]);
  });

  it('holds every item exactly once, in checklist order', () => {
    expect(CHECKLIST_GROUPS.flatMap((group) => group.itemKeys)).toEqual(CHECKLIST_ITEM_KEYS);
  });
});

describe('listItemsWithMark', () => {
  it('lists items in checklist order, not in the order of marking', () => {
    expect(listItemsWithMark({ leaks: 'fail', seats: 'ok', paint: 'fail' }, 'fail')).toEqual([
      'paint',
      'leaks',
    ]);
  });

  it('lists the unset items among the given keys for the mark undefined', () => {
    expect(listItemsWithMark({ paint: 'ok' }, undefined, ['paint', 'frame'])).toEqual(['frame']);
  });
});
