import { EventEmitter, once } from 'node:events';

import { addEventListener } from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Distinguishes the app's requests from those of the team's sessions, which use the loopback IP address. */
export const APP_HOST = 'localhost';
const REQUEST_TIMEOUT_MS = 20_000;
const SHORTENED_TIMEOUT_MS = 500;

const { fetch: realFetch, setTimeout: realSetTimeout } = globalThis;

/**
 * The phone's connection: `online`, `offline`, or `stalled` (connected, but passing no traffic).
 * While it is stalled, the app's 20-second timeouts are shortened, so that no test waits for them.
 */
export function createNetwork() {
  const netInfoListeners = new Set();
  const lostResponseNames = new Set();
  /** The last path segment of each request, which for a callable is its name. */
  const requestNames = [];
  const events = new EventEmitter().setMaxListeners(0);
  let state = 'online';
  let firestore = null;

  async function fetchAsApp(url, init) {
    const requestName = url.split('/').at(-1);
    requestNames.push(requestName);
    if (state !== 'online') {
      if (state === 'stalled') await once(events, 'stallEnd');
      throw new TypeError('Network request failed');
    }

    const response = await realFetch(url, init);
    if (lostResponseNames.delete(requestName)) throw new TypeError('Network request failed');
    return response;
  }

  function failStalledRequests() {
    events.emit('stallEnd');
  }

  async function setState(nextState) {
    if (nextState === state) return;
    state = nextState;
    failStalledRequests();
    if (firestore) await (state === 'online' ? enableNetwork(firestore) : disableNetwork(firestore));
    for (const listener of netInfoListeners) listener({ isConnected: state !== 'offline' });
  }

  async function attachApp(appFirestore) {
    firestore = appFirestore;
    if (state !== 'online') await disableNetwork(firestore);
  }

  function detachApp() {
    firestore = null;
    failStalledRequests();
  }

  globalThis.fetch = (resource, init) => {
    // Firestore passes a `Request`. It logs each failed one, so it is cut off with `disableNetwork` instead.
    const isAppUrl = typeof resource === 'string' && resource.startsWith(`http://${APP_HOST}`);
    return isAppUrl ? fetchAsApp(resource, init) : realFetch(resource, init);
  };
  // Not a Jest spy, which Testing Library would take for fake timers.
  globalThis.setTimeout = (callback, delayMs, ...args) => {
    const isShortened = state === 'stalled' && delayMs === REQUEST_TIMEOUT_MS;
    // Unreferenced, because a closed Firestore channel leaves a 45-second timer that would delay Jest's exit.
    return realSetTimeout(callback, isShortened ? SHORTENED_TIMEOUT_MS : delayMs, ...args).unref();
  };
  addEventListener.mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener({ isConnected: state !== 'offline' });
    return () => netInfoListeners.delete(listener);
  });

  return {
    setState,
    attachApp,
    detachApp,
    /** Includes the calls that failed. */
    countCalls: (callableName) => requestNames.filter((name) => name === callableName).length,
    /** The server executes the next call of `callableName`, but its response does not arrive. */
    loseNextResponse: (callableName) => lostResponseNames.add(callableName),
  };
}
