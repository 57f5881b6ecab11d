import {
  getVisibilityConstraint,
  listStatusesAwaitingRole,
  type Actor,
  type Job,
  type JobStatus,
  type VisibilityConstraint,
} from '@lotmark/domain';

export type JobFilter =
  | { kind: 'all' }
  | { kind: 'assignedToMe' }
  | { kind: 'status'; status: JobStatus }
  | { kind: 'search'; token: string };

/** A list of jobs as plain data, which Firestore evaluates online and `selectJobs` offline. */
export interface JobCriteria {
  visibility: VisibilityConstraint | null;
  statuses: JobStatus[] | null;
  searchToken: string | null;
  order: { field: 'updatedAt'; direction: 'desc' } | { field: 'scheduledAt'; direction: 'asc' };
}

export function getJobCriteria(actor: Actor, filter: JobFilter): JobCriteria {
  const criteria: JobCriteria = {
    visibility: getVisibilityConstraint(actor),
    statuses: null,
    searchToken: null,
    order: { field: 'updatedAt', direction: 'desc' },
  };

  switch (filter.kind) {
    case 'all':
      return criteria;
    case 'assignedToMe':
      return {
        ...criteria,
        statuses: listStatusesAwaitingRole(actor.role),
        order: { field: 'scheduledAt', direction: 'asc' },
      };
    case 'status':
      return { ...criteria, statuses: [filter.status] };
    case 'search':
      return { ...criteria, searchToken: filter.token };
  }
}

/** `jobs` must already be visible to the user. */
export function selectJobs(jobs: Job[], { statuses, searchToken, order }: JobCriteria): Job[] {
  const sign = order.direction === 'asc' ? 1 : -1;

  return jobs
    .filter((job) => statuses === null || statuses.includes(job.status))
    .filter((job) => searchToken === null || job.searchTokens.includes(searchToken))
    .sort((first, second) => sign * (first[order.field] ?? '').localeCompare(second[order.field] ?? ''));
}
