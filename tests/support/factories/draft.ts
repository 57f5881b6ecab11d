import { buildInspection } from './inspection';
import { buildJob } from './job';
import { createDraft } from '../../../mobile/src/lib/drafts/create-draft';

export const QUEUED = { state: 'queued', queuedAt: '2027-01-08T10:58:00.000Z' };
export const SUBMITTING = { ...QUEUED, state: 'submitting', requestId: 'request-1' };
export const BLOCKED = { state: 'blocked', reason: 'jobChanged' };

/** A valid draft of a started job, with every photo in `photoState`. */
export function buildDraft({ jobId = 'job-1', photoState = 'uploaded', ...overrides } = {}) {
  const inspection = overrides.inspection ?? buildInspection({ jobId });
  return {
    ...createDraft(buildJob({ id: jobId, status: 'inspecting', version: 3 }), null),
    inspection,
    photoStates: Object.fromEntries(inspection.photos.map((photo) => [photo.key, photoState])),
    ...overrides,
  };
}
