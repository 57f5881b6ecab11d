import { randomUUID } from 'node:crypto';

import {
  CHECKLIST_ITEM_KEYS,
  convertToKm,
  createPhotoKey,
  getThumbnailKey,
  REQUIRED_PHOTO_SLOTS,
  suggestGrade,
  THUMBNAIL_LONG_SIDE_PX,
  type CallFunction,
  type Defect,
  type InspectionInput,
  type Photo,
  type PhotoSlot,
} from '@lotmark/domain';
import sharp from 'sharp';

import type { SampleCar } from './sample-job';
import { uploadMedia } from './upload-media';
import { renderSamplePhoto } from '../sample-vehicle/render-sample-photo';

/** Smaller than a real photo, because rasterizing takes most of the seed's time. */
const PHOTO_SIZE = { width: 880, height: 660 };

const PAINT_COLOURS: Record<SampleCar['colour'], string> = {
  Black: '#1C2027',
  Blue: '#1E4FA3',
  Green: '#1F5C45',
  Grey: '#4B5563',
  Red: '#B3202A',
  Silver: '#AEB6C2',
  White: '#ECEFF3',
};

/** Uploads the pictures of `car` and returns the inspection that refers to them. */
export async function prepareInspection(
  callAsAgent: CallFunction,
  jobId: string,
  car: SampleCar,
  takenAt: Date,
): Promise<InspectionInput> {
  const vehicle = {
    paintColour: PAINT_COLOURS[car.colour],
    odometerKm: convertToKm(car.odometerReading, car.odometerUnit),
  };
  const photos: Photo[] = [];
  const defects: Defect[] = [];

  async function addPhoto(slot: PhotoSlot, pictureName: string): Promise<string> {
    const key = createPhotoKey(jobId, randomUUID());
    const jpeg = await renderSamplePhoto(pictureName, vehicle, PHOTO_SIZE.width);
    const thumbnail = await sharp(jpeg).resize(THUMBNAIL_LONG_SIDE_PX).toBuffer();
    await uploadMedia(callAsAgent, key, jpeg);
    await uploadMedia(callAsAgent, getThumbnailKey(key), thumbnail);
    photos.push({ key, slot, takenAt: takenAt.toISOString(), ...PHOTO_SIZE });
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
