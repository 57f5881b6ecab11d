import { createDraft } from './create-draft';
import { countPendingPhotos } from './draft-photos';
import { validateDraft } from './validate-draft';
import { buildDefect, buildSubmittedInspection } from '../../../../tests/support/factories/inspection';
import { buildJob } from '../../../../tests/support/factories/job';

const RETURNED_JOB = buildJob({ status: 'inspecting', revision: 2 });

it.each([
  ['assigned', true],
  ['inspecting', false],
])('sets isStartPending for a job in status %s to %s', (status, expected) => {
  expect(createDraft(buildJob({ status }), null).isStartPending).toBe(expected);
});

it('prefills a returned inspection as a valid draft', () => {
  const defects = [buildDefect()];

  const draft = createDraft(RETURNED_JOB, buildSubmittedInspection({ defects }));

  expect(draft.inspection.defects).toEqual(defects);
  expect(validateDraft(draft)).toEqual([]);
});

it('has no pending upload for the photos of a returned inspection', () => {
  expect(countPendingPhotos(createDraft(RETURNED_JOB, buildSubmittedInspection()))).toBe(0);
});
