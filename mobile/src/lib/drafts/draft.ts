import {
  checklistItemKeySchema,
  defectLocationSchema,
  defectTypeSchema,
  idSchema,
  inspectionInputSchema,
  jobSchema,
  severitySchema,
  timestampSchema,
} from '@lotmark/domain';
import { z } from 'zod';

/** Stored drafts must open in every later release: a change of shape needs a new version and a migration. */
export const DRAFT_SCHEMA_VERSION = 1;

const editorSectionSchema = z.enum(['vehicle', 'checklist', 'defects', 'photos', 'grade']);
export type EditorSection = z.infer<typeof editorSectionSchema>;
export const EDITOR_SECTIONS = editorSectionSchema.options;

const photoStateSchema = z.enum([
  'captured',
  'compressed',
  'uploaded',
  /** Uploaded with an earlier revision, so this device has no file. */
  'inherited',
  /** The file disappeared before it was uploaded. */
  'fileMissing',
]);
export type PhotoState = z.infer<typeof photoStateSchema>;

const blockReasonSchema = z.enum(['jobChanged', 'photoFileMissing', 'inspectionRefused']);
export type BlockReason = z.infer<typeof blockReasonSchema>;

const queueSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('editing') }),
  z.object({ state: z.literal('queued'), queuedAt: timestampSchema }),
  /** `inspection` and `baseVersion` are frozen, so that every resend has the same payload. */
  z.object({ state: z.literal('submitting'), queuedAt: timestampSchema, requestId: z.string() }),
  z.object({ state: z.literal('blocked'), reason: blockReasonSchema }),
]);

const storedDefectFormSchema = z.object({
  defectId: idSchema,
  checklistItemKeys: z.array(checklistItemKeySchema),
  values: z.object({
    location: defectLocationSchema.nullable(),
    type: defectTypeSchema.nullable(),
    severity: severitySchema.nullable(),
    description: z.string(),
    photoKeys: z.array(z.string()),
    /** The typed text. */
    estimatedCostCents: z.string(),
  }),
});
export type DefectForm = z.infer<typeof storedDefectFormSchema>;

/** Enough of the job to show a draft whose job the user can no longer read. */
export const jobHeaderSchema = jobSchema.pick({
  id: true,
  revision: true,
  make: true,
  model: true,
  sourceType: true,
  sourceName: true,
  lotOrStock: true,
  currency: true,
  returnReason: true,
});
export type JobHeader = z.infer<typeof jobHeaderSchema>;

export const draftSchema = z.object({
  schemaVersion: z.literal(DRAFT_SCHEMA_VERSION),
  id: z.string(),
  job: jobHeaderSchema,
  /** The job version that the submit carries. */
  baseVersion: z.int(),
  isStartPending: z.boolean(),
  queue: queueSchema,
  section: editorSectionSchema,
  inspection: inspectionInputSchema,
  /** An open or unfinished defect form. Its photos are already in `inspection.photos`. */
  defectForm: storedDefectFormSchema.nullable(),
  photoStates: z.record(z.string(), photoStateSchema),
  /** Deleted photos that may have reached the bucket. */
  deletedPhotoKeys: z.array(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

export function getDraftId({ id, revision }: Pick<JobHeader, 'id' | 'revision'>): string {
  return `${id}/${revision}`;
}

/** When the user tapped Submit, or null unless the draft is queued or submitting. */
export function getQueuedAt({ queue }: Draft): string | null {
  return queue.state === 'queued' || queue.state === 'submitting' ? queue.queuedAt : null;
}
