import { getOverrunCents, isJobOverdue, isJobReturned } from './job';
import { JOB_STATUSES } from './job-status';
import { buildJob } from '../../../tests/support/factories/job';

describe('isJobOverdue', () => {
  const now = new Date('2027-01-08T12:00:00.000Z');

  it('marks a past due date only while the inspection is outstanding', () => {
    const jobs = JOB_STATUSES.map((status) => buildJob({ status, scheduledAt: '2027-01-08T11:59:00.000Z' }));

    const overdueStatuses = jobs.filter((job) => isJobOverdue(job, now)).map((job) => job.status);

    expect(overdueStatuses).toEqual(['scheduled', 'assigned', 'inspecting']);
  });

  it.each(['2027-01-08T12:01:00.000Z', null])('does not mark a job with scheduledAt %p', (scheduledAt) => {
    expect(isJobOverdue(buildJob({ status: 'assigned', scheduledAt }), now)).toBe(false);
  });
});

describe('isJobReturned', () => {
  it.each([
    [false, 'inspecting', 1],
    [true, 'inspecting', 2],
    [false, 'submitted', 2],
  ])('is %p in status %s at revision %i', (expected, status, revision) => {
    expect(isJobReturned(buildJob({ status, revision }))).toBe(expected);
  });
});

describe('getOverrunCents with a maximum of 1,200,000 cents', () => {
  it.each([
    [0, 1_150_000],
    [0, 1_200_000],
    [1, 1_200_001],
    [50_000, 1_250_000],
  ])('is %i for a final price of %i', (expectedCents, finalPriceCents) => {
    expect(getOverrunCents(buildJob({ maxPriceCents: 1_200_000 }), finalPriceCents)).toBe(expectedCents);
  });
});
