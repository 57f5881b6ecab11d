import type { Job, User } from '@lotmark/domain';

/** Agents of the job's branch who have signed in come first. */
export function listAssignableAgents(activeUsers: User[], job: Job): User[] {
  const agents = activeUsers.filter(({ role }) => role === 'saleAgent');
  const localAgents = agents.filter(
    ({ branchId, googleSub }) => branchId === job.branchId && googleSub !== null,
  );
  return [...new Set([...localAgents, ...agents])];
}
