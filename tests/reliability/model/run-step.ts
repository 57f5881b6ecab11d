import { getPhotoKey, runAgentStep } from './run-agent-step';
import { getPhotoFileNames } from '../../../mobile/src/lib/drafts/photo-file-names';
import { isOpenJob } from '../../support/drafts/fake-server';

export async function runStep(step, simulation) {
  const { device } = simulation;

  switch (step.type) {
    case 'setOnline':
      return device.setOnline(step.isOnline);
    case 'setStorageFull':
      device.storage.isFull = step.isFull;
      return;
    case 'killProcess':
      return device.killProcess();
    case 'expireSignIn':
      device.isSignInExpired = true;
      return;
    case 'switchUser':
      return switchUser(step.userId, device);
    case 'injectFault':
      return device.injectFault(step.callName, step.faultType);
    case 'loseFile':
    case 'loseObject':
      return losePhoto(step, simulation);
    case 'returnJob':
    case 'reassignJob':
    case 'cancelJob':
      return changeJob(step, simulation);
    case 'receiveSnapshot':
      return device.manager.store.blockDraftsWithoutOpenJob(
        device.server.listOpenJobs(device.signedInUserId),
      );
    default:
      return runAgentStep(step, simulation);
  }
}

/** Signs out within the running process, so the requests of the previous user stay in flight. */
async function switchUser(userId, device) {
  void device.signOut().then(() => (device.manager = null));
  await jest.advanceTimersByTimeAsync(0);
  while (device.manager) await jest.advanceTimersToNextTimerAsync();
  device.signedInUserId = userId;
}

function losePhoto({ type, jobId, photoIndex }, { device, lostPhotoKeys }) {
  const draft = device.manager.store.listDrafts().find(({ job }) => job.id === jobId);
  const photoKey = draft && getPhotoKey(draft, photoIndex);
  const isSubmitted = device.server.submissions.some(({ payload }) => payload.includes(photoKey));
  if (!photoKey || isSubmitted) return;

  if (type === 'loseObject') {
    device.server.objectsByKey.delete(photoKey);
    return;
  }
  lostPhotoKeys.add(photoKey);
  for (const fileName of Object.values(getPhotoFileNames(photoKey))) {
    device.photoFileStore.contentsByFileName.delete(fileName);
  }
}

function changeJob({ type, jobId, agentId }, { device: { server }, changedJobIds }) {
  const job = server.getJob(jobId);

  if (type === 'returnJob') {
    if (job.status === 'submitted')
      server.updateJob(jobId, { status: 'inspecting', revision: job.revision + 1 });
  } else if (isOpenJob(job)) {
    server.updateJob(jobId, type === 'cancelJob' ? { status: 'cancelled' } : { agentId });
    changedJobIds.add(jobId);
  }
}
