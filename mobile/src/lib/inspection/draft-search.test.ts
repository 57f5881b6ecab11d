import { addDraftMatches } from './draft-search';
import { buildDraft } from '../../../../tests/support/factories/draft';
import { buildJob } from '../../../../tests/support/factories/job';

const job = buildJob();
const storedJobs = [job, buildJob({ id: 'job-2' })];
const drafts = [buildDraft()];

it.each([
  ['VIN', '503214'],
  ['plate', 'KX4'],
])("adds the job whose draft's %s matches", (_field, token) => {
  expect(addDraftMatches([], token, storedJobs, drafts)).toEqual([job]);
});

it('does not repeat a job that the server found too', () => {
  expect(addDraftMatches([job], '214', storedJobs, drafts)).toEqual([job]);
});
