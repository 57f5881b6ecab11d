import { listFindings, listOkItemsByGroup } from './checklist-findings';
import { buildChecklist } from '../../../../tests/support/factories/inspection';

it('lists failed items before those that need attention', () => {
  const findings = listFindings(buildChecklist({ paint: 'attention', leaks: 'fail' }), { leaks: 'Oil' });

  expect(findings).toEqual([
    { label: 'Leaks', mark: 'fail', note: 'Oil' },
    { label: 'Paint', mark: 'attention', note: undefined },
  ]);
});

it('omits a group that has no OK item', () => {
  expect(listOkItemsByGroup({ paint: 'ok', leaks: 'fail' })).toEqual([
    { label: 'Exterior', itemLabels: ['Paint'] },
  ]);
});
