import { addEventListener } from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { LOOPBACK_HOST, PORTS } from '../../../dev/emulator-settings';

/** Distinguishes the app's callable requests from those of the team's sessions, which share `fetch`. */
const APP_FUNCTIONS_HOST = 'localhost';
const APP_AUTH_QUERY = 'key=emulator';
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
  /** The name of each callable that the app has tried to send, in order. */
  const callableNames = [];
  let state = 'online';
  let stallEnd = Promise.withResolvers();
  let firestore = null;

  async function fetchAsApp(url, init) {
    const name = url.split('/').at(-1);
    if (url.includes(APP_FUNCTIONS_HOST)) callableNames.push(name);
    if (state !== 'online') {
      if (state === 'stalled') await stallEnd.promise;
      throw new TypeError('Network request failed');
    }

    const response = await realFetch(url.replace(APP_FUNCTIONS_HOST, LOOPBACK_HOST), init);
    if (lostResponseNames.delete(name)) throw new TypeError('Network request failed');
    return response;
  }

  function failStalledRequests() {
    stallEnd.resolve();
    stallEnd = Promise.withResolvers();
  }

  globalThis.fetch = (url, init) => {
    const isAppRequest = url.includes(APP_FUNCTIONS_HOST) || url.includes(APP_AUTH_QUERY);
    return isAppRequest ? fetchAsApp(url, init) : realFetch(url, init);
  };
  // Not a Jest spy, which Testing Library would take for fake timers.
  globalThis.setTimeout = (callback, delayMs, ...args) => {
    const isShortened = state === 'stalled' && delayMs === REQUEST_TIMEOUT_MS;
    return realSetTimeout(callback, isShortened ? SHORTENED_TIMEOUT_MS : delayMs, ...args);
  };
  addEventListener.mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener({ isConnected: state !== 'offline' });
    return () => netInfoListeners.delete(listener);
  });

  return {
    countCalls: (callableName) => callableNames.filter((name) => name === callableName).length,
    /** The server executes the next call of `callableName`, but its response does not arrive. */
    loseNextResponse: (callableName) => lostResponseNames.add(callableName),
    async setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      failStalledRequests();
      // In Node, Firestore uses gRPC instead of `fetch`.
      if (firestore) await (state === 'online' ? enableNetwork(firestore) : disableNetwork(firestore));
      for (const listener of netInfoListeners) listener({ isConnected: state !== 'offline' });
    },
    async attachApp(firebase) {
      firestore = firebase.firestore;
      connectFunctionsEmulator(firebase.functions, APP_FUNCTIONS_HOST, PORTS.functions);
      if (state !== 'online') await disableNetwork(firestore);
    },
    detachApp() {
      firestore = null;
      failStalledRequests();
    },
  };
}
