import type { Branch, Role, User } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createRefusal } from '../api/create-refusal';
import { getBranchesCollection, getUsersCollection } from '../database/collections';
import { readDocument } from '../database/transactions';

export async function readSelectedUser(transaction: Transaction, userId: string, role: Role): Promise<User> {
  const user = await readDocument(transaction, getUsersCollection().doc(userId));
  if (!user?.active || user.role !== role) {
    throw createRefusal('invalidSelection', `User ${userId} is not an active ${role}`);
  }
  return user;
}

export async function readSelectedBranch(transaction: Transaction, branchId: string): Promise<Branch> {
  const branch = await readDocument(transaction, getBranchesCollection().doc(branchId));
  if (!branch) throw createRefusal('invalidSelection', `Branch ${branchId} does not exist`);
  return branch;
}
