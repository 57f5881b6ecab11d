import assert from 'node:assert/strict';

import { createExpectedDrafts } from './expected-drafts';
import {
  assertNoOrphanedFiles,
  assertSubmissionsComplete,
  isEverythingSent,
  listUnsentItems,
} from './final-checks';
import { assertCallInvariants, assertStateInvariants } from './invariants';
import { runStep } from './run-step';
import { createSimulatedDevice } from '../../support/drafts/simulated-device';
import { buildJob } from '../../support/factories/job';

const SYNC_TIMEOUT_MS = 5 * 60_000;
const POLL_INTERVAL_MS = 2_000;
const UNREADABLE_KEY = 'lotmark/drafts/agent-1/job-0/1';
const UNREADABLE_VALUE = '{"photos":[{"key":"jobs/job-0/photo-0.jpg"';
const UNREADABLE_FILE_NAME = 'photo-0.jpg';

/** Runs `steps` on a new device, then ends the faults and lets both agents sync. */
export async function runSequence(steps) {
  jest.clearAllTimers();
  const simulation = createSimulation();
  const { device } = simulation;

  await advanceTime(0, simulation);
  for (const step of steps) {
    await runStep(step, simulation);
    await advanceTime(step.type === 'switchUser' ? 0 : step.elapsedMs, simulation);
  }

  device.clearFaults();
  device.storage.isFull = false;
  device.isSignInExpired = false;
  device.setOnline(true);
  // No restart precedes the first sync, so only a timeout can end a stalled request.
  await assertSyncCompletes(simulation);
  const userId = device.signedInUserId === 'agent-1' ? 'agent-2' : 'agent-1';
  await runStep({ type: 'switchUser', userId }, simulation);
  await assertSyncCompletes(simulation);

  await device.restart();
  assertSubmissionsComplete(device.server);
  assertNoOrphanedFiles(device);
  assertUnreadableDraftKept(device);

  return {
    hasSubmission: device.server.submissions.length > 0,
    hasBlockedDraft: [...device.storage.valuesByKey.values()].some((value) => value.includes('"blocked"')),
  };
}

function createSimulation() {
  const device = createSimulatedDevice({ jobs: [buildJob({ id: 'job-1' }), buildJob({ id: 'job-2' })] });
  device.signedInUserId = 'agent-1';
  device.storage.valuesByKey.set(UNREADABLE_KEY, UNREADABLE_VALUE);
  device.photoFileStore.contentsByFileName.set(UNREADABLE_FILE_NAME, 'content');

  const simulation = {
    device,
    expectedDrafts: createExpectedDrafts(),
    changedJobIds: new Set(),
    lostPhotoKeys: new Set(),
    callError: null,
  };
  device.onCall = (call) => {
    try {
      assertCallInvariants(call, simulation);
    } catch (error) {
      // The app would handle a thrown error as a failed call.
      simulation.callError ??= error;
    }
  };
  return simulation;
}

/** Advances the simulated time, launches the app if it is not running, and asserts the invariants. */
async function advanceTime(durationMs, simulation) {
  const { device } = simulation;
  await jest.advanceTimersByTimeAsync(durationMs);

  const isRestored = !device.manager;
  while (!device.manager) {
    void device.signIn(device.signedInUserId);
    await jest.advanceTimersByTimeAsync(0);
    if (!device.manager) device.killProcess();
  }
  assert.ifError(simulation.callError);
  assertStateInvariants(simulation, isRestored);
}

async function assertSyncCompletes(simulation) {
  const { device } = simulation;
  await advanceTime(0, simulation);

  const [failingPhotoKey] = listUnsentItems(device).photoKeys;
  if (failingPhotoKey) {
    device.injectFault('putFile', 'fail', { target: failingPhotoKey, count: Infinity });
    const message = `Invariant 5 or 6: other work is unsent while ${failingPhotoKey} fails`;
    await advanceUntil(() => isEverythingSent(device, failingPhotoKey), message, simulation);
    device.clearFaults();
  }
  await advanceUntil(
    () => isEverythingSent(device),
    'Invariant 5 or 6: a photo or draft is unsent',
    simulation,
  );

  const isSaved = () =>
    Object.values(device.manager.autosave.statuses.getState()).every((status) => status === 'saved');
  await advanceUntil(isSaved, 'Invariant 1: a failed write was not repeated', simulation);
}

async function advanceUntil(isComplete, failureMessage, simulation) {
  for (let elapsedMs = 0; !isComplete(); elapsedMs += POLL_INTERVAL_MS) {
    assert(elapsedMs < SYNC_TIMEOUT_MS, `${failureMessage} after ${SYNC_TIMEOUT_MS} ms`);
    await advanceTime(POLL_INTERVAL_MS, simulation);
  }
}

function assertUnreadableDraftKept(device) {
  const isKept =
    device.storage.valuesByKey.get(UNREADABLE_KEY) === UNREADABLE_VALUE &&
    device.listFileNames().includes(UNREADABLE_FILE_NAME);
  assert(isKept, `Invariant 3: the unreadable draft ${UNREADABLE_KEY} or its file was deleted`);
}
