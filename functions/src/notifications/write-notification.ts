import { getJobTitle, type Job, type Notification, type User } from '@lotmark/domain';

import { acceptsPush } from './deliver-push';
import type { Mutation } from '../api/run-mutation';
import { getNotificationsCollection, getPendingPushesCollection } from '../database/collections';

export function writeNotification(
  { transaction, caller, timestamp }: Mutation,
  recipient: User,
  job: Job,
  content: Pick<Notification, 'type' | 'message' | 'isActionRequired'>,
): void {
  const notificationRef = getNotificationsCollection(recipient.id).doc();
  const notification: Notification = {
    ...content,
    id: notificationRef.id,
    jobId: job.id,
    jobTitle: getJobTitle(job),
    actorName: caller.name,
    createdAt: timestamp,
    readAt: null,
  };

  transaction.create(notificationRef, notification);
  if (acceptsPush(recipient)) {
    transaction.create(getPendingPushesCollection().doc(notification.id), {
      userId: recipient.id,
      notification,
    });
  }
}
