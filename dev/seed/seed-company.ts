import { randomUUID } from 'node:crypto';

import type { Branch, Role, User } from '@lotmark/domain';
import { runTransaction } from '@lotmark/functions/src/database/transactions';
import { inviteUser } from '@lotmark/functions/src/users/add-user';

import { claimInvitation } from './claim-invitation';
import { createInProcessCall } from './in-process-client';
import type { BranchKey, UserKey } from './sample-job';
import { TEST_LOGINS, type GoogleAccount } from '../test-logins';

export interface Company {
  branches: Record<BranchKey, Branch>;
  users: Record<UserKey, User>;
}

export async function seedCompany(createdAt: Date): Promise<Company> {
  const organizer = await runTransaction((transaction) =>
    inviteUser(
      transaction,
      { ...TEST_LOGINS.organizer, role: 'organizer', branchId: null },
      createdAt.toISOString(),
    ),
  );
  await claimInvitation(organizer);
  const callAsOrganizer = createInProcessCall(organizer, createdAt);

  async function addBranch(name: string, city: string): Promise<Branch> {
    const { branch } = await callAsOrganizer('createBranch', { requestId: randomUUID(), name, city });
    return branch;
  }

  async function addInvitedUser(account: GoogleAccount, role: Role, branch?: Branch): Promise<User> {
    const request = { ...account, requestId: randomUUID(), role, branchId: branch?.id ?? null };
    const { user } = await callAsOrganizer('addUser', request);
    return user;
  }

  async function addUser(account: GoogleAccount, role: Role, branch?: Branch): Promise<User> {
    const user = await addInvitedUser(account, role, branch);
    await claimInvitation(account);
    return user;
  }

  const north = await addBranch('North', 'Amsterdam');
  const south = await addBranch('South', 'Eindhoven');
  const users = {
    organizer,
    saleAgent: await addUser(TEST_LOGINS.saleAgent, 'saleAgent', north),
    localManager: await addUser(TEST_LOGINS.localManager, 'localManager', north),
    purchaseManager: await addUser(TEST_LOGINS.purchaseManager, 'purchaseManager'),
    buyingManager: await addUser(TEST_LOGINS.buyingManager, 'buyingManager'),
    accountManager: await addUser(TEST_LOGINS.accountManager, 'accountManager'),
    customer: await addUser(TEST_LOGINS.customer, 'customer'),
    secondCustomer: await addUser({ email: 'ada.kim@example.com', name: 'Ada Kim' }, 'customer'),
    thirdCustomer: await addUser({ email: 'mateo.silva@example.com', name: 'Mateo Silva' }, 'customer'),
    southAgent: await addUser({ email: 'tess.novak@example.com', name: 'Tess Novak' }, 'saleAgent', south),
    southManager: await addUser(
      { email: 'imran.qureshi@example.com', name: 'Imran Qureshi' },
      'localManager',
      south,
    ),
  };

  await addInvitedUser({ email: 'jo.lindqvist@example.com', name: '' }, 'saleAgent', north);
  const formerAgent = await addUser(
    { email: 'dan.petrov@example.com', name: 'Dan Petrov' },
    'saleAgent',
    south,
  );
  await callAsOrganizer('setUserActive', { requestId: randomUUID(), userId: formerAgent.id, active: false });

  return { branches: { north, south }, users };
}
