import type { Job } from '../job/job';
import { getNextRole } from '../job/transitions';
import { canViewJob } from '../job/visibility';
import type { User } from '../user/user';

/** The job's customer, agent and local manager, and everyone who has acted or commented on it. */
export function listFollowerIds(job: Job): string[] {
  const userIds = [job.customerId, job.agentId, job.localManagerId, ...job.participantIds];
  return [...new Set(userIds)].filter((userId) => userId !== null);
}

export function isNextActor(user: User, job: Job): boolean {
  return getNextRole(job.status) === user.role && canViewJob(user, job);
}

/** Narrows followers and next actors to those who are notified, each once. */
export function selectRecipients(candidates: User[], job: Job, actorId: string): User[] {
  const usersById = new Map(candidates.map((user) => [user.id, user]));
  return [...usersById.values()].filter(
    (user) => user.id !== actorId && user.active && canViewJob(user, job),
  );
}
