import { hash } from 'node:crypto';

import type { User } from '@lotmark/domain';
import stableStringify from 'fast-json-stable-stringify';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { createRefusal } from './create-refusal';
import type { CallContext } from './handler';
import { readCaller } from './read-caller';
import { getRequestsCollection } from '../database/collections';
import { readDocument, runTransaction } from '../database/transactions';

export interface Mutation {
  transaction: Transaction;
  caller: User;
  /** The server's time, for every document that the mutation writes. */
  timestamp: string;
}

/** Runs `mutate` for an active caller, at most once per `requestId`. A retry returns the stored result. */
export function runMutation<Result>(
  request: { requestId: string },
  { callableName, claims, services }: CallContext,
  resultSchema: z.ZodType<Result>,
  mutate: (mutation: Mutation) => Promise<Result>,
): Promise<Result> {
  // The order of object keys can change when a client stores and restores a request.
  const payloadHash = hash('sha256', stableStringify([callableName, request]));

  return runTransaction(async (transaction) => {
    const caller = await readCaller(transaction, claims);
    const recordRef = getRequestsCollection(caller.id).doc(request.requestId);
    const record = await readDocument(transaction, recordRef);

    if (record?.payloadHash === payloadHash) return resultSchema.parse(record.result);
    if (record) {
      throw createRefusal('requestIdReused', `Request ${request.requestId} was saved with another payload`);
    }

    const timestamp = services.getNow().toISOString();
    const result = await mutate({ transaction, caller, timestamp });
    transaction.create(recordRef, { payloadHash, result, createdAt: timestamp });
    return result;
  });
}
