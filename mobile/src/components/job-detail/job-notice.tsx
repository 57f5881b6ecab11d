import {
  formatMoney,
  getOverrunCents,
  getPurchaseResultLabel,
  isJobReturned,
  type Job,
} from '@lotmark/domain';
import type { ReactElement } from 'react';

import { Banner } from '../common/feedback/banner';
import { EVENT_BADGES } from '../jobs/badges';

/** Why the job was returned, rejected, lost or cancelled, or by how much it overran. */
export function JobNotice({ job }: { job: Job }): ReactElement | null {
  const overrunCents = getOverrunCents(job, job.finalPriceCents ?? 0);

  if (isJobReturned(job))
    return (
      <Banner
        {...EVENT_BADGES.inspectionReturned}
        title={`Returned for revision ${job.revision}`}
        message={job.returnReason}
      />
    );
  if (job.status === 'rejected')
    return <Banner {...EVENT_BADGES.rejected} title="Why it was rejected" message={job.rejectReason} />;
  if (job.status === 'lost')
    return <Banner {...EVENT_BADGES.lost} title="Why it was lost" message={job.lostNote} />;
  if (job.status === 'cancelled')
    return <Banner {...EVENT_BADGES.cancelled} title="Why it was cancelled" message={job.cancelReason} />;
  if (overrunCents > 0)
    return (
      <Banner
        {...EVENT_BADGES.overrun}
        title={`${getPurchaseResultLabel(job)} at ${formatMoney(overrunCents, job.currency)} above the maximum`}
      />
    );
  return null;
}
