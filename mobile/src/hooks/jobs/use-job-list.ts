import type { Job } from '@lotmark/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useCurrentUser } from '../../context/auth-context';
import { useDraftManager } from '../../context/drafts-context';
import { useFirestore } from '../../context/services-context';
import { addDraftMatches } from '../../lib/inspection/draft-search';
import { getCachedJobs } from '../../lib/queries/job-cache';
import { getJobCriteria, selectJobs, type JobFilter } from '../../lib/queries/job-filter';
import { createJobListQuery } from '../../lib/queries/job-queries';
import { usePagedQuery, type PagedResult } from '../common/use-paged-query';

/** Shows the matching stored jobs until the server answers. `filter` must be memoized. */
export function useJobList(filter: JobFilter): PagedResult<Job> {
  const firestore = useFirestore();
  const { id, role, branchId } = useCurrentUser();
  // Another change to the user document must not restart the list from its first page.
  const actor = useMemo(() => ({ id, role, branchId }), [id, role, branchId]);
  const { store } = useDraftManager();
  const storedJobs = [...getCachedJobs(useQueryClient()).values()];
  const result = usePagedQuery(
    useCallback(
      (limit: number) => createJobListQuery(firestore, actor, filter, limit),
      [firestore, actor, filter],
    ),
  );

  const serverJobs = result.failure === null ? result.data : undefined;
  const jobs = serverJobs ?? selectJobs(storedJobs, getJobCriteria(actor, filter));
  const matches =
    filter.kind === 'search' ? addDraftMatches(jobs, filter.token, storedJobs, store.listDrafts()) : jobs;

  // An empty list is a result only if the server said so, or if there are stored jobs to filter offline.
  const isKnown =
    matches.length > 0 ||
    result.data !== undefined ||
    (result.failure === 'offline' && storedJobs.length > 0);
  return { ...result, data: isKnown ? matches : undefined };
}
