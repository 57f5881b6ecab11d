import {
  branchSchema,
  notificationSchema,
  readMarkerSchema,
  userSchema,
  type Branch,
  type Notification,
  type ReadMarker,
  type User,
} from '@lotmark/domain';
import { collection, doc, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { createDocumentListener, createPageListener } from './firestore-listeners';
import type { LiveQuery, Page } from './live-query';

/** Users and branches are searched on the device, so they load whole, up to Firestore's largest limit. */
const DIRECTORY_LIMIT = 10_000;
const UNREAD_NOTIFICATION_LIMIT = 100;

export function createUserQuery(firestore: Firestore, userId: string): LiveQuery<User> {
  return {
    queryKey: ['user', userId],
    subscribe: createDocumentListener(doc(firestore, 'users', userId), userSchema),
  };
}

export function createUserListQuery(firestore: Firestore): LiveQuery<Page<User>> {
  return {
    queryKey: ['userList'],
    subscribe: createPageListener(collection(firestore, 'users'), DIRECTORY_LIMIT, userSchema),
  };
}

export function createBranchListQuery(firestore: Firestore): LiveQuery<Page<Branch>> {
  return {
    queryKey: ['branchList'],
    subscribe: createPageListener(collection(firestore, 'branches'), DIRECTORY_LIMIT, branchSchema),
  };
}

export function createReadMarkerQuery(
  firestore: Firestore,
  userId: string,
  jobId: string,
): LiveQuery<ReadMarker | null> {
  const reference = doc(firestore, 'users', userId, 'readMarkers', jobId);
  return {
    queryKey: ['readMarker', jobId],
    subscribe: createDocumentListener(reference, readMarkerSchema.nullable()),
  };
}

export function createNotificationListQuery(
  firestore: Firestore,
  userId: string,
  limit: number,
): LiveQuery<Page<Notification>> {
  const notifications = query(
    collection(firestore, 'users', userId, 'notifications'),
    orderBy('createdAt', 'desc'),
  );
  return {
    queryKey: ['notificationList'],
    subscribe: createPageListener(notifications, limit, notificationSchema),
  };
}

export function createUnreadNotificationListQuery(
  firestore: Firestore,
  userId: string,
): LiveQuery<Page<Notification>> {
  const unread = query(collection(firestore, 'users', userId, 'notifications'), where('readAt', '==', null));
  return {
    queryKey: ['unreadNotificationList'],
    subscribe: createPageListener(unread, UNREAD_NOTIFICATION_LIMIT, notificationSchema),
  };
}
