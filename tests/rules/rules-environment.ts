import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { requiresBranch, ROLES } from '@lotmark/domain';
import { doc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/emulator-settings';
import { writeDocuments } from '../support/emulator/documents';
import { buildJob } from '../support/factories/job';
import { buildUser } from '../support/factories/user';

export const JOB_SUBCOLLECTIONS = ['events', 'comments', 'inspections'];

/** One user of each role, whose id is the role. */
export const USERS = Object.fromEntries(
  ROLES.map((role) => [role, buildUser({ id: role, role, branchId: requiresBranch(role) ? 'north' : null })]),
);

const JOBS = [
  buildJob({ id: 'own', customerId: 'customer', agentId: 'saleAgent', branchId: 'north' }),
  buildJob({ id: 'foreign', customerId: 'other-customer', agentId: 'other-agent', branchId: 'south' }),
];

let environment;
const clientsByClaims = new Map();

/** Loads firestore.rules, and restores the fixture documents before each test of the file. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: {
        host: LOOPBACK_HOST,
        port: PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await writeDocuments(buildFixtureDocuments());
  });

  afterAll(() => environment.cleanup());
}

function buildFixtureDocuments() {
  const documents = { 'branches/north': { id: 'north' } };
  for (const user of Object.values(USERS)) {
    documents[`users/${user.id}`] = user;
    documents[`users/${user.id}/readMarkers/own`] = { readCount: 2 };
    documents[`users/${user.id}/notifications/1`] = {
      message: 'New comment',
      createdAt: user.createdAt,
      readAt: null,
    };
    documents[`users/${user.id}/requests/1`] = { payloadHash: 'abc' };
  }
  for (const job of JOBS) {
    documents[`jobs/${job.id}`] = job;
    for (const name of [...JOB_SUBCOLLECTIONS, 'mediaTombstones'])
      documents[`jobs/${job.id}/${name}/1`] = { jobId: job.id };
  }
  return documents;
}

/** A client whose token has the custom `claims`, or a signed-out client for null. */
export function getFirestoreWithClaims(claims) {
  const cacheKey = JSON.stringify(claims);
  if (!clientsByClaims.has(cacheKey)) {
    const context = claims
      ? environment.authenticatedContext('auth-uid', claims)
      : environment.unauthenticatedContext();
    clientsByClaims.set(cacheKey, context.firestore());
  }
  return clientsByClaims.get(cacheKey);
}

export function getFirestoreAs(role) {
  return getFirestoreWithClaims({ userId: role, role });
}

export function getRefAs(role, path) {
  return doc(getFirestoreAs(role), path);
}

export async function expectDenied(operation) {
  await expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
