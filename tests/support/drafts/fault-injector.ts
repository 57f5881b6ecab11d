import { ApiError } from '../../../mobile/src/services/firebase/api-error';

export const DEVICE_CALL_NAMES = [
  'getAllKeys',
  'getItem',
  'setItem',
  'removeItem',
  'importCapture',
  'compress',
  'exists',
  'remove',
  'listFileNames',
];
export const NETWORK_CALL_NAMES = [
  'startInspection',
  'createUploadUrl',
  'putFile',
  'removeMedia',
  'submitInspection',
];

/** Longer than every timeout, so a delayed request reaches the server after it has timed out in the app. */
export const FAULT_DELAY_MS = 35_000;

export function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function waitForever() {
  return new Promise(() => {});
}

/** Records every storage, file and network call of the app, and applies the injected faults to them. */
export function createFaultInjector({ onCall, killProcess }) {
  const calls = [];
  let faults = [];

  /**
   * Applies `type` to the next `count` calls of `callName` whose target (a key, file name or job id)
   * contains `target`.
   */
  function injectFault(callName, type, { target = '', count = 1 } = {}) {
    faults.push({ callName, type, target, count });
  }

  function takeFaultType(call) {
    const fault = faults.find(
      ({ callName, target, count }) => count > 0 && callName === call.name && call.target.includes(target),
    );
    if (fault) fault.count -= 1;
    return fault?.type;
  }

  async function applyFault(call, operation, appProcess) {
    const faultType = takeFaultType(call);
    if (faultType === 'fail') throw new ApiError('offline', `${call.name} of ${call.target} failed`);
    if (faultType === 'stall') await waitForever();
    if (faultType === 'delay') await sleep(FAULT_DELAY_MS);
    if (faultType === 'killBefore') killProcess();

    // A request that is already in transit outlives its process.
    const isInTransit = faultType === 'delay' && NETWORK_CALL_NAMES.includes(call.name);
    if (appProcess.isKilled && !isInTransit) await waitForever();
    const result = await operation();

    if (faultType === 'loseResponse') throw new ApiError('offline', `${call.name} got no response`);
    if (faultType === 'delayResponse') await sleep(FAULT_DELAY_MS);
    if (faultType === 'killAfter' && !appProcess.isKilled) killProcess();
    return result;
  }

  /** No call of a killed process settles, so none of its code runs again. */
  async function runCall(call, operation, appProcess) {
    if (appProcess.isKilled) await waitForever();
    calls.push({ ...call, startedAtMs: Date.now() });
    onCall(call);
    try {
      return await applyFault(call, operation, appProcess);
    } finally {
      if (appProcess.isKilled) await waitForever();
    }
  }

  return {
    runCall,
    injectFault,
    clearFaults: () => (faults = []),
    listCalls: (...callNames) => calls.filter((call) => callNames.includes(call.name)),
  };
}
