import { createInspectionInput, EMPTY_INSPECTION_INPUT, type Inspection, type Job } from '@lotmark/domain';

import { DRAFT_SCHEMA_VERSION, getDraftId, jobHeaderSchema, type Draft } from './draft';

/** `returnedInspection` is the previous revision of a returned job, or null for revision 1. */
export function createDraft(job: Job, returnedInspection: Inspection | null): Draft {
  const inspection = returnedInspection ? createInspectionInput(returnedInspection) : EMPTY_INSPECTION_INPUT;

  return {
    schemaVersion: DRAFT_SCHEMA_VERSION,
    id: getDraftId(job),
    job: jobHeaderSchema.parse(job),
    baseVersion: job.version,
    isStartPending: job.status === 'assigned',
    queue: { state: 'editing' },
    section: 'vehicle',
    inspection,
    defectForm: null,
    photoStates: Object.fromEntries(inspection.photos.map((photo) => [photo.key, 'inherited'])),
    deletedPhotoKeys: [],
  };
}
