import fc from 'fast-check';

import { DEVICE_CALL_NAMES, NETWORK_CALL_NAMES } from '../../support/drafts/fault-injector';
import { REQUEST_LATENCY_MS } from '../../support/drafts/simulated-services';

/** Most steps go to one job, so that they interact. */
const jobId = fc.constantFrom('job-1', 'job-1', 'job-1', 'job-2');
const photoIndex = fc.nat({ max: 7 });
/** The simulated time after a step: from none, which leaves requests in flight, to a full retry interval. */
const elapsedMs = fc.constantFrom(0, 0, REQUEST_LATENCY_MS, 2 * REQUEST_LATENCY_MS, 1_000, 1_000, 31_000);

function defineStep(weight, type, fields = {}) {
  const step = fc.record({ type: fc.constant(type), ...fields, elapsedMs }, { noNullPrototype: true });
  return { weight, arbitrary: step };
}

function defineFault(weight, callNames, faultTypes) {
  return defineStep(weight, 'injectFault', {
    callName: fc.constantFrom(...callNames),
    faultType: fc.constantFrom(...faultTypes),
  });
}

const NETWORK_FAULT_TYPES = ['fail', 'stall', 'delay', 'loseResponse', 'delayResponse'];
const KILL_FAULT_TYPES = ['killBefore', 'killAfter'];

const step = fc.oneof(
  defineStep(3, 'editPlate', { jobId, plate: fc.nat({ max: 9999 }).map(String) }),
  defineStep(3, 'takePhoto', { jobId }),
  defineStep(4, 'deletePhoto', { jobId, photoIndex }),
  defineStep(1, 'openDefect', { jobId }),
  defineStep(2, 'saveDefect', { jobId }),
  defineStep(8, 'submit', { jobId }),
  defineStep(2, 'dequeue', { jobId }),
  defineStep(2, 'sendAgain', { jobId }),
  defineStep(1, 'discard', { jobId }),

  defineStep(3, 'setOnline', { isOnline: fc.boolean() }),
  defineStep(3, 'setStorageFull', { isFull: fc.boolean() }),
  defineStep(2, 'killProcess'),
  defineStep(1, 'expireSignIn'),
  defineStep(2, 'switchUser', { userId: fc.constantFrom('agent-1', 'agent-1', 'agent-2') }),
  defineStep(1, 'loseFile', { jobId, photoIndex }),
  defineFault(3, NETWORK_CALL_NAMES, NETWORK_FAULT_TYPES),
  defineFault(3, ['submitInspection'], [...NETWORK_FAULT_TYPES, ...KILL_FAULT_TYPES]),
  defineFault(4, [...DEVICE_CALL_NAMES, ...NETWORK_CALL_NAMES], KILL_FAULT_TYPES),
  defineFault(2, ['setItem', 'removeItem', 'importCapture', 'compress', 'remove'], ['fail', 'delay']),

  defineStep(3, 'returnJob', { jobId }),
  defineStep(2, 'reassignJob', { jobId, agentId: fc.constantFrom('agent-1', 'agent-2') }),
  defineStep(1, 'cancelJob', { jobId }),
  defineStep(2, 'loseObject', { jobId, photoIndex }),
  defineStep(2, 'receiveSnapshot'),
);

export const stepSequences = fc.array(step, { maxLength: 40, size: 'max' });
