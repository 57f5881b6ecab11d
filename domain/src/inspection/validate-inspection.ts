import { CHECKLIST_GROUPS, listItemsWithMark, type ChecklistGroup } from './checklist';
import { CHECKLIST_ITEM_KEYS, type ChecklistItemKey } from './checklist-items';
import { getVisibleNotes } from './convert-inspection';
import { defectDescriptionSchema } from './defect';
import type { InspectionInput } from './inspection';
import { getOdometerError } from './odometer';
import { REQUIRED_PHOTO_SLOTS, type RequiredPhotoSlot } from './photo';
import { hasValidCheckDigit, vinSchema } from './vin';
import { longTextSchema, shortTextSchema } from '../common/field-schemas';
import { MAX_DEFECT_COUNT, MAX_PHOTO_COUNT } from '../common/limits';

export type InspectionError =
  | { code: 'invalidVin' | 'invalidOdometer'; message: string }
  | { code: 'vinCheckDigitFailed' | 'plateTooLong' | 'colourTooLong' }
  | { code: 'checklistIncomplete'; groupKey: ChecklistGroup['key']; unsetCount: number }
  | { code: 'failNoteMissing' | 'failDefectMissing' | 'noteTooLong'; itemKey: ChecklistItemKey }
  | { code: 'invalidDefectDescription' | 'defectPhotoMissing'; defectId: string }
  | { code: 'photoMissing'; slot: RequiredPhotoSlot }
  | { code: 'tooManyDefects' | 'tooManyPhotos' | 'duplicatePhoto' }
  | { code: 'gradeMissing' | 'gradeAWithMajorDefect' };

/** Lists everything that prevents a submit, in the order of the editor's sections. */
export function validateInspection(inspection: InspectionInput): InspectionError[] {
  return [
    ...validateVehicle(inspection),
    ...validateChecklist(inspection),
    ...validateDefects(inspection),
    ...validatePhotos(inspection),
    ...validateGrade(inspection),
  ];
}

export function validateVehicle(inspection: InspectionInput): InspectionError[] {
  const errors = validateVin(inspection);

  const odometerError = getOdometerError(inspection.odometerText, inspection.odometerUnit);
  if (odometerError) errors.push({ code: 'invalidOdometer', message: odometerError });
  if (!shortTextSchema.safeParse(inspection.plate).success) errors.push({ code: 'plateTooLong' });
  if (!shortTextSchema.safeParse(inspection.colour).success) errors.push({ code: 'colourTooLong' });
  return errors;
}

function validateVin({ vin, overriddenVin }: InspectionInput): InspectionError[] {
  const result = vinSchema.safeParse(vin);
  if (!result.success) return result.error.issues.map(({ message }) => ({ code: 'invalidVin', message }));
  return hasValidCheckDigit(result.data) || result.data === overriddenVin
    ? []
    : [{ code: 'vinCheckDigitFailed' }];
}

export function validateChecklist(inspection: InspectionInput): InspectionError[] {
  const { checklist, defects } = inspection;
  const notes = getVisibleNotes(inspection);
  const errors: InspectionError[] = [];

  for (const group of CHECKLIST_GROUPS) {
    const unsetCount = listItemsWithMark(checklist, undefined, group.itemKeys).length;
    if (unsetCount > 0) errors.push({ code: 'checklistIncomplete', groupKey: group.key, unsetCount });
  }
  for (const itemKey of listItemsWithMark(checklist, 'fail')) {
    const hasLinkedDefect = defects.some((defect) => defect.checklistItemKeys.includes(itemKey));
    if (!notes[itemKey]) errors.push({ code: 'failNoteMissing', itemKey });
    if (!hasLinkedDefect) errors.push({ code: 'failDefectMissing', itemKey });
  }
  for (const itemKey of CHECKLIST_ITEM_KEYS) {
    const note = notes[itemKey];
    if (note && !longTextSchema.safeParse(note).success) errors.push({ code: 'noteTooLong', itemKey });
  }
  return errors;
}

function validateDefects({ defects, photos }: InspectionInput): InspectionError[] {
  if (defects.length > MAX_DEFECT_COUNT) return [{ code: 'tooManyDefects' }];

  const knownPhotoKeys = new Set(photos.map((photo) => photo.key));
  const errors: InspectionError[] = [];
  for (const { id: defectId, description, photoKeys } of defects) {
    const hasPhotos = photoKeys.length > 0 && photoKeys.every((key) => knownPhotoKeys.has(key));
    if (!defectDescriptionSchema.safeParse(description).success) {
      errors.push({ code: 'invalidDefectDescription', defectId });
    }
    if (!hasPhotos) errors.push({ code: 'defectPhotoMissing', defectId });
  }
  return errors;
}

function validatePhotos({ defects, photos }: InspectionInput): InspectionError[] {
  const errors = listMissingPhotoSlots(photos).map((slot): InspectionError => ({
    code: 'photoMissing',
    slot,
  }));

  if (photos.length > MAX_PHOTO_COUNT) errors.push({ code: 'tooManyPhotos' });
  if (
    hasDuplicates(photos.map(({ key }) => key)) ||
    hasDuplicates(defects.flatMap(({ photoKeys }) => photoKeys))
  ) {
    errors.push({ code: 'duplicatePhoto' });
  }
  return errors;
}

export function listMissingPhotoSlots(photos: InspectionInput['photos']): RequiredPhotoSlot[] {
  return REQUIRED_PHOTO_SLOTS.filter((slot) => !photos.some((photo) => photo.slot === slot));
}

export function validateGrade({
  grade,
  defects,
}: Pick<InspectionInput, 'grade' | 'defects'>): InspectionError[] {
  if (grade === null) return [{ code: 'gradeMissing' }];

  const hasMajorDefect = defects.some((defect) => defect.severity === 'major');
  return grade === 'A' && hasMajorDefect ? [{ code: 'gradeAWithMajorDefect' }] : [];
}

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}
