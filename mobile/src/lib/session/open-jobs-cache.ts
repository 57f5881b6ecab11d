import {
  getNextRole,
  inspectionSchema,
  isJobReturned,
  jobSchema,
  type Inspection,
  type Job,
  type User,
} from '@lotmark/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import pLimit from 'p-limit';
import { z } from 'zod';

import { prefetchThumbnails } from './prefetch-thumbnails';
import type { MediaStore } from '../../services/media-store/media-store';
import { subscribeToResume } from '../device/connectivity';
import { cacheJob, evictJob, getCachedJobs } from '../queries/job-cache';
import { createInspectionQuery, createJobListQuery } from '../queries/job-queries';
import { cacheData, readOnce, type LiveQuery, type Page } from '../queries/live-query';
import { readCachedValue, writeCachedValue } from '../storage/cache-storage';

const MAX_OPEN_JOB_COUNT = 500;

const storedOpenJobsSchema = z.object({
  jobs: z.array(jobSchema),
  returnedInspections: z.array(inspectionSchema),
});

interface OpenJobsCacheOptions {
  agent: User;
  firestore: Firestore;
  mediaStore: MediaStore;
  queryClient: QueryClient;
  /** Aborted at sign-out. */
  signal: AbortSignal;
  /** Receives each complete list from the server. */
  onOpenJobs: (jobs: Job[]) => void;
  onError: (error: unknown) => void;
}

/**
 * Keeps the agent's Assigned and Inspecting jobs and returned inspections on the device, outside the
 * size-bounded query cache, so that each can be inspected offline without having been opened.
 * Resolves with a stop function once the stored copy is in `queryClient`.
 */
export async function startOpenJobsCache({
  agent,
  firestore,
  mediaStore,
  queryClient,
  signal,
  onOpenJobs,
  onError,
}: OpenJobsCacheOptions): Promise<() => void> {
  const cacheName = `${agent.id}/openJobs`;
  const stored = await readCachedValue(cacheName, storedOpenJobsSchema);
  let openJobs = stored?.jobs ?? [];
  const prefetchLimit = pLimit(1);

  for (const job of openJobs) cacheJob(queryClient, job);
  for (const inspection of stored?.returnedInspections ?? []) {
    cacheData(
      queryClient,
      createInspectionQuery(firestore, inspection.jobId, inspection.revision),
      inspection,
    );
  }

  function listReturnedInspectionQueries(): LiveQuery<Inspection>[] {
    return openJobs
      .filter(isJobReturned)
      .map((job) => createInspectionQuery(firestore, job.id, job.revision - 1));
  }

  function storeOpenJobs(): void {
    if (signal.aborted) return;
    const returnedInspections = listReturnedInspectionQueries().flatMap(
      ({ queryKey }) => queryClient.getQueryData<Inspection>(queryKey) ?? [],
    );
    writeCachedValue(cacheName, { jobs: openJobs, returnedInspections }).catch(onError);
  }

  async function fetchReturnedInspection(liveQuery: LiveQuery<Inspection>): Promise<void> {
    const { photos } = await queryClient.fetchQuery({
      queryKey: liveQuery.queryKey,
      queryFn: () => readOnce(liveQuery),
    });
    storeOpenJobs();
    await prefetchLimit(prefetchThumbnails, photos, mediaStore, signal);
  }

  /** What fails is tried again at the next snapshot or resume. */
  function fetchReturnedInspections(): void {
    void Promise.allSettled(listReturnedInspectionQueries().map(fetchReturnedInspection));
  }

  function handlePage({ items, limit }: Page<Job>): void {
    openJobs = items;
    for (const job of openJobs) cacheJob(queryClient, job);
    storeOpenJobs();
    fetchReturnedInspections();

    if (items.length < limit) {
      evictJobsNoLongerOpen(queryClient, openJobs);
      onOpenJobs(openJobs);
    }
  }

  const openJobsQuery = createJobListQuery(firestore, agent, { kind: 'assignedToMe' }, MAX_OPEN_JOB_COUNT);
  const unsubscribeJobs = openJobsQuery.subscribe(handlePage, onError);
  const unsubscribeResume = subscribeToResume(fetchReturnedInspections);

  return () => {
    unsubscribeJobs();
    unsubscribeResume();
  };
}

/** An agent cannot read a reassigned job, so its absence from `openJobs` is the only sign of the change. */
function evictJobsNoLongerOpen(queryClient: QueryClient, openJobs: Job[]): void {
  const openJobIds = new Set(openJobs.map((job) => job.id));
  for (const job of getCachedJobs(queryClient).values()) {
    if (getNextRole(job.status) === 'saleAgent' && !openJobIds.has(job.id)) evictJob(queryClient, job.id);
  }
}
