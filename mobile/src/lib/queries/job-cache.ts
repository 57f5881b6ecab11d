import type { Job } from '@lotmark/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from './live-query';

export const JOB_LIST_KEY = ['jobList'];
const JOB_KEY = ['job'];

export function getJobKey(jobId: string): QueryKey {
  return [...JOB_KEY, jobId];
}

/** The prefix of the keys of a job's events, comments, inspections and photo URLs. */
export function getJobContentKey(jobId: string): QueryKey {
  return ['jobContent', jobId];
}

/** The newest cached version of every job that is in a list or was opened, by id. */
export function getCachedJobs(queryClient: QueryClient): Map<string, Job> {
  const listedJobs = queryClient
    .getQueriesData<Page<Job>>({ queryKey: JOB_LIST_KEY })
    .flatMap(([, page]) => page?.items ?? []);
  const openedJobs = queryClient
    .getQueriesData<Job | null>({ queryKey: JOB_KEY })
    .flatMap(([, job]) => job ?? []);

  const jobsById = new Map<string, Job>();
  for (const job of [...listedJobs, ...openedJobs])
    jobsById.set(job.id, selectNewerJob(job, jobsById.get(job.id)));
  return jobsById;
}

/** A listener can lag behind a callable's response, so the cache never accepts a lower version. */
export function selectNewerJob(received: Job, cached: Job | null | undefined): Job {
  return cached && cached.version > received.version ? cached : received;
}

/** Stores a job from a callable, without waiting for the listeners to reconnect. */
export function cacheJob(queryClient: QueryClient, job: Job): void {
  queryClient.setQueryData<Job | null>(getJobKey(job.id), (cached) => selectNewerJob(job, cached));
  updateListsWithJob(queryClient, job.id, (jobs) =>
    jobs.map((cached) => (cached.id === job.id ? selectNewerJob(job, cached) : cached)),
  );
}

/** A query that is on screen keeps its entry: its own listener reports the change. */
export function evictJob(queryClient: QueryClient, jobId: string): void {
  queryClient.removeQueries({ queryKey: getJobKey(jobId), type: 'inactive' });
  queryClient.removeQueries({ queryKey: getJobContentKey(jobId), type: 'inactive' });
  updateListsWithJob(queryClient, jobId, (jobs) => jobs.filter((job) => job.id !== jobId));
}

/** Leaves the other lists untouched, because an update would renew their rank in the stored cache. */
function updateListsWithJob(queryClient: QueryClient, jobId: string, update: (jobs: Job[]) => Job[]): void {
  queryClient.setQueriesData<Page<Job>>({ queryKey: JOB_LIST_KEY }, (page) =>
    page?.items.some((job) => job.id === jobId) ? { ...page, items: update(page.items) } : undefined,
  );
}
