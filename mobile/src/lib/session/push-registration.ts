import pTimeout from 'p-timeout';

import type { AppServices } from '../../services/app-services';
import { ApiError } from '../../services/firebase/api-error';
import { subscribeToResume } from '../device/connectivity';

const UNREGISTER_TIMEOUT_MS = 3_000;

export interface PushRegistration {
  /** Removes the token from the server and the device. Never rejects. */
  unregister: () => Promise<void>;
  stop: () => void;
}

/** Asks for the push permission, and registers the token now or at the first resume that allows it. */
export function startPushRegistration({
  pushService,
  callFunction,
  crashReporter,
}: AppServices): PushRegistration {
  let deviceToken: string | null = null;
  let isRegistered = false;
  let isStopped = false;

  async function register(): Promise<void> {
    deviceToken = await pushService.register();
    if (deviceToken === null || isStopped) return;
    await callFunction('registerPushToken', { token: deviceToken });
    isRegistered = true;
  }

  async function registerIfGranted(): Promise<void> {
    if (!isRegistered && (await pushService.getPermission()) === 'granted') await register();
  }

  function handleError(error: unknown): void {
    if (!(error instanceof ApiError)) crashReporter.reportError(error, 'registerPush');
  }

  async function unregister(): Promise<void> {
    const serverRequest = deviceToken && callFunction('unregisterPushToken', { token: deviceToken });
    // Sign-out does not wait on a stalled connection. `invalidateDeviceToken` repeats the device side.
    await pTimeout(Promise.allSettled([pushService.unregister(), serverRequest]), {
      milliseconds: UNREGISTER_TIMEOUT_MS,
      message: false,
    });
  }

  register().catch(handleError);
  const unsubscribe = subscribeToResume(() => void registerIfGranted().catch(handleError));

  function stop(): void {
    isStopped = true;
    unsubscribe();
  }

  return { unregister, stop };
}

/** Android cannot delete its token offline, so this runs at each launch and resume while signed out. */
export async function invalidateDeviceToken({ pushService }: AppServices): Promise<void> {
  await Promise.allSettled([pushService.unregister()]);
}
