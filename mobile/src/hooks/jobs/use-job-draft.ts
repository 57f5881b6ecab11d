import { findCoverPhoto, type Job } from '@lotmark/domain';

import { getDraftId, type Draft } from '../../lib/drafts/draft';
import { formatDraftProgress } from '../../lib/inspection/section-progress';
import { useDrafts } from '../drafts/use-drafts';

interface JobDraftSummary {
  /** Undefined if this phone has no draft of the job's current revision. */
  queueState: Draft['queue']['state'] | undefined;
  progressText: string | undefined;
  /** From the draft if it has one, otherwise from the last submitted revision. */
  coverPhotoKey: string | null | undefined;
  plate: string | undefined;
}

export function useJobDraft(job: Job): JobDraftSummary {
  return useDrafts((drafts) => {
    const draft = drafts[getDraftId(job)];
    return {
      queueState: draft?.queue.state,
      progressText: draft && formatDraftProgress(draft),
      coverPhotoKey:
        findCoverPhoto(draft?.inspection.photos ?? [])?.key ?? job.inspectionSummary?.coverPhotoKey,
      plate: draft?.inspection.plate.trim().toUpperCase() ?? job.inspectionSummary?.plate,
    };
  });
}
