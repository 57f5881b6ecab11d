import { listPrices } from './job-details';
import { buildJob } from '../../../../tests/support/factories/job';

it('shows a repair total of zero as an amount', () => {
  const job = buildJob({ inspectionSummary: { repairTotalCents: 0, unestimatedDefectCount: 0 } });

  expect(listPrices(job)).toContainEqual({ label: 'Repairs', value: '€0' });
});
