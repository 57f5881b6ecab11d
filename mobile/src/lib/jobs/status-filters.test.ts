import { JOB_STATUSES } from '@lotmark/domain';

import { listStatusFilters } from './status-filters';

it('starts at the status in which the role acts', () => {
  expect(listStatusFilters('buyingManager')[0]).toBe('approved');
});

it("omits only the statuses that an agent's job cannot have", () => {
  const agentStatuses = listStatusFilters('saleAgent');

  expect(JOB_STATUSES.filter((status) => !agentStatuses.includes(status))).toEqual([
    'requested',
    'scheduled',
  ]);
});

it('offers a customer every status in workflow order', () => {
  expect(listStatusFilters('customer')).toEqual(JOB_STATUSES);
});
