import { doc, setDoc, updateDoc, writeBatch, type Firestore } from 'firebase/firestore';

import { applyTimeout } from '../../services/firebase/apply-timeout';
import { readOnce } from '../queries/live-query';
import { createUnreadNotificationListQuery } from '../queries/user-queries';

// The only writes that the rules allow a client: a user's own preferences and read state.

export function setNotificationsEnabled(
  firestore: Firestore,
  userId: string,
  notificationsEnabled: boolean,
): Promise<void> {
  return applyTimeout(
    updateDoc(doc(firestore, 'users', userId), { notificationsEnabled }),
    'setNotificationsEnabled',
  );
}

export function markCommentsRead(
  firestore: Firestore,
  userId: string,
  jobId: string,
  readCount: number,
): Promise<void> {
  return applyTimeout(
    setDoc(doc(firestore, 'users', userId, 'readMarkers', jobId), { readCount }),
    'markCommentsRead',
  );
}

export async function markNotificationsRead(
  firestore: Firestore,
  userId: string,
  notifications: { id: string }[],
): Promise<void> {
  const readAt = new Date().toISOString();
  // Separate writes would each raise a snapshot and a render.
  const batch = writeBatch(firestore);
  for (const { id } of notifications) {
    batch.update(doc(firestore, 'users', userId, 'notifications', id), { readAt });
  }
  await applyTimeout(batch.commit(), 'markNotificationsRead');
}

export async function markAllNotificationsRead(firestore: Firestore, userId: string): Promise<void> {
  const { items, limit } = await readOnce(createUnreadNotificationListQuery(firestore, userId));
  await markNotificationsRead(firestore, userId, items);
  if (items.length === limit) await markAllNotificationsRead(firestore, userId);
}
