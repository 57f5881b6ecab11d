import type { Inspection } from '@lotmark/domain';
import { useMemo } from 'react';

import { useFirestore } from '../../context/services-context';
import { createInspectionQuery } from '../../lib/queries/job-queries';
import { useLiveQuery, type QueryResult } from '../common/use-live-query';

export function useInspection(jobId: string, revision: number, isEnabled = true): QueryResult<Inspection> {
  const firestore = useFirestore();
  return useLiveQuery(
    useMemo(() => createInspectionQuery(firestore, jobId, revision), [firestore, jobId, revision]),
    isEnabled,
  );
}
