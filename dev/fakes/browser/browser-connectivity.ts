import type { Connectivity } from '@lotmark/mobile/src/services/connectivity/connectivity';

import { PORTS } from '../../emulator-settings';

/** A computer without any network reports offline, yet still reaches the emulators over loopback. */
export const browserConnectivity: Connectivity = {
  subscribe: (listener) => {
    async function emitState(): Promise<void> {
      const isEmulatorReachable = navigator.onLine || (await pingEmulator());
      // Read again, because the network can return during the ping.
      listener(isEmulatorReachable || navigator.onLine);
    }

    const controller = new AbortController();
    window.addEventListener('online', emitState, { signal: controller.signal });
    window.addEventListener('offline', emitState, { signal: controller.signal });
    void emitState();
    return () => controller.abort();
  },
};

function pingEmulator(): Promise<boolean> {
  return fetch(`http://${window.location.hostname}:${PORTS.auth}`, { mode: 'no-cors' }).then(
    () => true,
    () => false,
  );
}
