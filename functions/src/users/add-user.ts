import { userSchema, type User } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { readSelectedBranch } from './read-selection';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { assertRole } from '../api/read-caller';
import { runMutation } from '../api/run-mutation';
import { getUsersCollection } from '../database/collections';
import { readQuery } from '../database/transactions';

export const addUser: Handler<'addUser'> = async (request, context) => {
  const user = await runMutation(request, context, userSchema, ({ transaction, caller, timestamp }) => {
    assertRole(caller, 'organizer');
    return inviteUser(transaction, request, timestamp);
  });
  return { user };
};

export async function inviteUser(
  transaction: Transaction,
  { email, name, role, branchId }: Pick<User, 'email' | 'name' | 'role' | 'branchId'>,
  createdAt: string,
): Promise<User> {
  const [existingUser] = await readQuery(transaction, getUsersCollection().where('email', '==', email));
  if (existingUser) throw createRefusal('emailTaken', `User ${existingUser.id} already has email ${email}`);

  const branch = branchId === null ? null : await readSelectedBranch(transaction, branchId);
  const userRef = getUsersCollection().doc();
  const user: User = {
    id: userRef.id,
    googleSub: null,
    email,
    name: name || email,
    role,
    branchId,
    branchName: branch?.name ?? null,
    active: true,
    notificationsEnabled: true,
    pushTokens: [],
    createdAt,
  };
  transaction.create(userRef, user);
  return user;
}
