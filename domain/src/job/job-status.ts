import { z } from 'zod';

export const jobStatusSchema = z.enum([
  'requested',
  'scheduled',
  'assigned',
  'inspecting',
  'submitted',
  'reviewed',
  'approved',
  'purchased',
  'closed',
  'rejected',
  'lost',
  'cancelled',
]);
export type JobStatus = z.infer<typeof jobStatusSchema>;
export const JOB_STATUSES = jobStatusSchema.options;

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  assigned: 'Assigned',
  inspecting: 'Inspecting',
  submitted: 'Submitted',
  reviewed: 'Reviewed',
  approved: 'Approved',
  purchased: 'Purchased',
  closed: 'Closed',
  rejected: 'Rejected',
  lost: 'Lost',
  cancelled: 'Cancelled',
};
