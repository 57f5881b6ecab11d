import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/emulator-settings';

// The emulator's `owner` token bypasses the rules. The lite SDK keeps no connection open.
const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'emulator-owner'));
connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, { mockUserToken: 'owner' });

export async function readDocument(path) {
  const snapshot = await getDoc(doc(firestore, path));
  return snapshot.data();
}

/** In the order of their ids. */
export async function listDocuments(collectionPath) {
  const snapshot = await getDocs(collection(firestore, collectionPath));
  return snapshot.docs.map((document) => document.data());
}

export function writeDocuments(documentsByPath) {
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(documentsByPath)) batch.set(doc(firestore, path), data);
  return batch.commit();
}

export function updateDocument(path, changes) {
  return updateDoc(doc(firestore, path), changes);
}

export function readJob(job) {
  return readDocument(`jobs/${job.id}`);
}

export function readUser(user) {
  return readDocument(`users/${user.id}`);
}

/** Oldest first. */
export async function listEvents(job) {
  const events = await listDocuments(`jobs/${job.id}/events`);
  return events.sort((first, second) => first.jobVersion - second.jobVersion);
}

/** The notifications of `user` about `job`, oldest first. */
export async function listNotifications(user, job) {
  const notifications = await listDocuments(`users/${user.id}/notifications`);
  return notifications
    .filter((notification) => notification.jobId === job.id)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}
