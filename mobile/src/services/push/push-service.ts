import type { PermissionStatus } from '../permission-status';

export interface ReceivedPush {
  jobId: string;
}

export interface PushService {
  getPermission: () => Promise<PermissionStatus>;
  /** Requests permission and resolves with `ios:<token>` or `android:<token>`, or null if it is refused. */
  register: () => Promise<string | null>;
  /** Invalidates the device token and removes delivered notifications from the device. */
  unregister: () => Promise<void>;
  /** Calls `handler` for each tapped notification, including the one that launched the app. Returns unsubscribe. */
  onReceive: (handler: (push: ReceivedPush) => void) => () => void;
}
