import type { MediaBucket } from './media/media-bucket';
import { createGatewayPushService } from './notifications/gateway-push-service';
import type { ServerServices } from './server-services';
import type { Settings } from './settings';

export function createServices({ currency, media, pushGateway }: Settings): ServerServices {
  let mediaBucket: MediaBucket | undefined;

  return {
    currency,
    getNow: () => new Date(),
    async getMediaBucket() {
      // Imported on demand, so that the functions without media skip the AWS SDK at cold start.
      const { createS3MediaBucket } = await import('./media/s3-media-bucket');
      mediaBucket ??= createS3MediaBucket(media);
      return mediaBucket;
    },
    pushService: pushGateway && createGatewayPushService(pushGateway),
  };
}
