import { MAX_SHORT_TEXT_LENGTH, type User } from '@lotmark/domain';
import { getAuth } from 'firebase-admin/auth';
import { Filter, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { assertActive } from '../api/read-caller';
import { getJobsCollection, getUsersCollection } from '../database/collections';
import { readQuery, runTransaction } from '../database/transactions';

const googleAccountSchema = z
  .object({
    sub: z.string(),
    email: z.string().toLowerCase(),
    email_verified: z.literal(true),
    name: z.string().trim().default(''),
    firebase: z.object({
      sign_in_provider: z.literal('google.com'),
      identities: z.object({ 'google.com': z.tuple([z.string()]) }),
    }),
  })
  .transform(({ sub, email, name, firebase }) => ({
    authUid: sub,
    googleSub: firebase.identities['google.com'][0],
    email,
    name: name.slice(0, MAX_SHORT_TEXT_LENGTH),
  }));
type GoogleAccount = z.infer<typeof googleAccountSchema>;

export const getProfile: Handler<'getProfile'> = async (_request, { claims, services }) => {
  if (!claims) throw createRefusal('staleClaims', 'The request has no ID token');

  const account = googleAccountSchema.safeParse(claims).data;
  if (!account) throw createRefusal('notRegistered', 'The ID token has no verified Google email');

  const user = await runTransaction(async (transaction) => {
    const query = getUsersCollection().where('googleSub', '==', account.googleSub);
    const [boundUser] = await readQuery(transaction, query);
    const accountUser = boundUser ?? (await claimInvitation(transaction, account));
    assertActive(accountUser);
    return accountUser;
  });

  await getAuth().setCustomUserClaims(account.authUid, { userId: user.id, role: user.role });
  return { user, currency: services.currency, serverTime: services.getNow().toISOString() };
};

async function claimInvitation(
  transaction: Transaction,
  { googleSub, email, name }: GoogleAccount,
): Promise<User> {
  const [invitedUser] = await readQuery(transaction, getUsersCollection().where('email', '==', email));
  if (!invitedUser || invitedUser.googleSub !== null) {
    throw createRefusal('notRegistered', `No unclaimed invitation has email ${email}`);
  }

  const takesGoogleName = invitedUser.name === invitedUser.email && name !== '';
  const user = { ...invitedUser, googleSub, name: takesGoogleName ? name : invitedUser.name };
  if (takesGoogleName) await copyNameToJobs(transaction, user);
  transaction.set(getUsersCollection().doc(user.id), user);
  return user;
}

/** Leaves each job's `version` unchanged, because a name conflicts with no open form. */
async function copyNameToJobs(transaction: Transaction, { id, name }: User): Promise<void> {
  const isOnJob = Filter.or(
    Filter.where('customerId', '==', id),
    Filter.where('agentId', '==', id),
    Filter.where('localManagerId', '==', id),
  );

  for (const job of await readQuery(transaction, getJobsCollection().where(isOnJob))) {
    transaction.update(getJobsCollection().doc(job.id), {
      customerName: job.customerId === id ? name : job.customerName,
      agentName: job.agentId === id ? name : job.agentName,
      localManagerName: job.localManagerId === id ? name : job.localManagerName,
    });
  }
}
