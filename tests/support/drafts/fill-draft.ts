import { CHECKLIST_ITEM_KEYS, REQUIRED_PHOTO_SLOTS } from '@lotmark/domain';

import { createDraft } from '../../../mobile/src/lib/drafts/create-draft';
import { VALID_VIN } from '../factories/inspection';

/** Taps "Start inspection" and fills in everything that Submit requires, except the photos. */
export function startFilledDraft(manager, job, returnedInspection = null) {
  const draft = createDraft(job, returnedInspection);
  manager.store.addDraft(draft);

  const editor = manager.createEditor(draft.id);
  editor.setFields({ vin: VALID_VIN, odometerText: '48210', grade: 'B' });
  editor.markItems(CHECKLIST_ITEM_KEYS, 'ok');
  return { draftId: draft.id, editor };
}

/** The required slots first, then "Other". */
export function getPhotoSlot(photoIndex) {
  return REQUIRED_PHOTO_SLOTS[photoIndex] ?? 'other';
}

export function getCaptureUri(jobId, photoIndex) {
  return `memory://cache/${jobId}-${photoIndex}.jpg`;
}

/** Makes a complete inspection of `job`, up to but not including Submit. */
export async function inspectCar(manager, job, photoCount = REQUIRED_PHOTO_SLOTS.length) {
  const { draftId, editor } = startFilledDraft(manager, job);
  const photoKeys = [];
  for (let index = 0; index < photoCount; index += 1) {
    photoKeys.push(await editor.addCapture(getCaptureUri(job.id, index), getPhotoSlot(index)));
  }
  return { draftId, editor, photoKeys };
}
