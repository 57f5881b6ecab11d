import { idSchema, roleSchema, type Role, type User } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createRefusal } from './create-refusal';
import type { TokenClaims } from './handler';
import { getUsersCollection } from '../database/collections';
import { readDocument } from '../database/transactions';

const customClaimsSchema = z.object({ userId: idSchema, role: roleSchema });

/** A revoked ID token stays valid for up to an hour, so the user document decides, not the claims. */
export async function readCaller(transaction: Transaction, claims: TokenClaims): Promise<User> {
  const customClaims = customClaimsSchema.safeParse(claims).data;
  if (!customClaims) {
    throw createRefusal('staleClaims', 'The request has no ID token with the claims userId and role');
  }

  const { userId, role } = customClaims;
  const user = await readDocument(transaction, getUsersCollection().doc(userId));
  if (!user) throw createRefusal('notRegistered', `User ${userId} does not exist`);
  assertActive(user);
  if (user.role !== role) {
    throw createRefusal('staleClaims', `User ${userId} has role ${user.role}, but the ID token has ${role}`);
  }
  return user;
}

export function assertActive(user: User): void {
  if (!user.active) throw createRefusal('deactivated', `User ${user.id} is deactivated`);
}

export function assertRole(user: User, expectedRole: Role): void {
  if (user.role !== expectedRole) {
    throw createRefusal('forbidden', `User ${user.id} has role ${user.role}, expected ${expectedRole}`);
  }
}
