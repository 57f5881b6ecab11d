import { getNextRole, isNextActor, ROLE_LABELS, type Job, type JobStatus, type User } from '@lotmark/domain';

import { formatDayAndTime } from '../format/format-date';
import { joinDetails } from '../format/format-text';

export const JOB_STAGES = ['Request', 'Inspect', 'Approve', 'Buy', 'Pay'];

const NEXT_STEPS: Partial<Record<JobStatus, string>> = {
  requested: 'Find a car and schedule its inspection',
  scheduled: 'Assign a sale agent',
  assigned: 'Inspect the car',
  inspecting: 'Finish the inspection',
  submitted: 'Review the inspection',
  reviewed: 'Approve or reject the purchase',
  approved: 'Buy the car and record the result',
  purchased: 'Record the payment',
};

/** The index in `JOB_STAGES` at which the job is or ended. A closed job is past the last stage. */
export function getStageIndex(job: Job): number {
  switch (job.status) {
    case 'requested':
    case 'scheduled':
      return 0;
    case 'assigned':
    case 'inspecting':
      return 1;
    case 'submitted':
    case 'reviewed':
    case 'rejected':
      return 2;
    case 'approved':
    case 'lost':
      return 3;
    case 'purchased':
      return 4;
    case 'closed':
      return JOB_STAGES.length;
    case 'cancelled':
      return getStageIndex({ ...job, status: inferStatusBeforeCancel(job) });
  }
}

function inferStatusBeforeCancel(job: Job): JobStatus {
  if (job.maxPriceCents !== null) return 'approved';
  if (job.inspectionSummary?.revision === job.revision) return 'submitted';
  return job.agentId === null ? 'requested' : 'assigned';
}

/** Who acts next and what they do, or null for a final status. */
export function describeNextStep(job: Job, viewer: User): { title: string; step: string } | null {
  const role = getNextRole(job.status);
  if (!role) return null;

  const appointment =
    job.status === 'assigned' &&
    job.scheduledAt &&
    joinDetails(formatDayAndTime(job.scheduledAt), job.location);
  const step = joinDetails(NEXT_STEPS[job.status], appointment);
  if (isNextActor(viewer, job)) return { title: 'Your turn', step };

  const personName =
    (role === 'saleAgent' && job.agentName) || (role === 'localManager' && job.localManagerName);
  return { title: `Next: ${personName || ROLE_LABELS[role]}`, step };
}
