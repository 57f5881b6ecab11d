import { randomUUID } from 'node:crypto';

import { CALLABLES, JOB_ACTIONS, ROLES } from '@lotmark/domain';

import { UNREGISTERED_LOGIN } from '../../dev/test-logins';
import { expectRefusal } from '../support/emulator/call-outcomes';
import { updateDocument } from '../support/emulator/documents';
import { buildActionCall } from '../support/emulator/job-actions';
import { buildCreateJobRequest } from '../support/emulator/jobs';
import { createSignedOutSession, signInWithGoogle } from '../support/emulator/sessions';
import { createUserSession, resetWithTeam } from '../support/emulator/team';
import { buildPhoto } from '../support/factories/inspection';
import { buildJob } from '../support/factories/job';

const CALLABLE_NAMES = Object.keys(CALLABLES);

let team;
let deactivatedSession;
let unregisteredSession;

beforeAll(async () => {
  team = await resetWithTeam();
  unregisteredSession = await signInWithGoogle(UNREGISTERED_LOGIN);
  deactivatedSession = await createUserSession('organizer');
  await updateDocument(`users/${deactivatedSession.user.id}`, { active: false });
});

function buildValidRequest(callableName) {
  const requestId = randomUUID();
  const userId = team.customer.user.id;
  const { key } = buildPhoto();
  const commentRequest = { requestId, jobId: 'job-1', commentId: 'comment-1', text: 'Hello' };
  const requestsByName = {
    ...Object.fromEntries(JOB_ACTIONS.map((action) => buildActionCall(team, buildJob(), action))),
    getProfile: {},
    addUser: { requestId, email: 'new@example.com', name: '', role: 'organizer', branchId: null },
    updateUser: { requestId, userId, role: 'organizer', branchId: null },
    setUserActive: { requestId, userId, active: false },
    createBranch: { requestId, name: 'East', city: 'Enschede' },
    registerPushToken: { token: 'ios:phone' },
    unregisterPushToken: { token: 'ios:phone' },
    createJob: buildCreateJobRequest(),
    postComment: commentRequest,
    editComment: commentRequest,
    deleteComment: commentRequest,
    createUploadUrl: { key, byteLength: 4 },
    getDownloadUrls: { keys: [key] },
    removeMedia: { key },
    reportCrash: { source: 'render', message: 'TypeError', stack: '', platform: 'ios', appVersion: '1.0.0' },
  };
  return requestsByName[callableName];
}

function sendValidRequest(session, callableName) {
  return session.call(callableName, buildValidRequest(callableName));
}

describe('a caller without access', () => {
  it.each(CALLABLE_NAMES)('who is signed out is refused by %s', async (callableName) => {
    const error = await expectRefusal(
      sendValidRequest(createSignedOutSession(), callableName),
      'staleClaims',
    );

    expect(error.code).toBe('functions/unauthenticated');
  });

  it.each(CALLABLE_NAMES)('who is deactivated is refused by %s', async (callableName) => {
    await expectRefusal(sendValidRequest(deactivatedSession, callableName), 'deactivated');
  });

  it.each(CALLABLE_NAMES.filter((name) => name !== 'getProfile'))(
    'who has no claims is refused by %s',
    async (callableName) => {
      await expectRefusal(sendValidRequest(unregisteredSession, callableName), 'staleClaims');
    },
  );
});

describe.each(['addUser', 'updateUser', 'setUserActive', 'createBranch'])('%s', (callableName) => {
  it.each(ROLES.filter((role) => role !== 'organizer'))('is forbidden to the %s', async (role) => {
    await expectRefusal(sendValidRequest(team[role], callableName), 'forbidden');
  });
});

describe('reportCrash', () => {
  it('accepts a report from an active user', async () => {
    expect(await sendValidRequest(team.customer, 'reportCrash')).toEqual({});
  });

  it('refuses a stack of more than 4,000 characters', async () => {
    const report = { ...buildValidRequest('reportCrash'), stack: 'x'.repeat(4_001) };

    await expectRefusal(team.customer.call('reportCrash', report), 'invalidRequest');
  });
});
