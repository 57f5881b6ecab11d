import { createSearchTokens, type Job } from '@lotmark/domain';

import type { Draft } from '../drafts/draft';

/** Adds to `matches` the stored jobs whose VIN or plate is so far known only to a local draft. */
export function addDraftMatches(matches: Job[], token: string, storedJobs: Job[], drafts: Draft[]): Job[] {
  const draftJobIds = drafts
    .filter(({ inspection: { vin, plate } }) =>
      createSearchTokens({ vin, plate, lotOrStock: null }).includes(token),
    )
    .map((draft) => draft.job.id)
    .filter((jobId) => !matches.some((job) => job.id === jobId));

  return [...storedJobs.filter((job) => draftJobIds.includes(job.id)), ...matches];
}
