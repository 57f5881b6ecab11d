import { createServices } from '@lotmark/functions/src/create-services';
import type { PushService } from '@lotmark/functions/src/notifications/push-service';
import type { ServerServices } from '@lotmark/functions/src/server-services';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_SETTINGS, SENT_PUSHES_COLLECTION } from './dev-settings';

const recordingPushService: PushService = {
  async send(tokens, payload) {
    await getFirestore().collection(SENT_PUSHES_COLLECTION).add({ tokens, payload });
  },
};

export const devServerServices: ServerServices = {
  ...createServices(DEV_SETTINGS),
  pushService: recordingPushService,
};
