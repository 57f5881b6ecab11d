import { getFirestore, type DocumentReference, type Query, type Transaction } from 'firebase-admin/firestore';

export function runTransaction<Result>(run: (transaction: Transaction) => Promise<Result>): Promise<Result> {
  return getFirestore().runTransaction(run);
}

/** Reads one consistent snapshot and takes no locks. */
export function runReadOnlyTransaction<Result>(
  read: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(read, { readOnly: true });
}

export async function readDocument<Model>(
  transaction: Transaction,
  documentRef: DocumentReference<Model>,
): Promise<Model | undefined> {
  const snapshot = await transaction.get(documentRef);
  return snapshot.data();
}

/** Omits the documents that do not exist. */
export async function readDocuments<Model>(
  transaction: Transaction,
  documentRefs: DocumentReference<Model>[],
): Promise<Model[]> {
  if (documentRefs.length === 0) return [];

  const snapshots = await transaction.getAll(...documentRefs);
  return snapshots.map((snapshot) => snapshot.data()).filter((model) => model !== undefined);
}

export async function readQuery<Model>(transaction: Transaction, query: Query<Model>): Promise<Model[]> {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map((document) => document.data());
}
