import type { Job } from '@lotmark/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useFirestore } from '../../context/services-context';
import { getCachedJobs, selectNewerJob } from '../../lib/queries/job-cache';
import { createJobQuery } from '../../lib/queries/job-queries';
import { useLiveQuery, type QueryResult } from '../common/use-live-query';

/** The data is null if the job is no longer available. A job from a list shows at once, offline too. */
export function useJob(jobId: string): QueryResult<Job | null> {
  const firestore = useFirestore();
  const result = useLiveQuery(useMemo(() => createJobQuery(firestore, jobId), [firestore, jobId]));
  const cachedJob = getCachedJobs(useQueryClient()).get(jobId);

  return {
    ...result,
    data: result.data ? selectNewerJob(result.data, cachedJob) : (cachedJob ?? result.data),
  };
}
