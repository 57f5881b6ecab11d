import { getNextRole, listFollowerIds, type Job, type User } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getUsersCollection } from '../database/collections';
import { readDocuments, readQuery } from '../database/transactions';

export function readFollowers(transaction: Transaction, job: Job): Promise<User[]> {
  const userRefs = listFollowerIds(job).map((userId) => getUsersCollection().doc(userId));
  return readDocuments(transaction, userRefs);
}

/** The users whose action is next, except the job's agent, who is always a follower. */
export async function readNextActors(transaction: Transaction, job: Job): Promise<User[]> {
  const role = getNextRole(job.status);
  if (role === null || role === 'saleAgent') return [];

  const roleQuery = getUsersCollection().where('role', '==', role);
  const query = role === 'localManager' ? roleQuery.where('branchId', '==', job.branchId) : roleQuery;
  return readQuery(transaction, query);
}
