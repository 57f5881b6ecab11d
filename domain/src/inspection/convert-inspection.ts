import { CHECKLIST_ITEM_KEYS } from './checklist-items';
import { estimateRepairs } from './defect';
import {
  inspectionInputSchema,
  inspectionSchema,
  type Inspection,
  type InspectionInput,
  type InspectionSummary,
} from './inspection';
import { convertToKm, odometerInputSchema } from './odometer';
import { findCoverPhoto } from './photo';
import { hasValidCheckDigit, vinSchema } from './vin';
import { formatInteger } from '../common/format-number';

type Submission = Pick<Inspection, 'jobId' | 'revision' | 'agentId' | 'agentName' | 'submittedAt'>;

/** Builds the stored revision from an `input` that passed `validateInspection` and whose photos are uploaded. */
export function createInspection(input: InspectionInput, submission: Submission): Inspection {
  const vin = vinSchema.parse(input.vin);
  const odometerReading = odometerInputSchema.parse(input.odometerText);

  return inspectionSchema.parse({
    ...input,
    ...submission,
    vin,
    isVinOverridden: !hasValidCheckDigit(vin),
    plate: input.plate.trim().toUpperCase(),
    colour: input.colour.trim(),
    odometerReading,
    odometerKm: convertToKm(odometerReading, input.odometerUnit),
    checklistNotes: getVisibleNotes(input),
    defects: input.defects.map((defect) => ({ ...defect, description: defect.description.trim() })),
    photos: input.photos.map((photo) => ({ ...photo, uploaded: true })),
  });
}

/** The editor keeps but hides the note of an item changed to OK, so that a wrong tap loses no text. */
export function getVisibleNotes({
  checklist,
  checklistNotes,
}: InspectionInput): Inspection['checklistNotes'] {
  const visibleNotes: Inspection['checklistNotes'] = {};
  for (const itemKey of CHECKLIST_ITEM_KEYS) {
    const mark = checklist[itemKey];
    const note = checklistNotes[itemKey]?.trim();
    if (note && (mark === 'attention' || mark === 'fail')) visibleNotes[itemKey] = note;
  }
  return visibleNotes;
}

/** Prefills the editor from a returned revision. */
export function createInspectionInput(inspection: Inspection): InspectionInput {
  return inspectionInputSchema.parse({
    ...inspection,
    overriddenVin: inspection.isVinOverridden ? inspection.vin : null,
    odometerText: formatInteger(inspection.odometerReading),
  });
}

export function summarizeInspection(inspection: Inspection): InspectionSummary {
  return {
    revision: inspection.revision,
    vin: inspection.vin,
    plate: inspection.plate,
    grade: inspection.grade,
    odometerKm: inspection.odometerKm,
    defectCount: inspection.defects.length,
    ...estimateRepairs(inspection.defects),
    coverPhotoKey: findCoverPhoto(inspection.photos)?.key ?? null,
  };
}
