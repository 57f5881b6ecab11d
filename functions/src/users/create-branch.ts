import { branchSchema } from '@lotmark/domain';

import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { assertRole } from '../api/read-caller';
import { runMutation } from '../api/run-mutation';
import { getBranchesCollection } from '../database/collections';
import { readQuery } from '../database/transactions';

export const createBranch: Handler<'createBranch'> = async (request, context) => {
  const { name, city } = request;

  const branch = await runMutation(request, context, branchSchema, async ({ transaction, caller }) => {
    assertRole(caller, 'organizer');
    const existingBranches = await readQuery(transaction, getBranchesCollection());
    if (existingBranches.some((existingBranch) => existingBranch.name.toLowerCase() === name.toLowerCase())) {
      throw createRefusal('branchNameTaken', `A branch with name "${name}" already exists`);
    }

    const branchRef = getBranchesCollection().doc();
    const newBranch = { id: branchRef.id, name, city };
    transaction.create(branchRef, newBranch);
    return newBranch;
  });
  return { branch };
};
