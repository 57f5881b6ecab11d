import { CHECKLIST_ITEM_KEYS } from './checklist-items';
import { suggestGrade } from './grade';
import { buildChecklist, buildDefect } from '../../../tests/support/factories/inspection';

function buildChecklistWithAttention(attentionCount) {
  const itemKeys = CHECKLIST_ITEM_KEYS.slice(0, attentionCount);
  return buildChecklist(Object.fromEntries(itemKeys.map((itemKey) => [itemKey, 'attention'])));
}

describe('suggestGrade', () => {
  it.each([
    ['A', 0],
    ['A', 2],
    ['B', 3],
    ['B', 7],
    ['C', 8],
    ['C', 15],
    ['D', 16],
    ['D', 29],
    ['E', 30],
  ])('suggests %s for %i Attention items at 1 point each', (expectedGrade, attentionCount) => {
    expect(suggestGrade(buildChecklistWithAttention(attentionCount), [])).toBe(expectedGrade);
  });

  it.each([
    ['minor', 1],
    ['moderate', 3],
    ['major', 10],
  ])('scores a %s defect as %i, on both sides of the boundary between C and D', (severity, points) => {
    const defects = [buildDefect({ severity })];

    expect(suggestGrade(buildChecklistWithAttention(15 - points), defects)).toBe('C');
    expect(suggestGrade(buildChecklistWithAttention(16 - points), defects)).toBe('D');
  });

  it('sums the points of several defects', () => {
    const defects = Array.from({ length: 3 }, () => buildDefect({ severity: 'major' }));

    expect(suggestGrade(buildChecklist(), defects)).toBe('E');
  });

  it('scores a failed item only through its defect', () => {
    const checklist = buildChecklist({ paint: 'fail', seats: 'attention' });

    expect(suggestGrade(checklist, [buildDefect({ severity: 'minor' })])).toBe('A');
  });
});
