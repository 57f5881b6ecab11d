import assert from 'node:assert/strict';

import { serializeContent } from './expected-drafts';
import { getPhotoFileNames, getPhotoId } from '../../../mobile/src/lib/drafts/photo-file-names';
import { NETWORK_CALL_NAMES } from '../../support/drafts/fault-injector';

// These run on every call and step of every sequence, so they use node:assert, which is much faster than `expect`.

/** Runs when the app starts a storage, file or network call. */
export function assertCallInvariants({ name, target, ownerId }, { device }) {
  if (NETWORK_CALL_NAMES.includes(name)) {
    assert(device.signedInUserId === ownerId, `Invariant 7: ${name} of ${ownerId} started after sign-out`);
  }
  if (name === 'putFile') {
    const useCount = device.listCalls('putFile').filter((call) => call.target === target).length;
    assert(useCount === 1, `Invariant 5: ${target} was used for ${useCount} attempts`);
  }
  if (name === 'compress') {
    const isStored = [...device.storage.valuesByKey.values()].some((value) =>
      value.includes(getPhotoId(target)),
    );
    assert(isStored, `Invariant 2: compression of ${target} started before a stored draft referred to it`);
  }
}

/** Runs after each step. `isRestored` is true if the app has just read its drafts from storage. */
export function assertStateInvariants(simulation, isRestored) {
  for (const expectedDraft of simulation.expectedDrafts.listDrafts()) {
    assertFilesExist(expectedDraft, simulation);
    if (expectedDraft.userId !== simulation.device.signedInUserId) continue;

    assertContentKept(expectedDraft, simulation, isRestored);
    assertSaveStatus(expectedDraft, simulation);
    assertBlockJustified(expectedDraft, simulation);
  }
}

function findSubmission({ userId, draftId }, { server }) {
  return server.submissions.find((item) => item.agentId === userId && item.draftId === draftId);
}

function assertContentKept(expectedDraft, { device }, isRestored) {
  const { draftId, versions } = expectedDraft;
  const draft = device.getDraft(draftId);
  const draftOrSubmission = draft ?? findSubmission(expectedDraft, device);
  const content = draftOrSubmission ? serializeContent(draftOrSubmission) : null;

  const allowedVersions = isRestored ? versions : versions.slice(-1);
  const version = allowedVersions.findLast(
    (item) => item.content === content && !(item.isQueued && draft?.queue.state === 'editing'),
  );
  assert(version, `Invariant 3: draft ${draftId} has ${content}, expected ${versions.at(-1).content}`);
  if (isRestored || device.getSaveStatus(draftId) === 'saved') expectedDraft.versions = [version];
}

function assertSaveStatus({ draftId }, { device }) {
  const draft = device.getDraft(draftId);
  if (!draft || device.getSaveStatus(draftId) !== 'saved') return;

  const storedDraft = device.readStoredDraft(draftId);
  const isStored =
    storedDraft?.queue.state === draft.queue.state &&
    serializeContent(storedDraft) === serializeContent(draft);
  assert(isStored, `Invariant 1: draft ${draftId} shows "Saved", but storage holds another value`);
}

function assertFilesExist({ userId, draftId }, { device, lostPhotoKeys }) {
  const photoStates = device.readStoredDraft(draftId, userId)?.photoStates ?? {};

  for (const [photoKey, state] of Object.entries(photoStates)) {
    if (state === 'inherited' || lostPhotoKeys.has(photoKey)) continue;
    const { original, full, thumbnail } = getPhotoFileNames(photoKey);
    const fileNames = state === 'captured' ? [original] : [full, thumbnail];
    const hasFiles = fileNames.every((fileName) => device.photoFileStore.contentsByFileName.has(fileName));
    assert(hasFiles, `Invariant 2: stored draft ${draftId} refers to a deleted file of ${photoKey}`);
  }
}

function assertBlockJustified(expectedDraft, { device, changedJobIds, lostPhotoKeys }) {
  const draft = device.getDraft(expectedDraft.draftId);
  if (draft?.queue.state !== 'blocked') return;

  const { reason } = draft.queue;
  const isJustified =
    reason === 'photoFileMissing'
      ? draft.inspection.photos.some((photo) => lostPhotoKeys.has(photo.key))
      : reason === 'jobChanged' && changedJobIds.has(draft.job.id) && !findSubmission(expectedDraft, device);
  assert(isJustified, `Invariant 4: draft ${draft.id} is blocked with the false reason ${reason}`);
}
