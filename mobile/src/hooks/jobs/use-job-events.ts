import type { JobEvent } from '@lotmark/domain';
import { useCallback } from 'react';

import { useFirestore } from '../../context/services-context';
import { createEventListQuery } from '../../lib/queries/job-queries';
import { usePagedQuery, type PagedResult } from '../common/use-paged-query';

export function useJobEvents(jobId: string): PagedResult<JobEvent> {
  const firestore = useFirestore();
  return usePagedQuery(
    useCallback((limit: number) => createEventListQuery(firestore, jobId, limit), [firestore, jobId]),
  );
}
