import { listStatusesAwaitingRole, type Actor, type Job } from '@lotmark/domain';
import { useMemo } from 'react';

import { useFirestore } from '../../context/services-context';
import { createJobListQuery } from '../../lib/queries/job-queries';
import { PAGE_SIZE, type Page } from '../../lib/queries/live-query';
import { useLiveQuery } from '../common/use-live-query';

/** The first page of the jobs whose next action is `actor`'s. Undefined while loading, and for customers. */
export function useJobsAwaiting({ id, role, branchId }: Actor): Page<Job> | undefined {
  const firestore = useFirestore();
  const liveQuery = useMemo(() => {
    const listQuery = createJobListQuery(
      firestore,
      { id, role, branchId },
      { kind: 'assignedToMe' },
      PAGE_SIZE,
    );
    // Its own entry, because the "Assigned to me" list grows past the first page.
    return { ...listQuery, queryKey: [...listQuery.queryKey, id] };
  }, [firestore, id, role, branchId]);

  return useLiveQuery(liveQuery, listStatusesAwaitingRole(role).length > 0).data;
}
