import type { Job } from './job';
import type { Actor } from '../user/user';

export interface VisibilityConstraint {
  field: 'customerId' | 'agentId' | 'branchId';
  value: string | null;
}

/** The equality that a job must satisfy for `actor` to see it, or null if the role sees every job. */
export function getVisibilityConstraint(actor: Actor): VisibilityConstraint | null {
  switch (actor.role) {
    case 'customer':
      return { field: 'customerId', value: actor.id };
    case 'saleAgent':
      return { field: 'agentId', value: actor.id };
    case 'localManager':
      return { field: 'branchId', value: actor.branchId };
    case 'organizer':
    case 'purchaseManager':
    case 'buyingManager':
    case 'accountManager':
      return null;
  }
}

/** `firestore.rules` enforces the same rule for client reads. */
export function canViewJob(actor: Actor, job: Pick<Job, VisibilityConstraint['field']>): boolean {
  const constraint = getVisibilityConstraint(actor);
  return constraint === null || (constraint.value !== null && job[constraint.field] === constraint.value);
}
