import { z } from 'zod';

import { checklistNotesSchema, checklistSchema } from './checklist';
import { defectSchema } from './defect';
import { fuelSchema } from './fuel';
import { gradeSchema } from './grade';
import { odometerUnitSchema } from './odometer';
import { photoKeySchema, photoSchema } from './photo';
import { idSchema, timestampSchema } from '../common/field-schemas';

/**
 * An inspection as the agent typed it. The schema checks only the shape, so an unfinished or over-long
 * draft always parses; `validateInspection` holds the rules and limits.
 */
export const inspectionInputSchema = z.object({
  vin: z.string(),
  /** The normalized VIN whose failed check digit the agent accepted. It has no effect on any other VIN. */
  overriddenVin: z.string().nullable(),
  plate: z.string(),
  odometerText: z.string(),
  odometerUnit: odometerUnitSchema,
  colour: z.string(),
  fuel: fuelSchema.nullable(),
  checklist: checklistSchema,
  checklistNotes: checklistNotesSchema,
  defects: z.array(defectSchema),
  photos: z.array(photoSchema),
  grade: gradeSchema.nullable(),
});
export type InspectionInput = z.infer<typeof inspectionInputSchema>;

/** A submitted revision: the immutable document `jobs/{jobId}/inspections/{revision}`. */
export const inspectionSchema = inspectionInputSchema
  .omit({ overriddenVin: true, odometerText: true })
  .extend({
    jobId: idSchema,
    revision: z.int().positive(),
    agentId: idSchema,
    agentName: z.string(),
    submittedAt: timestampSchema,
    isVinOverridden: z.boolean(),
    /** In `odometerUnit`. */
    odometerReading: z.int(),
    odometerKm: z.int(),
    photos: z.array(photoSchema.extend({ uploaded: z.boolean() })),
    grade: gradeSchema,
  });
export type Inspection = z.infer<typeof inspectionSchema>;

/** The part of the latest submitted revision that the job document carries for cards and forms. */
export const inspectionSummarySchema = inspectionSchema
  .pick({ revision: true, vin: true, plate: true, grade: true, odometerKm: true })
  .extend({
    defectCount: z.int(),
    repairTotalCents: z.int(),
    unestimatedDefectCount: z.int(),
    coverPhotoKey: photoKeySchema.nullable(),
  });
export type InspectionSummary = z.infer<typeof inspectionSummarySchema>;

export const EMPTY_INSPECTION_INPUT: InspectionInput = {
  vin: '',
  overriddenVin: null,
  plate: '',
  odometerText: '',
  odometerUnit: 'km',
  colour: '',
  fuel: null,
  checklist: {},
  checklistNotes: {},
  defects: [],
  photos: [],
  grade: null,
};
