import { userSchema, type User } from '@lotmark/domain';
import { getAuth } from 'firebase-admin/auth';

import { readSelectedBranch } from './read-selection';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { assertRole } from '../api/read-caller';
import { runMutation, type Mutation } from '../api/run-mutation';
import { getUsersCollection } from '../database/collections';
import { readDocument } from '../database/transactions';

export const updateUser: Handler<'updateUser'> = async (request, context) => {
  const { userId, role, branchId } = request;

  const user = await runMutation(request, context, userSchema, async (mutation) => {
    assertRole(mutation.caller, 'organizer');
    const branch = branchId === null ? null : await readSelectedBranch(mutation.transaction, branchId);
    return saveUserChanges(mutation, userId, { role, branchId, branchName: branch?.name ?? null });
  });
  return { user };
};

export const setUserActive: Handler<'setUserActive'> = async (request, context) => {
  const { userId, active } = request;

  const user = await runMutation(request, context, userSchema, (mutation) => {
    assertRole(mutation.caller, 'organizer');
    // A deactivated user can no longer call unregisterPushToken.
    return saveUserChanges(mutation, userId, active ? { active } : { active, pushTokens: [] });
  });
  if (!user.active && user.googleSub !== null) await revokeRefreshTokens(user.googleSub);
  return { user };
};

async function saveUserChanges(
  { transaction, caller }: Mutation,
  userId: string,
  changes: Partial<User>,
): Promise<User> {
  const userRef = getUsersCollection().doc(userId);
  const storedUser = await readDocument(transaction, userRef);
  if (!storedUser) throw createRefusal('invalidSelection', `User ${userId} does not exist`);

  const user = { ...storedUser, ...changes };
  if (user.id === caller.id && (!user.active || user.role !== 'organizer')) {
    throw createRefusal('selfLockout', `Organizer ${caller.id} cannot deactivate or demote themselves`);
  }
  transaction.set(userRef, user);
  return user;
}

async function revokeRefreshTokens(googleSub: string): Promise<void> {
  const { users: accounts } = await getAuth().getUsers([
    { providerId: 'google.com', providerUid: googleSub },
  ]);
  await Promise.all(accounts.map((account) => getAuth().revokeRefreshTokens(account.uid)));
}
