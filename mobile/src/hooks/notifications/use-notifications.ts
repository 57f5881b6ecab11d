import type { Notification } from '@lotmark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { useCurrentUser } from '../../context/auth-context';
import { useFirestore } from '../../context/services-context';
import { markAllNotificationsRead, markNotificationsRead } from '../../lib/api/owner-writes';
import {
  createNotificationListQuery,
  createUnreadNotificationListQuery,
} from '../../lib/queries/user-queries';
import { useLiveQuery } from '../common/use-live-query';
import { usePagedQuery, type PagedResult } from '../common/use-paged-query';
import { useRequest } from '../common/use-request';
import { useShowApiError } from '../common/use-show-api-error';

const NO_NOTIFICATIONS: Notification[] = [];

export function useNotifications(): PagedResult<Notification> {
  const firestore = useFirestore();
  const userId = useCurrentUser().id;
  return usePagedQuery(
    useCallback(
      (limit: number) => createNotificationListQuery(firestore, userId, limit),
      [firestore, userId],
    ),
  );
}

export function useUnreadNotifications(): Notification[] {
  const firestore = useFirestore();
  const userId = useCurrentUser().id;
  const liveQuery = useMemo(() => createUnreadNotificationListQuery(firestore, userId), [firestore, userId]);

  return useLiveQuery(liveQuery).data?.items ?? NO_NOTIFICATIONS;
}

/** Keeps the job's notifications read while the job is on screen. */
export function useMarkJobNotificationsRead(jobId: string): void {
  const firestore = useFirestore();
  const userId = useCurrentUser().id;
  const isFocused = useIsFocused();
  const unreadNotifications = useUnreadNotifications();
  const { mutate, isError } = useMutation({
    mutationFn: (notifications: Notification[]) => markNotificationsRead(firestore, userId, notifications),
  });

  useEffect(() => {
    const jobNotifications = unreadNotifications.filter((notification) => notification.jobId === jobId);
    // A refused write rolls the list back, which would otherwise repeat the write in a loop.
    if (isFocused && !isError && jobNotifications.length > 0) mutate(jobNotifications);
  }, [isError, isFocused, jobId, mutate, unreadNotifications]);
}

export function useMarkAllNotificationsRead(): () => void {
  const firestore = useFirestore();
  const userId = useCurrentUser().id;
  return useRequest<void, void>({
    send: () => markAllNotificationsRead(firestore, userId),
    onError: useShowApiError(),
  }).send;
}
