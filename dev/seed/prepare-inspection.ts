import { randomUUID } from 'node:crypto';

import {
  CHECKLIST_ITEM_KEYS,
  REQUIRED_PHOTO_SLOTS,
  suggestGrade,
  type Defect,
  type InspectionInput,
  type Photo,
  type PhotoSlot,
} from '@lotmark/domain';

import type { SampleCar } from './sample-job';
import { SAMPLE_PHOTO_SIZE, uploadSamplePhoto } from './upload-sample-photo';

/** Uploads the pictures of `car` and returns the inspection that refers to them. */
export async function prepareInspection(
  jobId: string,
  car: SampleCar,
  takenAt: Date,
): Promise<InspectionInput> {
  const photos: Photo[] = [];
  const defects: Defect[] = [];

  async function addPhoto(slot: PhotoSlot, pictureName: string): Promise<string> {
    const key = await uploadSamplePhoto(jobId, pictureName, car);
    photos.push({ key, slot, takenAt: takenAt.toISOString(), ...SAMPLE_PHOTO_SIZE });
    return key;
  }

  for (const slot of REQUIRED_PHOTO_SLOTS) await addPhoto(slot, slot);
  for (const { failedItemKey, ...defect } of car.defects) {
    defects.push({
      ...defect,
      id: randomUUID(),
      photoKeys: [await addPhoto('defect', `defect-${defect.type}`)],
      checklistItemKeys: failedItemKey ? [failedItemKey] : [],
    });
  }

  const { checklist, checklistNotes } = fillChecklist(car);
  return {
    vin: car.vin,
    overriddenVin: car.vin,
    plate: car.plate,
    odometerText: String(car.odometerReading),
    odometerUnit: car.odometerUnit,
    colour: car.colour,
    fuel: car.fuel,
    checklist,
    checklistNotes,
    defects,
    photos,
    grade: suggestGrade(checklist, defects),
  };
}

function fillChecklist(car: SampleCar): Pick<InspectionInput, 'checklist' | 'checklistNotes'> {
  const checklist: InspectionInput['checklist'] = {};
  const checklistNotes = { ...car.attentionNotes };

  for (const itemKey of CHECKLIST_ITEM_KEYS) {
    checklist[itemKey] = itemKey in car.attentionNotes ? 'attention' : 'ok';
  }
  for (const { failedItemKey, description } of car.defects) {
    if (!failedItemKey) continue;
    checklist[failedItemKey] = 'fail';
    checklistNotes[failedItemKey] = description;
  }
  return { checklist, checklistNotes };
}
