import { assertSucceeds } from '@firebase/rules-unit-testing';
import { ROLES } from '@lotmark/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  expectDenied,
  getFirestoreAs,
  getRefAs,
  JOB_SUBCOLLECTIONS,
  setUpRulesEnvironment,
} from './rules-environment';
import { updateDocument } from '../support/emulator/documents';

setUpRulesEnvironment();

async function listJobIds(role, ...constraints) {
  const snapshot = await getDocs(query(collection(getFirestoreAs(role), 'jobs'), ...constraints));
  return snapshot.docs.map((document) => document.id);
}

function getDocumentAs(role, path) {
  return getDoc(getRefAs(role, path));
}

function listDocumentsAs(role, path) {
  return getDocs(collection(getFirestoreAs(role), path));
}

const JOB_READS = [
  ['gets the job', (role, jobId) => getDocumentAs(role, `jobs/${jobId}`)],
  ...JOB_SUBCOLLECTIONS.flatMap((name) => [
    [`gets one of its ${name}`, (role, jobId) => getDocumentAs(role, `jobs/${jobId}/${name}/1`)],
    [`lists its ${name}`, (role, jobId) => listDocumentsAs(role, `jobs/${jobId}/${name}`)],
  ]),
];

describe.each([
  { role: 'customer', field: 'customerId', ownValue: 'customer', foreignValue: 'other-customer' },
  { role: 'saleAgent', field: 'agentId', ownValue: 'saleAgent', foreignValue: 'other-agent' },
  { role: 'localManager', field: 'branchId', ownValue: 'north', foreignValue: 'south' },
])('the $role', ({ role, field, ownValue, foreignValue }) => {
  it.each(JOB_READS)(`%s only if the ${field} is theirs`, async (_title, read) => {
    await assertSucceeds(read(role, 'own'));
    await expectDenied(read(role, 'foreign'));
  });

  it.each([
    ['in any order', []],
    ['by update', [orderBy('updatedAt', 'desc')]],
    ['of one status', [where('status', '==', 'assigned'), orderBy('updatedAt', 'desc')]],
    ['by due date', [where('status', 'in', ['assigned', 'inspecting']), orderBy('scheduledAt')]],
    ['by search token', [where('searchTokens', 'array-contains', '214')]],
  ])(`lists jobs %s only with their own ${field} in the query`, async (_title, constraints) => {
    expect(await listJobIds(role, where(field, '==', ownValue), ...constraints)).toEqual(['own']);
    await expectDenied(listJobIds(role, where(field, '==', foreignValue), ...constraints));
    await expectDenied(listJobIds(role, ...constraints));
  });

  it(`loses a job as soon as its ${field} changes`, async () => {
    await updateDocument('jobs/own', { [field]: foreignValue });

    await expectDenied(getDocumentAs(role, 'jobs/own'));
  });

  it.each(JOB_SUBCOLLECTIONS)('cannot list the %s of all jobs', async (name) => {
    await expectDenied(getDocs(collectionGroup(getFirestoreAs(role), name)));
  });
});

describe.each(['organizer', 'purchaseManager', 'buyingManager', 'accountManager'])('the %s', (role) => {
  it.each(JOB_READS)('%s, whoever it belongs to, until deactivated', async (_title, read) => {
    await assertSucceeds(read(role, 'foreign'));

    await updateDocument(`users/${role}`, { active: false });

    await expectDenied(read(role, 'foreign'));
  });

  it('lists every job until deactivated', async () => {
    expect(await listJobIds(role)).toEqual(['foreign', 'own']);

    await updateDocument(`users/${role}`, { active: false });

    await expectDenied(listJobIds(role));
  });
});

describe("a local manager's branch", () => {
  it('is read from the user document, so a move needs no new token', async () => {
    await updateDocument('users/localManager', { branchId: 'south' });

    await assertSucceeds(getDocumentAs('localManager', 'jobs/foreign'));
    await expectDenied(getDocumentAs('localManager', 'jobs/own'));
  });

  it('matches no unscheduled job when it is null', async () => {
    await updateDocument('users/localManager', { branchId: null });
    await updateDocument('jobs/foreign', { branchId: null });

    await expectDenied(getDocumentAs('localManager', 'jobs/foreign'));
  });
});

describe.each(ROLES)('a client of the %s', (role) => {
  it.each(['jobs/own', ...JOB_SUBCOLLECTIONS.map((name) => `jobs/own/${name}/1`), 'branches/north'])(
    'reads %s but cannot create, update or delete such a document',
    async (path) => {
      const firestore = getFirestoreAs(role);
      const data = (await getDocumentAs(role, path)).data();

      await expectDenied(setDoc(doc(firestore, `${path}-copy`), data));
      await expectDenied(updateDoc(doc(firestore, path), { status: 'closed' }));
      await expectDenied(deleteDoc(doc(firestore, path)));
    },
  );
});
