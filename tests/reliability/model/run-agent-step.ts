import { randomUUID } from 'node:crypto';

import { listMissingPhotoSlots } from '@lotmark/domain';

import { getDraftId } from '../../../mobile/src/lib/drafts/draft';
import { isJobAwaitingDraft } from '../../../mobile/src/lib/drafts/draft-queue';
import { startFilledDraft } from '../../support/drafts/fill-draft';
import { buildDefect, buildSubmittedInspection } from '../../support/factories/inspection';

/** Runs `step` on the agent's draft of `step.jobId`. Without a draft, the agent first inspects the car. */
export async function runAgentStep(step, { device, expectedDrafts }) {
  const { manager, server, signedInUserId: userId } = device;
  const job = server.getJob(step.jobId);
  const existingDraft = manager.store.listDrafts().find((draft) => draft.job.id === job.id);
  const draftId = existingDraft?.id ?? getDraftId(job);
  const editor = manager.createEditor(draftId);
  const isAwaited = isJobAwaitingDraft(job, draftId, userId);

  /** A capture that completes after the next sign-in was never shown, so it adds no version. */
  function recordVersion() {
    if (device.manager === manager || !device.manager) {
      expectedDrafts.recordVersion(userId, draftId, manager.store.getDraft(draftId));
    }
  }

  /** Does not wait for a slow capture. The camera screen shows a rejection, so it adds no version. */
  async function takePhotos(slots) {
    for (const slot of slots)
      editor.addCapture(`memory://cache/${slot}.jpg`, slot).then(recordVersion, () => {});
    await jest.advanceTimersByTimeAsync(0);
  }

  if (!existingDraft) {
    if (!isAwaited) return;
    const returnedInput = server.submissions.findLast(
      (submission) => submission.job.id === job.id,
    )?.inspection;
    startFilledDraft(manager, job, returnedInput && buildSubmittedInspection(returnedInput));
    recordVersion();
  }
  if (!existingDraft || step.type === 'submit') {
    await takePhotos(listMissingPhotoSlots(manager.store.getDraft(draftId).inspection.photos));
  }
  const draft = device.manager?.store.getDraft(draftId);
  if (!draft) return;

  switch (step.type) {
    case 'editPlate':
      editor.setFields({ plate: step.plate });
      break;
    case 'takePhoto':
      return takePhotos(['other']);
    case 'deletePhoto':
      editor.deletePhoto(getPhotoKey(draft, step.photoIndex));
      break;
    case 'openDefect':
      editor.openDefectForm({ id: randomUUID() });
      recordVersion();
      return takePhotos(['defect']);
    case 'saveDefect':
      editor.saveDefectForm(buildDefect({ photoKeys: draft.defectForm?.values.photoKeys }));
      break;
    case 'submit':
      editor.submit();
      break;
    case 'dequeue':
      editor.dequeue();
      break;
    case 'sendAgain':
      if (isAwaited) editor.unblock(job);
      editor.submit();
      break;
    case 'discard':
      editor.discard();
      break;
  }
  recordVersion();
}

export function getPhotoKey({ inspection: { photos } }, photoIndex) {
  return photos[photoIndex % photos.length]?.key;
}
