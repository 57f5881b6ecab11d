import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { SENT_PUSHES_COLLECTION } from '../../dev/functions/dev-settings';
import { listDocuments, readUser } from '../support/emulator/documents';
import { createJobInStatus } from '../support/emulator/jobs';
import { createUserSession, resetWithTeam } from '../support/emulator/team';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 45_000;

let team;
let token;

beforeAll(async () => {
  team = await resetWithTeam();
});

beforeEach(() => {
  token = `ios:${randomUUID()}`;
});

async function waitUntil(predicate) {
  const signal = AbortSignal.timeout(POLL_TIMEOUT_MS);
  while (!(await predicate())) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
}

async function listSentPushes(job) {
  const pushes = await listDocuments(SENT_PUSHES_COLLECTION);
  return pushes.filter((push) => push.payload.jobId === job.id);
}

async function assignToNewAgent(userOverrides) {
  const saleAgent = await createUserSession('saleAgent', { name: 'Tess Novak', ...userOverrides });
  return createJobInStatus({ ...team, saleAgent }, 'assigned');
}

describe('push tokens', () => {
  it('are stored once when registered twice', async () => {
    const { call, user } = await createUserSession('customer');

    await call('registerPushToken', { token });
    await call('registerPushToken', { token });

    expect((await readUser(user)).pushTokens).toEqual([token]);
  });

  it("are taken from the phone's previous user", async () => {
    const previous = await createUserSession('customer', { pushTokens: [token, 'android:tablet'] });
    const { call } = await createUserSession('customer');

    await call('registerPushToken', { token });

    expect((await readUser(previous.user)).pushTokens).toEqual(['android:tablet']);
  });

  it('are limited to the 10 most recent', async () => {
    const pushTokens = Array.from({ length: 10 }, (_, index) => `android:old-${index}`);
    const { call, user } = await createUserSession('customer', { pushTokens });

    await call('registerPushToken', { token });

    expect((await readUser(user)).pushTokens).toEqual([...pushTokens.slice(1), token]);
  });

  it('are removed when unregistered', async () => {
    const { call, user } = await createUserSession('customer', { pushTokens: [token] });

    await call('unregisterPushToken', { token });

    expect((await readUser(user)).pushTokens).toEqual([]);
  });
});

describe('a notification', () => {
  it("is pushed to the recipient's devices with the job's id", async () => {
    const job = await assignToNewAgent({ pushTokens: [token] });

    await waitUntil(async () => (await listSentPushes(job)).length > 0);

    expect(await listSentPushes(job)).toEqual([
      {
        tokens: [token],
        payload: { title: 'Mazda 6', body: 'Assigned to Tess Novak · Olivia Grant', jobId: job.id },
      },
    ]);
  });

  it('is neither queued nor pushed for a user who has turned push off', async () => {
    const job = await assignToNewAgent({ pushTokens: [token], notificationsEnabled: false });

    expect(await listDocuments('pendingPushes')).toEqual([]);
    expect(await listSentPushes(job)).toEqual([]);
  });
});
