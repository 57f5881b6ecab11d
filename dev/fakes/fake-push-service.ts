import type { PermissionStatus } from '@lotmark/mobile/src/services/permission-status';
import type { PushService, ReceivedPush } from '@lotmark/mobile/src/services/push/push-service';

export interface FakePushService extends PushService {
  permission: PermissionStatus;
  /** The user's answer to the system prompt, which appears while `permission` is undetermined. */
  promptResult: PermissionStatus;
  /** Null before `register` and after `unregister`. */
  token: string | null;
  /** With no subscriber, the tap is held for the next one, like the tap that launches the app. */
  emitTap: (push: ReceivedPush) => void;
}

export function createFakePushService(): FakePushService {
  const handlers = new Set<(push: ReceivedPush) => void>();
  let launchPush: ReceivedPush | null = null;

  const service: FakePushService = {
    permission: 'undetermined',
    promptResult: 'granted',
    token: null,
    getPermission: async () => service.permission,
    async register() {
      if (service.permission === 'undetermined') service.permission = service.promptResult;
      if (service.permission !== 'granted') return null;
      service.token ??= `android:fake-${Math.random().toString(36).slice(2)}`;
      return service.token;
    },
    async unregister() {
      service.token = null;
    },
    onReceive(handler) {
      handlers.add(handler);
      if (launchPush) handler(launchPush);
      launchPush = null;
      return () => void handlers.delete(handler);
    },
    emitTap(push) {
      if (handlers.size === 0) launchPush = push;
      handlers.forEach((handler) => handler(push));
    },
  };
  return service;
}
