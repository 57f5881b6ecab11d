import { posix } from 'node:path';

import { getMediaKeyJobId } from '@lotmark/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getMediaTombstonesCollection } from '../database/collections';
import { readQuery } from '../database/transactions';

// The bucket takes no part in a transaction, so a removal commits a tombstone before it deletes the object.
// A concurrent submit either commits first, which refuses the removal, or reads the tombstone.

export function writeTombstone(transaction: Transaction, key: string): void {
  transaction.set(getTombstoneRef(key), { key });
}

export async function hasTombstone(transaction: Transaction, key: string): Promise<boolean> {
  const snapshot = await transaction.get(getTombstoneRef(key));
  return snapshot.exists;
}

export async function readRemovedKeys(transaction: Transaction, jobId: string): Promise<Set<string>> {
  const tombstones = await readQuery(transaction, getMediaTombstonesCollection(jobId));
  return new Set(tombstones.map((tombstone) => tombstone.key));
}

function getTombstoneRef(key: string): DocumentReference<{ key: string }> {
  return getMediaTombstonesCollection(getMediaKeyJobId(key)).doc(posix.basename(key));
}
