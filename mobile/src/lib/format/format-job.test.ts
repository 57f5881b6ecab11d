import { formatJobSubtitle, formatYearRange } from './format-job';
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
