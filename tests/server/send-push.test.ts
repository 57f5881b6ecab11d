import { setTimeout } from 'node:timers/promises';

import { SENT_PUSHES_COLLECTION } from '../../dev/functions/dev-settings';
import { listDocuments } from '../support/emulator/documents';
import { createJobInStatus } from '../support/emulator/jobs';
import { createUserSession, resetWithTeam } from '../support/emulator/team';

const PUSH_TOKEN = 'ios:phone';
const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 45_000;

let team;

beforeAll(async () => {
  team = await resetWithTeam();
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

describe('a notification', () => {
  it("is pushed to the recipient's devices with the job's id", async () => {
    const job = await assignToNewAgent({ pushTokens: [PUSH_TOKEN] });

    await waitUntil(async () => (await listSentPushes(job)).length > 0);

    expect(await listSentPushes(job)).toEqual([
      {
        tokens: [PUSH_TOKEN],
        payload: { title: 'Mazda 6', body: 'Assigned to Tess Novak · Olivia Grant', jobId: job.id },
      },
    ]);
  });

  it('is neither queued nor pushed for a user who has turned push off', async () => {
    const job = await assignToNewAgent({ pushTokens: [PUSH_TOKEN], notificationsEnabled: false });

    expect(await listDocuments('pendingPushes')).toEqual([]);
    expect(await listSentPushes(job)).toEqual([]);
  });
});
