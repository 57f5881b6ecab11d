import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';

import { cacheJob, getCachedJobs } from './job-cache';
import { createCommentListQuery, createJobListQuery, createJobQuery } from './job-queries';
import { cacheData } from './live-query';
import { buildJob } from '../../../../tests/support/factories/job';
import { buildUser } from '../../../../tests/support/factories/user';
import { createQueryClient } from '../session/query-cache';

// No test subscribes, so this client never connects.
const firestore = getFirestore(initializeApp({ projectId: 'demo-lotmark' }));
const olderJob = buildJob({ version: 2, status: 'assigned' });
const newerJob = buildJob({ version: 3, status: 'inspecting' });
const jobQuery = createJobQuery(firestore, newerJob.id);
const listQuery = createJobListQuery(firestore, buildUser(), { kind: 'all' }, 20);

const SOURCES = [
  ['a callable', cacheJob],
  ['the job listener', (queryClient, job) => cacheData(queryClient, jobQuery, job)],
  ['a list listener', (queryClient, job) => cacheData(queryClient, listQuery, { items: [job], limit: 20 })],
];

function createCacheWith(job) {
  const queryClient = createQueryClient(jest.fn());
  queryClient.setQueryData(jobQuery.queryKey, job);
  queryClient.setQueryData(listQuery.queryKey, { items: [job], limit: 20 });
  return queryClient;
}

describe.each(SOURCES)('a job from %s', (_source, receiveJob) => {
  it('is ignored if its version is lower', () => {
    const queryClient = createCacheWith(newerJob);

    receiveJob(queryClient, olderJob);

    expect(queryClient.getQueryData(jobQuery.queryKey)).toEqual(newerJob);
    expect(queryClient.getQueryData(listQuery.queryKey).items).toEqual([newerJob]);
  });

  it('is accepted if its version is higher', () => {
    const queryClient = createCacheWith(olderJob);

    receiveJob(queryClient, newerJob);

    expect(getCachedJobs(queryClient).get(newerJob.id)).toEqual(newerJob);
  });
});

it('accepts a new comment count, which does not change the version', () => {
  const queryClient = createCacheWith(newerJob);

  cacheData(queryClient, jobQuery, { ...newerJob, commentCount: 1 });

  expect(queryClient.getQueryData(jobQuery.queryKey).commentCount).toBe(1);
});

it('evicts a job that the user can no longer see, with its content', () => {
  const queryClient = createCacheWith(newerJob);
  const commentQuery = createCommentListQuery(firestore, newerJob.id, 20);
  cacheData(queryClient, commentQuery, { items: [], limit: 20 });

  cacheData(queryClient, jobQuery, null);

  expect(getCachedJobs(queryClient).size).toBe(0);
  expect(queryClient.getQueryData(commentQuery.queryKey)).toBeUndefined();
});
