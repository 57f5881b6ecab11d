import { idSchema } from '@lotmark/domain';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import type { PushService } from './push-service';
import { toPermissionStatus } from '../permission-status';

/** Also the `defaultChannel` in app.json, which Android uses while the app is in the background. */
const ANDROID_CHANNEL_ID = 'job-updates';

const pushDataSchema = z.object({ jobId: idSchema });

export function createExpoPushService(): PushService {
  const handledNotificationIds = new Set<string>();

  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async register() {
      // Android 13 shows the permission prompt only once a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Job updates',
        importance: Notifications.AndroidImportance.HIGH,
      });
      if (!(await obtainPermission())) return null;

      const token = await Notifications.getDevicePushTokenAsync();
      return `${token.type}:${token.data}`;
    },

    async unregister() {
      // Local data goes first, because deleting the Android token needs a connection.
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onReceive(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        const { identifier, content } = notification.request;
        // The tap that launches the app can arrive both as the last response and through the listener.
        if (handledNotificationIds.has(identifier)) return;
        handledNotificationIds.add(identifier);
        Notifications.clearLastNotificationResponse();

        const push = pushDataSchema.safeParse(content.data).data;
        if (push) handler(push);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

/** On Android every request pauses and resumes the app, so none is made unless it can show the prompt. */
async function obtainPermission(): Promise<boolean> {
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}
