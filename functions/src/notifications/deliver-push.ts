import type { User } from '@lotmark/domain';

import type { PushService } from './push-service';
import { getPendingPushesCollection, getUsersCollection } from '../database/collections';
import { readDocument, runTransaction } from '../database/transactions';

export function acceptsPush(user: User): boolean {
  return user.active && user.notificationsEnabled && user.pushTokens.length > 0;
}

/**
 * A trigger can run more than once, so only the run that deletes the pending push sends it. A failed send
 * is not retried: the notification is still listed in the app.
 */
export async function deliverPush(pushId: string, pushService: PushService | null): Promise<void> {
  const pushRef = getPendingPushesCollection().doc(pushId);
  const push = await runTransaction(async (transaction) => {
    const pendingPush = await readDocument(transaction, pushRef);
    transaction.delete(pushRef);
    return pendingPush;
  });
  if (!push || !pushService) return;

  // Since the push was queued, the user may have signed out and another signed in on the same phone.
  const recipient = (await getUsersCollection().doc(push.userId).get()).data();
  if (!recipient || !acceptsPush(recipient)) return;

  const { jobId, jobTitle, message, actorName } = push.notification;
  await pushService.send(recipient.pushTokens, { title: jobTitle, body: `${message} · ${actorName}`, jobId });
}
