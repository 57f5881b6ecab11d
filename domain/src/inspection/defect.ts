import { z } from 'zod';

import { CHECKLIST_ITEM_KEYS, checklistItemKeySchema } from './checklist-items';
import { defectLocationSchema } from './defect-location';
import { photoKeySchema } from './photo';
import { createChoiceSchema, idSchema, longTextSchema } from '../common/field-schemas';
import { centsSchema, optionalMoneyInputSchema } from '../money/money-input';

const MIN_DESCRIPTION_LENGTH = 5;

export const defectTypeSchema = z.enum([
  'scratch',
  'dent',
  'rust',
  'crack',
  'missingPart',
  'mechanical',
  'other',
]);
export type DefectType = z.infer<typeof defectTypeSchema>;
export const DEFECT_TYPES = defectTypeSchema.options;

export const DEFECT_TYPE_LABELS: Record<DefectType, string> = {
  scratch: 'Scratch',
  dent: 'Dent',
  rust: 'Rust',
  crack: 'Crack',
  missingPart: 'Missing part',
  mechanical: 'Mechanical',
  other: 'Other',
};

export const severitySchema = z.enum(['minor', 'moderate', 'major']);
export type Severity = z.infer<typeof severitySchema>;
/** In ascending order. */
export const SEVERITIES = severitySchema.options;
export const SEVERITY_LABELS: Record<Severity, string> = {
  minor: 'Minor',
  moderate: 'Moderate',
  major: 'Major',
};

export const defectSchema = z.object({
  id: idSchema,
  location: defectLocationSchema,
  type: defectTypeSchema,
  severity: severitySchema,
  description: z.string(),
  estimatedCostCents: centsSchema.nullable(),
  photoKeys: z.array(photoKeySchema),
  checklistItemKeys: z.array(checklistItemKeySchema).max(CHECKLIST_ITEM_KEYS.length),
});
export type Defect = z.infer<typeof defectSchema>;

export const defectDescriptionSchema = longTextSchema.min(
  MIN_DESCRIPTION_LENGTH,
  `Describe the defect in at least ${MIN_DESCRIPTION_LENGTH} characters`,
);

export const defectFormSchema = z.object({
  location: createChoiceSchema(defectLocationSchema, 'Choose where the defect is'),
  type: createChoiceSchema(defectTypeSchema, 'Choose the type'),
  severity: createChoiceSchema(severitySchema, 'Choose the severity'),
  description: defectDescriptionSchema,
  photoKeys: z.array(photoKeySchema).min(1, 'Take at least one photo'),
  estimatedCostCents: optionalMoneyInputSchema,
});
export type DefectFormInput = z.input<typeof defectFormSchema>;
export type DefectFormOutput = z.output<typeof defectFormSchema>;

export interface RepairEstimate {
  repairTotalCents: number;
  /** The defects that the total does not cover. */
  unestimatedDefectCount: number;
}

export function estimateRepairs(defects: Defect[]): RepairEstimate {
  return {
    repairTotalCents: defects.reduce((total, defect) => total + (defect.estimatedCostCents ?? 0), 0),
    unestimatedDefectCount: defects.filter((defect) => defect.estimatedCostCents === null).length,
  };
}
