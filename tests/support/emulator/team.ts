import { randomUUID } from 'node:crypto';

import { requiresBranch, ROLES } from '@lotmark/domain';

import { writeDocuments } from './documents';
import { signIn } from './sessions';
import { resetEmulators } from '../../../dev/seed/reset-emulators';
import { TEST_LOGINS } from '../../../dev/test-logins';
import { buildUser } from '../factories/user';

export const NORTH_BRANCH = { id: 'branch-1', name: 'North', city: 'Amsterdam' };
export const SOUTH_BRANCH = { id: 'branch-2', name: 'South', city: 'Eindhoven' };

export function createBranch(branch) {
  return writeDocuments({ [`branches/${branch.id}`]: branch });
}

/** Stores a user who has not signed in yet. Agents and local managers belong to `NORTH_BRANCH`. */
export async function createInvitedUser(role, overrides = {}) {
  const id = randomUUID();
  const branch = requiresBranch(role) ? NORTH_BRANCH : { id: null, name: null };
  const user = buildUser({
    id,
    role,
    email: `${id}@example.com`,
    name: 'Alex Doe',
    branchId: branch.id,
    branchName: branch.name,
    ...overrides,
  });
  await writeDocuments({ [`users/${user.id}`]: user });
  return user;
}

/** Stores a user and returns their signed-in session. */
export async function createUserSession(role, overrides = {}) {
  return signIn(await createInvitedUser(role, overrides));
}

/** Empties the emulators, stores `NORTH_BRANCH`, and returns a session of each test login by role. */
export async function resetWithTeam() {
  await resetEmulators();
  await createBranch(NORTH_BRANCH);

  const team = {};
  // In sequence, because the Functions emulator starts a process for each concurrent call.
  for (const role of ROLES) team[role] = await createUserSession(role, TEST_LOGINS[role]);
  return team;
}
