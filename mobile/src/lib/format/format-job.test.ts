import { formatJobSubtitle, formatMissingEstimates, formatYearRange } from './format-job';
import { buildDefect } from '../../../../tests/support/factories/inspection';
import { buildJob } from '../../../../tests/support/factories/job';

it.each([
  ['Lot 214 · Northgate Auctions', {}],
  ['Stock 214 · Baker Cars', { sourceType: 'dealer', sourceName: 'Baker Cars' }],
  ['Auction · Northgate Auctions', { lotOrStock: null }],
  ['Not scheduled yet', { sourceType: null, sourceName: null, lotOrStock: null }],
])('gives a job the subtitle "%s"', (expected, overrides) => {
  expect(formatJobSubtitle(buildJob(overrides))).toBe(expected);
});

it('shows a range of one year as that year', () => {
  expect(formatYearRange(buildJob({ yearFrom: 2019, yearTo: 2019 }))).toBe('2019');
});

it('counts a defect without an estimate, but not one estimated at zero', () => {
  const defects = [buildDefect({ estimatedCostCents: null }), buildDefect({ estimatedCostCents: 0 })];

  expect(formatMissingEstimates(defects)).toBe('1 defect without an estimate');
});
