import { randomUUID } from 'node:crypto';

import {
  CHECKLIST_ITEM_KEYS,
  MAX_AMOUNT_CENTS,
  MAX_DEFECT_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_SHORT_TEXT_LENGTH,
} from '@lotmark/domain';

import { createDraft } from '../../mobile/src/lib/drafts/create-draft';
import { validateDraft } from '../../mobile/src/lib/drafts/validate-draft';
import { inspectCar } from '../support/drafts/fill-draft';
import { flushDeviceCalls, setUpDevice, waitForSync } from '../support/drafts/set-up-device';
import { CAPTURE_URI } from '../support/drafts/set-up-editor';
import { buildDefect, buildSubmittedInspection } from '../support/factories/inspection';
import { buildJob } from '../support/factories/job';

// Each of these characters takes 3 bytes in UTF-8, the most per UTF-16 code unit.
const SHORT_TEXT = '車'.repeat(MAX_SHORT_TEXT_LENGTH);
const LONG_TEXT = '傷'.repeat(MAX_LONG_TEXT_LENGTH);

jest.useFakeTimers();

async function addLargestDefect(editor) {
  editor.openDefectForm({ id: randomUUID(), checklistItemKeys: CHECKLIST_ITEM_KEYS });
  const photoKeys = [await editor.addCapture(CAPTURE_URI, 'defect')];
  editor.saveDefectForm(
    buildDefect({ description: LONG_TEXT, estimatedCostCents: MAX_AMOUNT_CENTS, photoKeys }),
  );
}

/** The device's storage has the limits of AsyncStorage on Android. */
async function setUpLargestInspection() {
  const job = buildJob({ id: randomUUID() });
  const device = await setUpDevice({ jobs: [job], isOnline: false });
  const { draftId, editor } = await inspectCar(device.manager, job, MAX_PHOTO_COUNT - MAX_DEFECT_COUNT);

  editor.setFields({ plate: SHORT_TEXT, colour: SHORT_TEXT });
  editor.markItems(CHECKLIST_ITEM_KEYS, 'fail');
  for (const itemKey of CHECKLIST_ITEM_KEYS) editor.setNote(itemKey, LONG_TEXT);
  for (let index = 0; index < MAX_DEFECT_COUNT; index += 1) await addLargestDefect(editor);
  await flushDeviceCalls();
  return { device, editor, job, draft: device.getDraft(draftId) };
}

it('saves the largest inspection and reopens it after a kill', async () => {
  const { device, draft } = await setUpLargestInspection();

  await device.restart();

  expect(device.getDraft(draft.id)).toEqual(draft);
});

it('submits the largest inspection with every photo', async () => {
  const { device, editor, draft } = await setUpLargestInspection();

  editor.submit();
  device.setOnline(true);
  await waitForSync();

  expect(device.server.submissions.map((submission) => submission.inspection)).toEqual([draft.inspection]);
  expect(device.server.objectsByKey.size).toBe(2 * MAX_PHOTO_COUNT);
});

it('saves the largest inspection again when it is returned', async () => {
  const { device, job, draft } = await setUpLargestInspection();
  const returnedJob = { ...job, status: 'inspecting', revision: 2, returnReason: LONG_TEXT };
  const returnedDraft = createDraft(returnedJob, buildSubmittedInspection(draft.inspection));

  device.manager.store.addDraft(returnedDraft);
  await flushDeviceCalls();

  expect(device.readStoredDraft(returnedDraft.id).inspection.defects).toEqual(draft.inspection.defects);
});

it('refuses one photo past the limit', async () => {
  const { device, editor, draft } = await setUpLargestInspection();

  await editor.addCapture(CAPTURE_URI, 'other');

  expect(validateDraft(device.getDraft(draft.id))).toEqual([{ code: 'tooManyPhotos' }]);
});

it('refuses one defect past the limit', async () => {
  const { device, editor, draft } = await setUpLargestInspection();
  editor.deletePhoto(draft.inspection.photos.find((photo) => photo.slot === 'other').key);

  await addLargestDefect(editor);

  expect(validateDraft(device.getDraft(draft.id))).toEqual([{ code: 'tooManyDefects' }]);
});
