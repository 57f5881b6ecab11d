import { parseArgs } from 'node:util';

import { newUserFormSchema } from '@lotmark/domain';
import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { runTransaction } from './database/transactions';
import { inviteUser } from './users/add-user';

const USAGE = 'Usage: npm run create-organizer -- --email <address> [--name <name>] [--project <project id>]';

async function createOrganizer(): Promise<void> {
  const { values } = parseArgs({
    options: {
      email: { type: 'string', default: '' },
      name: { type: 'string', default: '' },
      project: { type: 'string' },
    },
  });
  const invitation = newUserFormSchema.safeParse({ ...values, role: 'organizer', branchId: null });
  if (!invitation.success) throw new Error(`${z.prettifyError(invitation.error)}\n${USAGE}`);

  initializeApp({ projectId: values.project });
  const user = await runTransaction((transaction) =>
    inviteUser(transaction, invitation.data, new Date().toISOString()),
  );
  console.log(`Created organizer ${user.email}. Sign in to the app with that Google account.`);
}

createOrganizer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
