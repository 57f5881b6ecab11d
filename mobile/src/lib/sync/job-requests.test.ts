import { RETRY_INTERVAL_MS } from './sync-engine';
import { FAULT_DELAY_MS } from '../../../../tests/support/drafts/fault-injector';
import {
  flushDeviceCalls,
  setUpInspection,
  waitForSync,
} from '../../../../tests/support/drafts/set-up-device';
import { BLOCKED } from '../../../../tests/support/factories/draft';
import { REQUEST_TIMEOUT_MS } from '../../services/firebase/apply-timeout';

jest.useFakeTimers();

/** The start is confirmed and every photo is uploaded. */
async function setUpUploadedInspection() {
  const fixture = await setUpInspection();
  await waitForSync();
  return fixture;
}

describe('sendStart', () => {
  it('sends a start made offline ahead of the photos and the submit', async () => {
    const { device, editor } = await setUpInspection({ isOnline: false });
    editor.submit();

    device.setOnline(true);
    await waitForSync();

    const calls = device.listCalls('startInspection', 'putFile', 'submitInspection');
    expect(calls.map((call) => call.name)).toEqual([
      'startInspection',
      ...Array(12).fill('putFile'),
      'submitInspection',
    ]);
  });

  it('repeats the start with the current version of a rescheduled job', async () => {
    const { device, draftId } = await setUpInspection({ isOnline: false });
    const { version } = device.server.updateJob('job-1', { scheduledAt: '2027-01-09T10:30:00.000Z' });

    device.setOnline(true);
    await waitForSync();

    expect(device.getDraft(draftId)).toMatchObject({ isStartPending: false, baseVersion: version + 1 });
  });

  it('completes a start whose response was lost', async () => {
    const { device, draftId } = await setUpInspection({ isOnline: false });
    device.injectFault('startInspection', 'loseResponse');

    device.setOnline(true);
    await waitForSync();

    expect(device.getDraft(draftId)).toMatchObject({ isStartPending: false, queue: { state: 'editing' } });
  });

  it.each([{ status: 'cancelled' }, { agentId: 'agent-2' }])(
    'blocks the draft of a job with %j',
    async (fields) => {
      const { device, draftId } = await setUpInspection({ isOnline: false });
      device.server.updateJob('job-1', fields);

      device.setOnline(true);
      await waitForSync();

      expect(device.getDraft(draftId).queue).toEqual(BLOCKED);
    },
  );
});

describe('sendSubmit', () => {
  it('passes the submitted job to onJobReceived', async () => {
    const { device, editor } = await setUpUploadedInspection();

    editor.submit();
    await waitForSync();

    expect(device.receivedJobs.at(-1).status).toBe('submitted');
  });

  it('deletes the draft and its files once the server confirms', async () => {
    const { device, editor } = await setUpUploadedInspection();

    editor.submit();
    await waitForSync();

    expect(device.storage.valuesByKey.size).toBe(0);
    expect(device.listFileNames()).toEqual([]);
  });

  it.each(['fail', 'stall', 'delay', 'loseResponse'])(
    'submits once after the fault %s',
    async (faultType) => {
      const { device, editor, draftId } = await setUpUploadedInspection();
      device.injectFault('submitInspection', faultType);

      editor.submit();
      await jest.advanceTimersByTimeAsync(2 * FAULT_DELAY_MS);

      expect(device.server.submissions).toHaveLength(1);
      expect(device.getDraft(draftId)).toBeUndefined();
    },
  );

  it('reports no conflict after a kill between the commit and its response', async () => {
    const { device, editor, draftId } = await setUpUploadedInspection();
    device.injectFault('submitInspection', 'killAfter');
    editor.submit();
    await waitForSync();

    await device.restart();
    device.manager.store.blockDraftsWithoutOpenJob([]);
    await waitForSync();

    expect(device.server.submissions).toHaveLength(1);
    expect(device.getDraft(draftId)).toBeUndefined();
  });

  it('sends nothing until the requestId is stored', async () => {
    const { device, editor } = await setUpUploadedInspection();
    device.storage.isFull = true;

    editor.submit();
    await waitForSync();

    expect(device.listCalls('submitInspection')).toEqual([]);
    expect(device.listFailures()).toMatchObject([{ reason: 'deviceStorage' }]);
  });

  it('sends nothing after Edit has taken the draft out of the queue', async () => {
    const { device, editor } = await setUpInspection();
    editor.submit();

    editor.dequeue();
    await waitForSync();

    expect(device.listCalls('submitInspection')).toEqual([]);
  });

  it('ignores Edit in the same tick in which the submit began', async () => {
    const { device, editor, draftId } = await setUpUploadedInspection();
    editor.submit();

    editor.dequeue();

    expect(device.getDraft(draftId).queue.state).toBe('submitting');
  });

  it.each([{ scheduledAt: '2027-01-09T10:30:00.000Z' }, { status: 'cancelled' }, { agentId: 'agent-2' }])(
    'blocks the draft and keeps it whole when the job changed to %j',
    async (fields) => {
      const { device, editor, draftId } = await setUpUploadedInspection();
      const { inspection } = device.getDraft(draftId);
      device.server.updateJob('job-1', fields);

      editor.submit();
      await waitForSync();

      expect(device.readStoredDraft(draftId)).toMatchObject({ queue: BLOCKED, inspection });
      expect(device.listFileNames()).toHaveLength(12);
    },
  );

  it('uploads a key that the server reports missing again', async () => {
    const { device, editor, photoKeys } = await setUpUploadedInspection();
    device.server.objectsByKey.delete(photoKeys[0]);

    editor.submit();
    await waitForSync();

    expect(device.server.objectsByKey.has(photoKeys[0])).toBe(true);
    expect(device.server.submissions).toHaveLength(1);
  });

  it('reports no conflict when a timed-out submit succeeds after its resend found a photo missing', async () => {
    const { device, editor, draftId, photoKeys } = await setUpUploadedInspection();
    device.server.objectsByKey.delete(photoKeys[0]);
    device.injectFault('submitInspection', 'delay');
    editor.submit();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 2_000);
    device.injectFault('submitInspection', 'stall');

    await jest.advanceTimersByTimeAsync(2 * RETRY_INTERVAL_MS);

    expect(device.server.submissions).toHaveLength(1);
    expect(device.getDraft(draftId)).toBeUndefined();
  });
});

describe('a blocked draft', () => {
  async function setUpBlockedInspection() {
    const fixture = await setUpUploadedInspection();
    fixture.device.server.updateJob('job-1', { scheduledAt: '2027-01-09T10:30:00.000Z' });
    fixture.editor.submit();
    await waitForSync();
    return fixture;
  }

  it('is submitted with the reloaded version on "Send again"', async () => {
    const { device, editor } = await setUpBlockedInspection();

    editor.unblock(device.receivedJobs.at(-1));
    editor.submit();
    await waitForSync();

    expect(device.server.submissions).toHaveLength(1);
  });

  it('is deleted with its files on Discard', async () => {
    const { device, editor } = await setUpBlockedInspection();

    editor.discard();
    await flushDeviceCalls();

    expect(device.storage.valuesByKey.size).toBe(0);
    expect(device.listFileNames()).toEqual([]);
  });
});
