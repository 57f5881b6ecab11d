import type { MediaBucket } from './media/media-bucket';
import type { PushService } from './notifications/push-service';

export interface ServerServices {
  currency: string;
  getNow: () => Date;
  mediaBucket: MediaBucket;
  /** Null if the deployment has no push gateway. */
  pushService: PushService | null;
}
