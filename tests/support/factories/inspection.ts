import { randomUUID } from 'node:crypto';

import {
  CHECKLIST_ITEM_KEYS,
  createInspection,
  createPhotoKey,
  EMPTY_INSPECTION_INPUT,
  REQUIRED_PHOTO_SLOTS,
} from '@lotmark/domain';

export const VALID_VIN = 'JM1GL1VM6K1503214';
export const VIN_WITH_FAILED_CHECK_DIGIT = 'WVWZZZ1KZAW000001';

export function buildPhoto({ jobId = 'job-1', ...overrides } = {}) {
  return {
    key: createPhotoKey(jobId, randomUUID()),
    slot: 'other',
    takenAt: '2027-01-08T10:00:00.000Z',
    width: 1600,
    height: 1200,
    ...overrides,
  };
}

export function buildDefect({ jobId = 'job-1', ...overrides } = {}) {
  return {
    id: randomUUID(),
    location: 'leftFrontDoor',
    type: 'dent',
    severity: 'moderate',
    description: 'Palm-sized dent below the handle',
    estimatedCostCents: 28_000,
    photoKeys: [createPhotoKey(jobId, randomUUID())],
    checklistItemKeys: [],
    ...overrides,
  };
}

export function buildChecklist(overrides = {}) {
  return { ...Object.fromEntries(CHECKLIST_ITEM_KEYS.map((itemKey) => [itemKey, 'ok'])), ...overrides };
}

/** A valid inspection input, with a photo record for each required slot and each defect photo. */
export function buildInspection({ jobId = 'job-1', defects = [], ...overrides } = {}) {
  return {
    ...EMPTY_INSPECTION_INPUT,
    vin: VALID_VIN,
    plate: 'KX 482 TD',
    odometerText: '48,210',
    colour: 'Blue',
    fuel: 'petrol',
    checklist: buildChecklist(),
    defects,
    photos: [
      ...REQUIRED_PHOTO_SLOTS.map((slot) => buildPhoto({ jobId, slot })),
      ...defects.flatMap((defect) => defect.photoKeys.map((key) => buildPhoto({ key, slot: 'defect' }))),
    ],
    grade: 'B',
    ...overrides,
  };
}

/** The stored revision that the server creates from `buildInspection(overrides)`. */
export function buildSubmittedInspection({ jobId = 'job-1', revision = 1, ...overrides } = {}) {
  return createInspection(buildInspection({ jobId, ...overrides }), {
    jobId,
    revision,
    agentId: 'agent-1',
    agentName: 'Sam Rivera',
    submittedAt: '2027-01-08T10:58:00.000Z',
  });
}
