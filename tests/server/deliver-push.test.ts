import { deliverPush } from '@lotmark/functions/src/notifications/deliver-push';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { setEmulatorEnvironment } from '../../dev/seed/emulator-environment';
import { buildUser } from '../support/factories/user';

const USER = buildUser({ pushTokens: ['ios:phone'] });
const NOTIFICATION = {
  id: 'notification-1',
  jobId: 'job-1',
  type: 'commented',
  jobTitle: 'Mazda 6',
  message: 'New comment',
  actorName: 'Chris Wong',
  isActionRequired: false,
  createdAt: '2027-01-08T10:00:00.000Z',
  readAt: null,
};

setEmulatorEnvironment();
// In a project of its own, the emulated trigger cannot take the pending push before the test does.
const firestore = getFirestore(initializeApp({ projectId: 'demo-without-triggers' }));
const userRef = firestore.doc(`users/${USER.id}`);
const pushRef = firestore.doc(`pendingPushes/${NOTIFICATION.id}`);
let pushService;

beforeEach(async () => {
  pushService = { send: jest.fn() };
  await userRef.set(USER);
  await pushRef.set({ userId: USER.id, notification: NOTIFICATION });
});

afterAll(() => firestore.terminate());

describe('deliverPush', () => {
  it('sends once when its trigger runs twice at the same time', async () => {
    await Promise.all([deliverPush(pushRef.id, pushService), deliverPush(pushRef.id, pushService)]);

    expect(pushService.send).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['turned push off', { notificationsEnabled: false }],
    ['signed out', { pushTokens: [] }],
    ['been deactivated', { active: false }],
  ])('sends nothing if the recipient has %s since the push was queued', async (_title, changes) => {
    await userRef.update(changes);

    await deliverPush(pushRef.id, pushService);

    expect(pushService.send).not.toHaveBeenCalled();
  });

  it('deletes the pending push when there is no gateway', async () => {
    await deliverPush(pushRef.id, null);

    expect((await pushRef.get()).exists).toBe(false);
  });

  it('does not repeat a send that the gateway failed', async () => {
    pushService.send.mockRejectedValue(new Error('Push gateway returned status 502'));
    await expect(deliverPush(pushRef.id, pushService)).rejects.toThrow('status 502');

    await deliverPush(pushRef.id, pushService);

    expect(pushService.send).toHaveBeenCalledTimes(1);
  });
});
