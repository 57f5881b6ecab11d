import { randomUUID } from 'node:crypto';

import { createFakeServer } from './fake-server';
import { createFaultInjector } from './fault-injector';
import { createMemoryStorage } from './memory-storage';
import { createSimulatedServices } from './simulated-services';
import { createMemoryPhotoFileStore } from '../../../dev/fakes/memory-photo-file-store';
import { startDraftManager } from '../../../mobile/src/lib/sync/draft-manager';
import { buildJob } from '../factories/job';

/** A phone that runs the real draft manager. Storage and files outlive a kill. */
export function createSimulatedDevice({
  jobs = [buildJob()],
  server = createFakeServer(jobs),
  isOnline = true,
} = {}) {
  const { runCall, ...faultControls } = createFaultInjector({
    onCall: (call) => device.onCall(call),
    killProcess,
  });
  let currentProcess = { isKilled: false };

  async function signIn(userId) {
    const appProcess = currentProcess;
    device.signedInUserId = userId;
    device.isSignInExpired = false;
    const manager = await startDraftManager({
      ...createSimulatedServices(device, (name, target, operation) =>
        runCall({ name, target, ownerId: userId }, operation, appProcess),
      ),
      userId,
      createId: randomUUID,
      isOnline: () => device.isOnline,
      crashReporter: { reportError: (_error, source) => device.reportedErrorSources.push(source) },
      onJobReceived: (job) => device.receivedJobs.push(job),
      onApiError: (error) => device.apiErrorReasons.push(error.reason),
    });
    if (appProcess.isKilled) void manager.stop();
    else device.manager = manager;
  }

  function signOut() {
    device.signedInUserId = null;
    return device.manager.stop();
  }

  function killProcess() {
    currentProcess.isKilled = true;
    currentProcess = { isKilled: false };
    // This only clears the timers: the last write of a killed process never starts.
    void device.manager?.stop();
    device.manager = null;
  }

  function restart() {
    killProcess();
    return signIn(device.signedInUserId);
  }

  function setOnline(value) {
    device.isOnline = value;
    if (value) device.manager.syncEngine.retry();
  }

  function readStoredDraft(draftId, userId = device.signedInUserId) {
    const value = device.storage.valuesByKey.get(`lotmark/drafts/${userId}/${draftId}`);
    return value && JSON.parse(value);
  }

  const device = {
    ...faultControls,
    server,
    storage: createMemoryStorage(),
    photoFileStore: createMemoryPhotoFileStore(),
    /** Null while the process is not running. */
    manager: null,
    signedInUserId: null,
    isSignInExpired: false,
    isOnline,
    reportedErrorSources: [],
    receivedJobs: [],
    apiErrorReasons: [],
    onCall: () => {},
    signIn,
    signOut,
    killProcess,
    restart,
    setOnline,
    readStoredDraft,
    getDraft: (draftId) => device.manager.store.getDraft(draftId),
    getSaveStatus: (draftId) => device.manager.autosave.statuses.getState()[draftId] ?? 'saved',
    listFailures: () => Object.values(device.manager.syncEngine.failures.getState()),
    listFileNames: () => [...device.photoFileStore.contentsByFileName.keys()],
  };
  return device;
}
