import { createS3MediaBucket } from './media/s3-media-bucket';
import { createGatewayPushService } from './notifications/gateway-push-service';
import type { ServerServices } from './server-services';
import type { Settings } from './settings';

export function createServices({ currency, media, pushGateway }: Settings): ServerServices {
  return {
    currency,
    getNow: () => new Date(),
    mediaBucket: createS3MediaBucket(media),
    pushService: pushGateway && createGatewayPushService(pushGateway),
  };
}
