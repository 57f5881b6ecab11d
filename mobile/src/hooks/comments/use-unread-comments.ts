import { getUnreadCount, type Job } from '@lotmark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useCurrentUser } from '../../context/auth-context';
import { useFirestore } from '../../context/services-context';
import { markCommentsRead } from '../../lib/api/owner-writes';
import { createReadMarkerQuery } from '../../lib/queries/user-queries';
import { useIsOnline } from '../common/use-is-online';
import { useLiveQuery } from '../common/use-live-query';

export function useUnreadCommentCount(job: Job): number {
  const firestore = useFirestore();
  const userId = useCurrentUser().id;
  const liveQuery = useMemo(
    () => createReadMarkerQuery(firestore, userId, job.id),
    [firestore, userId, job.id],
  );
  const readMarker = useLiveQuery(liveQuery, job.commentCount > 0).data;

  return readMarker === undefined ? 0 : getUnreadCount(job.commentCount, readMarker);
}

/** Keeps the job's comments read while the live thread is on screen. */
export function useMarkCommentsRead(job: Job): void {
  const firestore = useFirestore();
  const userId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const hasUnreadComments = useUnreadCommentCount(job) > 0;
  const { mutate } = useMutation({
    mutationFn: (readCount: number) => markCommentsRead(firestore, userId, job.id, readCount),
  });

  useEffect(() => {
    if (hasUnreadComments && isFocused && isOnline) mutate(job.commentCount);
  }, [hasUnreadComments, isFocused, isOnline, job.commentCount, mutate]);
}
