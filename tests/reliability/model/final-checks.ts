import assert from 'node:assert/strict';

import { getThumbnailKey } from '@lotmark/domain';

import { getQueuedAt } from '../../../mobile/src/lib/drafts/draft';
import { listPhotoKeysInState } from '../../../mobile/src/lib/drafts/draft-photos';
import { getPhotoId } from '../../../mobile/src/lib/drafts/photo-file-names';

/** The photos and queued drafts of the signed-in user that have not reached the server. */
export function listUnsentItems(device) {
  const drafts = device.manager.store.listDrafts().filter((draft) => draft.queue.state !== 'blocked');
  return {
    photoKeys: drafts.flatMap((draft) => listPhotoKeysInState(draft, 'captured', 'compressed')),
    drafts: drafts.filter((draft) => getQueuedAt(draft) !== null),
  };
}

/** True if everything is sent, except `failingPhotoKey` and the draft that waits for it. */
export function isEverythingSent(device, failingPhotoKey) {
  const { photoKeys, drafts } = listUnsentItems(device);
  return (
    photoKeys.every((photoKey) => photoKey === failingPhotoKey) &&
    drafts.every((draft) => failingPhotoKey in draft.photoStates)
  );
}

export function assertSubmissionsComplete({ submissions, objectsByKey }) {
  const draftIds = submissions.map((submission) => submission.draftId);
  assert(new Set(draftIds).size === draftIds.length, `Invariant 4: duplicate submit among ${draftIds}`);

  for (const { key, slot } of submissions.flatMap(({ inspection }) => inspection.photos)) {
    assert.equal(objectsByKey.get(key), `full size of memory://cache/${slot}.jpg`);
    assert.equal(objectsByKey.get(getThumbnailKey(key)), `thumbnail of memory://cache/${slot}.jpg`);
  }
}

export function assertNoOrphanedFiles(device) {
  const storedText = [...device.storage.valuesByKey.values()].join();
  const orphanedFileNames = device.listFileNames().filter((name) => !storedText.includes(getPhotoId(name)));
  assert(orphanedFileNames.length === 0, `No stored draft refers to the files ${orphanedFileNames}`);
}
