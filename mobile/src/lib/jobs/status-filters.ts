import { JOB_STATUSES, listStatusesAwaitingRole, type JobStatus, type Role } from '@lotmark/domain';

/** A job has no branch before it is scheduled and no agent before it is assigned. */
const UNREACHABLE_STATUSES: Partial<Record<Role, JobStatus[]>> = {
  saleAgent: ['requested', 'scheduled'],
  localManager: ['requested'],
};

/** The status chips of a role, in workflow order from the step at which the role acts. */
export function listStatusFilters(role: Role): JobStatus[] {
  const [firstOwnStatus = 'requested'] = listStatusesAwaitingRole(role);
  const startIndex = JOB_STATUSES.indexOf(firstOwnStatus);
  const statuses = [...JOB_STATUSES.slice(startIndex), ...JOB_STATUSES.slice(0, startIndex)];
  return statuses.filter((status) => !UNREACHABLE_STATUSES[role]?.includes(status));
}
