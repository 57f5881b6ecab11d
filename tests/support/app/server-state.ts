import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { deleteUser } from 'firebase/auth';

import { listDocuments, listEvents, readDocument, readJob, readUser } from '../emulator/documents';

/** Resolves with the stored job. */
export function waitForJobStatus(job, status) {
  return waitFor(async () => {
    const storedJob = await readJob(job);
    expect(storedJob.status).toBe(status);
    return storedJob;
  });
}

export async function waitForSubmittedInspection(job, revision = 1) {
  await waitForJobStatus(job, 'submitted');
  return readDocument(`jobs/${job.id}/inspections/${revision}`);
}

export async function listEventTypes(job) {
  return (await listEvents(job)).map((event) => event.type);
}

export function waitForPushRegistration(phone, { user }) {
  return waitFor(async () => expect((await readUser(user)).pushTokens).toEqual([phone.pushService.token]));
}

/** Resolves with the only push that the dev functions' push service has recorded. */
export function waitForSentPush() {
  return waitFor(async () => {
    const pushes = await listDocuments('sentPushes');
    expect(pushes).toHaveLength(1);
    return pushes[0];
  });
}

/** Invalidates the user's tokens without deactivating them, by deleting their Firebase Auth account. */
export function expireSignIn(session) {
  return deleteUser(session.auth.currentUser);
}

export function deactivateUser(team, user) {
  return team.organizer.call('setUserActive', { requestId: randomUUID(), userId: user.id, active: false });
}

/** `role` must be one that needs no branch. */
export function changeRole(team, user, role) {
  return team.organizer.call('updateUser', {
    requestId: randomUUID(),
    userId: user.id,
    role,
    branchId: null,
  });
}
