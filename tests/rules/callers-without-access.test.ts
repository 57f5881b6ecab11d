import { assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, getDocs, updateDoc } from 'firebase/firestore';

import {
  expectDenied,
  getFirestoreWithClaims,
  JOB_SUBCOLLECTIONS,
  setUpRulesEnvironment,
} from './rules-environment';
import { updateDocument } from '../support/emulator/documents';

const ORGANIZER_CLAIMS = { userId: 'organizer', role: 'organizer' };

const READABLE_PATHS = [
  'users/customer',
  'users/organizer/notifications/1',
  'users/organizer/readMarkers/own',
  'branches/north',
  'jobs/own',
  ...JOB_SUBCOLLECTIONS.map((name) => `jobs/own/${name}/1`),
];

const OWNER_WRITES = [
  ['users/organizer', { notificationsEnabled: false }],
  ['users/organizer/notifications/1', { readAt: '2027-01-08T10:00:00.000Z' }],
  ['users/organizer/readMarkers/own', { readCount: 3 }],
];

const ANONYMOUS_CALLERS = [
  { title: 'a signed-out caller', claims: null, userChanges: {} },
  { title: 'an unregistered account', claims: {}, userChanges: {} },
  {
    title: 'a token without a user document',
    claims: { userId: 'gone', role: 'organizer' },
    userChanges: {},
  },
];

const FORMER_ORGANIZERS = [
  { title: 'a deactivated organizer', claims: ORGANIZER_CLAIMS, userChanges: { active: false } },
  { title: 'a token of a previous role', claims: ORGANIZER_CLAIMS, userChanges: { role: 'buyingManager' } },
];

setUpRulesEnvironment();

describe('an active organizer', () => {
  it.each(READABLE_PATHS)('gets %s and lists its collection', async (path) => {
    const documentRef = doc(getFirestoreWithClaims(ORGANIZER_CLAIMS), path);

    await assertSucceeds(getDoc(documentRef));
    await assertSucceeds(getDocs(documentRef.parent));
  });

  it.each(OWNER_WRITES)('updates %s', async (path, changes) => {
    await assertSucceeds(updateDoc(doc(getFirestoreWithClaims(ORGANIZER_CLAIMS), path), changes));
  });
});

describe.each([...ANONYMOUS_CALLERS, ...FORMER_ORGANIZERS])('$title', ({ claims, userChanges }) => {
  beforeEach(() => updateDocument('users/organizer', userChanges));

  it.each(READABLE_PATHS)('neither gets %s nor lists its collection', async (path) => {
    const documentRef = doc(getFirestoreWithClaims(claims), path);

    await expectDenied(getDoc(documentRef));
    await expectDenied(getDocs(documentRef.parent));
  });

  it.each([...OWNER_WRITES, ['users/organizer', { active: true, role: 'organizer' }]])(
    'cannot update %s with %j',
    async (path, changes) => {
      await expectDenied(updateDoc(doc(getFirestoreWithClaims(claims), path), changes));
    },
  );
});

describe("the organizer's own user document", () => {
  it.each(FORMER_ORGANIZERS)('stays readable with $title', async ({ claims, userChanges }) => {
    await updateDocument('users/organizer', userChanges);

    const snapshot = await getDoc(doc(getFirestoreWithClaims(claims), 'users/organizer'));

    expect(snapshot.data()).toMatchObject(userChanges);
  });

  it.each(ANONYMOUS_CALLERS)('is hidden from $title', async ({ claims }) => {
    await expectDenied(getDoc(doc(getFirestoreWithClaims(claims), 'users/organizer')));
  });
});
