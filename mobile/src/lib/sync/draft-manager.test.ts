import { RETRY_INTERVAL_MS } from './sync-engine';
import { NETWORK_CALL_NAMES } from '../../../../tests/support/drafts/fault-injector';
import {
  flushDeviceCalls,
  setUpInspection,
  waitForSync,
} from '../../../../tests/support/drafts/set-up-device';
import { CAPTURE_URI } from '../../../../tests/support/drafts/set-up-editor';
import { REQUEST_LATENCY_MS } from '../../../../tests/support/drafts/simulated-services';
import { getPhotoFileNames } from '../drafts/photo-file-names';

jest.useFakeTimers();

it('restores the text and photos of a half-typed defect after a kill in the camera', async () => {
  const { device, editor, draftId } = await setUpInspection({ isOnline: false });
  editor.openDefectForm({ id: 'defect-1' });
  editor.updateDefectForm({ description: 'Deep scr' });
  const photoKey = await editor.addCapture(CAPTURE_URI, 'defect');
  await flushDeviceCalls();

  await device.restart();

  expect(device.getDraft(draftId).defectForm.values).toMatchObject({
    description: 'Deep scr',
    photoKeys: [photoKey],
  });
  expect(device.listFileNames()).toContain(getPhotoFileNames(photoKey).full);
});

describe('a stored draft that cannot be parsed', () => {
  async function restartWithTruncatedDraft() {
    const { device, draftId } = await setUpInspection({ isOnline: false });
    const [[key, value]] = device.storage.valuesByKey;
    device.storage.valuesByKey.set(key, value.slice(0, -1));
    await device.restart();
    return { device, draftId };
  }

  it('is counted as unreadable', async () => {
    const { device } = await restartWithTruncatedDraft();

    expect(device.manager.unreadableDraftCount).toBe(1);
  });

  it('is reported to the crash reporter', async () => {
    const { device, draftId } = await restartWithTruncatedDraft();

    expect(device.reportedErrorSources).toEqual([`readDraft ${draftId}`]);
  });

  it('keeps its files', async () => {
    const { device } = await restartWithTruncatedDraft();

    expect(device.listFileNames()).toHaveLength(12);
  });
});

it('starts no request after sign-out', async () => {
  const { device, editor } = await setUpInspection();
  editor.submit();
  await jest.advanceTimersByTimeAsync(REQUEST_LATENCY_MS);
  const previousCalls = device.listCalls(...NETWORK_CALL_NAMES);

  await device.signOut();
  await jest.advanceTimersByTimeAsync(2 * RETRY_INTERVAL_MS);

  expect(device.listCalls(...NETWORK_CALL_NAMES)).toEqual(previousCalls);
});

it('drops a response that arrives after sign-out', async () => {
  const { device } = await setUpInspection();

  await device.signOut();
  await waitForSync();

  expect(device.server.getJob('job-1').status).toBe('inspecting');
  expect(device.receivedJobs).toEqual([]);
});

it("neither shows nor sends a draft under another user's sign-in", async () => {
  const { device, editor } = await setUpInspection({ isOnline: false });
  editor.submit();
  await device.signOut();

  await device.signIn('agent-2');
  device.setOnline(true);
  await waitForSync();

  expect(device.manager.store.listDrafts()).toEqual([]);
  expect(device.listCalls(...NETWORK_CALL_NAMES)).toEqual([]);
});

it('reports an expired sign-in without retrying', async () => {
  const { device, editor } = await setUpInspection();
  await waitForSync();
  device.isSignInExpired = true;

  editor.submit();
  await flushDeviceCalls();

  expect(device.apiErrorReasons).toEqual(['signedOut']);
});

it('sends the draft of an expired sign-in when its owner signs in again', async () => {
  const { device, editor } = await setUpInspection();
  await waitForSync();
  device.isSignInExpired = true;
  editor.submit();
  await waitForSync();
  await device.signOut();

  await device.signIn('agent-1');
  await waitForSync();

  expect(device.server.submissions).toHaveLength(1);
});
