import { assertSucceeds } from '@firebase/rules-unit-testing';
import { ROLES } from '@lotmark/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { expectDenied, getFirestoreAs, getRefAs, setUpRulesEnvironment, USERS } from './rules-environment';
import { writeDocuments } from '../support/emulator/documents';

const READ_AT = '2027-01-08T10:00:00.000Z';

setUpRulesEnvironment();

describe('user documents', () => {
  it('are listed by the organizer', async () => {
    expect((await getDocs(collection(getFirestoreAs('organizer'), 'users'))).size).toBe(ROLES.length);
  });

  it.each(ROLES.filter((role) => role !== 'organizer'))(
    'are hidden from the %s, except their own',
    async (role) => {
      await assertSucceeds(getDoc(getRefAs(role, `users/${role}`)));
      await expectDenied(getDoc(getRefAs(role, 'users/organizer')));
      await expectDenied(getDocs(collection(getFirestoreAs(role), 'users')));
    },
  );

  it('let only the owner set notificationsEnabled', async () => {
    await assertSucceeds(updateDoc(getRefAs('customer', 'users/customer'), { notificationsEnabled: false }));
    await expectDenied(updateDoc(getRefAs('organizer', 'users/customer'), { notificationsEnabled: true }));
  });

  it.each([
    { role: 'organizer' },
    { branchId: 'south' },
    { active: false },
    { id: 'organizer' },
    { email: 'other@example.com' },
    { googleSub: 'other' },
    { name: 'Olivia Grant' },
    { pushTokens: ['ios:other'] },
    { isAdmin: true },
    { notificationsEnabled: 'no' },
  ])('refuse %j from the owner', async (changes) => {
    await expectDenied(
      updateDoc(getRefAs('saleAgent', 'users/saleAgent'), { notificationsEnabled: false, ...changes }),
    );
  });

  it("cannot be created, given a role or deleted by the organizer's client", async () => {
    await expectDenied(setDoc(getRefAs('organizer', 'users/new'), { ...USERS.customer, id: 'new' }));
    await expectDenied(updateDoc(getRefAs('organizer', 'users/customer'), { role: 'organizer' }));
    await expectDenied(deleteDoc(getRefAs('organizer', 'users/organizer')));
  });
});

describe('read markers', () => {
  const path = 'users/customer/readMarkers/own';

  it('are read only by their owner', async () => {
    await assertSucceeds(getDoc(getRefAs('customer', path)));
    await expectDenied(getDoc(getRefAs('organizer', path)));
  });

  it('can be read before they exist', async () => {
    expect((await getDoc(getRefAs('customer', 'users/customer/readMarkers/absent'))).exists()).toBe(false);
  });

  it('are written only by their owner', async () => {
    await assertSucceeds(setDoc(getRefAs('customer', path), { readCount: 3 }));
    await expectDenied(setDoc(getRefAs('organizer', path), { readCount: 4 }));
  });

  it('are created only for a job that the owner can see', async () => {
    await assertSucceeds(
      setDoc(getRefAs('organizer', 'users/organizer/readMarkers/foreign'), { readCount: 1 }),
    );
    await expectDenied(setDoc(getRefAs('customer', 'users/customer/readMarkers/foreign'), { readCount: 1 }));
  });

  it('can keep their count but not decrease it', async () => {
    await assertSucceeds(setDoc(getRefAs('customer', path), { readCount: 2 }));
    await expectDenied(setDoc(getRefAs('customer', path), { readCount: 1 }));
  });

  it('cannot be deleted by their owner', async () => {
    await expectDenied(deleteDoc(getRefAs('customer', path)));
  });

  it.each([{}, { readCount: -1 }, { readCount: 2.5 }, { readCount: '3' }, { readCount: 3, note: 'x' }])(
    'refuse the shape %j',
    async (marker) => {
      await expectDenied(setDoc(getRefAs('organizer', 'users/organizer/readMarkers/foreign'), marker));
    },
  );
});

describe('notifications', () => {
  const collectionPath = 'users/customer/notifications';
  const path = `${collectionPath}/1`;

  it.each([
    ['newest first', orderBy('createdAt', 'desc')],
    ['as unread', where('readAt', '==', null)],
  ])('are listed %s only by their owner', async (_title, constraint) => {
    await assertSucceeds(getDocs(query(collection(getFirestoreAs('customer'), collectionPath), constraint)));
    await expectDenied(getDocs(query(collection(getFirestoreAs('organizer'), collectionPath), constraint)));
  });

  it('are marked read only by their owner', async () => {
    await assertSucceeds(updateDoc(getRefAs('customer', path), { readAt: READ_AT }));
    await expectDenied(updateDoc(getRefAs('organizer', path), { readAt: READ_AT }));
  });

  it('are marked read in a batch of 100, within the limit on get() calls', async () => {
    const paths = Array.from({ length: 100 }, (_, index) => `${collectionPath}/${index}`);
    await writeDocuments(Object.fromEntries(paths.map((unreadPath) => [unreadPath, { readAt: null }])));
    const firestore = getFirestoreAs('customer');

    const batch = writeBatch(firestore);
    for (const unreadPath of paths) batch.update(doc(firestore, unreadPath), { readAt: READ_AT });

    await assertSucceeds(batch.commit());
  });

  it.each([
    { readAt: 'yesterday' },
    { readAt: `${READ_AT} and more` },
    { readAt: 1 },
    { readAt: READ_AT, message: 'x' },
  ])('refuse %j from their owner', async (changes) => {
    await expectDenied(updateDoc(getRefAs('customer', path), changes));
  });

  it('cannot be created or deleted by their owner', async () => {
    await expectDenied(setDoc(getRefAs('customer', `${collectionPath}/2`), { readAt: READ_AT }));
    await expectDenied(deleteDoc(getRefAs('customer', path)));
  });
});

describe('server-only documents', () => {
  it.each(['users/organizer/requests/1', 'jobs/own/mediaTombstones/1', 'pendingPushes/1'])(
    'like %s are neither read nor written by the organizer',
    async (path) => {
      await expectDenied(getDoc(getRefAs('organizer', path)));
      await expectDenied(setDoc(getRefAs('organizer', path), { value: 1 }));
    },
  );
});
