import type { PushService } from './push-service';

export interface PushGatewaySettings {
  /** The full address of gorush's `/api/push` endpoint. */
  url: string;
  bearerToken: string;
  /** The iOS bundle identifier, which APNs requires as `apns-topic`. */
  iosTopic: string;
}

const GORUSH_PLATFORMS = { ios: 1, android: 2 };
const REQUEST_TIMEOUT_MS = 10_000;

export function createGatewayPushService({ url, bearerToken, iosTopic }: PushGatewaySettings): PushService {
  return {
    async send(tokens, { title, body, jobId }) {
      const content = { title, message: body, priority: 'high', sound: 'default' };
      const iosNotification = {
        ...content,
        platform: GORUSH_PLATFORMS.ios,
        tokens: listDeviceTokens(tokens, 'ios:'),
        topic: iosTopic,
        push_type: 'alert',
        // On iOS, expo-notifications reads `content.data` only from the payload's top-level `body` object.
        data: { body: { jobId } },
      };
      // It has no `topic`, which on Android would broadcast to an FCM topic.
      const androidNotification = {
        ...content,
        platform: GORUSH_PLATFORMS.android,
        tokens: listDeviceTokens(tokens, 'android:'),
        data: { jobId },
      };
      // gorush rejects the whole request if one notification has no tokens.
      const notifications = [iosNotification, androidNotification].filter(
        (notification) => notification.tokens.length > 0,
      );

      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${bearerToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const responseText = await response.text();
      if (!response.ok) throw new Error(`Push gateway returned status ${response.status}: ${responseText}`);
    },
  };
}

function listDeviceTokens(tokens: string[], prefix: string): string[] {
  return tokens.filter((token) => token.startsWith(prefix)).map((token) => token.slice(prefix.length));
}
