import type { Job } from './job';
import { JOB_STATUSES, type JobStatus } from './job-status';
import { canViewJob } from './visibility';
import type { Role } from '../user/role';
import type { Actor } from '../user/user';

export const JOB_ACTIONS = [
  'schedule',
  'assign',
  'reassign',
  'startInspection',
  'submitInspection',
  'acceptInspection',
  'returnInspection',
  'approvePurchase',
  'rejectPurchase',
  'recordPurchase',
  'recordLoss',
  'recordPayment',
  'cancel',
] as const;
export type JobAction = (typeof JOB_ACTIONS)[number];

export interface JobTransition {
  role: Role;
  from: JobStatus[];
  /** Null leaves the status unchanged. */
  to: JobStatus | null;
  /** The job does not wait for an optional action, so it never makes a job "Assigned to me". */
  isOptional?: true;
}

export const JOB_TRANSITIONS: Record<JobAction, JobTransition> = {
  schedule: { role: 'organizer', from: ['requested'], to: 'scheduled' },
  assign: { role: 'organizer', from: ['scheduled'], to: 'assigned' },
  reassign: { role: 'organizer', from: ['assigned', 'inspecting'], to: null, isOptional: true },
  startInspection: { role: 'saleAgent', from: ['assigned'], to: 'inspecting' },
  submitInspection: { role: 'saleAgent', from: ['inspecting'], to: 'submitted' },
  acceptInspection: { role: 'localManager', from: ['submitted'], to: 'reviewed' },
  returnInspection: { role: 'localManager', from: ['submitted'], to: 'inspecting' },
  approvePurchase: { role: 'purchaseManager', from: ['reviewed'], to: 'approved' },
  rejectPurchase: { role: 'purchaseManager', from: ['reviewed'], to: 'rejected' },
  recordPurchase: { role: 'buyingManager', from: ['approved'], to: 'purchased' },
  recordLoss: { role: 'buyingManager', from: ['approved'], to: 'lost' },
  recordPayment: { role: 'accountManager', from: ['purchased'], to: 'closed' },
  cancel: {
    role: 'organizer',
    from: ['requested', 'scheduled', 'assigned', 'inspecting', 'submitted', 'reviewed', 'approved'],
    to: 'cancelled',
    isOptional: true,
  },
};

export function canCreateJob(role: Role): boolean {
  return role === 'customer' || role === 'organizer';
}

export function canPerformAction(actor: Actor, job: Job, action: JobAction): boolean {
  const { role, from } = JOB_TRANSITIONS[action];
  return role === actor.role && from.includes(job.status) && canViewJob(actor, job);
}

export function listAvailableActions(actor: Actor, job: Job): JobAction[] {
  return JOB_ACTIONS.filter((action) => canPerformAction(actor, job, action));
}

/** The role whose action a job in `status` waits for, or null if `status` is final. */
export function getNextRole(status: JobStatus): Role | null {
  const transition = Object.values(JOB_TRANSITIONS).find(
    ({ from, isOptional }) => !isOptional && from.includes(status),
  );
  return transition?.role ?? null;
}

/** The statuses behind "Assigned to me". */
export function listStatusesAwaitingRole(role: Role): JobStatus[] {
  return JOB_STATUSES.filter((status) => getNextRole(status) === role);
}
