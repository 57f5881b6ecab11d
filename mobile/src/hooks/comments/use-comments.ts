import type { Comment } from '@lotmark/domain';
import { useCallback } from 'react';

import { useFirestore } from '../../context/services-context';
import { createCommentListQuery } from '../../lib/queries/job-queries';
import { usePagedQuery, type PagedResult } from '../common/use-paged-query';

/** Newest first. */
export function useComments(jobId: string): PagedResult<Comment> {
  const firestore = useFirestore();
  return usePagedQuery(
    useCallback((limit: number) => createCommentListQuery(firestore, jobId, limit), [firestore, jobId]),
  );
}
