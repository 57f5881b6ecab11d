import { RETRY_INTERVAL_MS } from './sync-engine';
import { NETWORK_CALL_NAMES } from '../../../../tests/support/drafts/fault-injector';
import { inspectCar } from '../../../../tests/support/drafts/fill-draft';
import { setUpDevice, setUpInspection, waitForSync } from '../../../../tests/support/drafts/set-up-device';
import { buildJob } from '../../../../tests/support/factories/job';
import { REQUEST_TIMEOUT_MS } from '../../services/firebase/apply-timeout';
import { countPendingPhotos, listPhotoKeysInState } from '../drafts/draft-photos';

jest.useFakeTimers();

it('uploads photos while the agent is still inspecting', async () => {
  const { device, draftId } = await setUpInspection();

  await waitForSync();

  expect(countPendingPhotos(device.getDraft(draftId))).toBe(0);
});

it('uploads three photos at a time', async () => {
  const { device, photoKeys } = await setUpInspection();
  device.injectFault('putFile', 'stall', { count: Infinity });

  await waitForSync();

  const uploadUrls = device.listCalls('putFile').map((call) => call.target);
  expect(photoKeys.filter((key) => uploadUrls.join().includes(key))).toEqual(photoKeys.slice(0, 3));
});

it('sends no request while offline', async () => {
  const { device, editor } = await setUpInspection({ isOnline: false });

  editor.submit();
  await jest.advanceTimersByTimeAsync(2 * RETRY_INTERVAL_MS);

  expect(device.listCalls(...NETWORK_CALL_NAMES)).toEqual([]);
});

it('uploads queued drafts first, oldest first', async () => {
  const jobs = ['job-1', 'job-2', 'job-3'].map((id) => buildJob({ id, status: 'inspecting' }));
  const device = await setUpDevice({ jobs, isOnline: false });
  const [unqueued, newer, older] = await Promise.all(jobs.map((job) => inspectCar(device.manager, job)));
  older.editor.submit();
  await jest.advanceTimersByTimeAsync(1_000);
  newer.editor.submit();

  device.setOnline(true);
  await waitForSync();

  const expectedKeys = [...older.photoKeys, ...newer.photoKeys, ...unqueued.photoKeys];
  expect([...device.server.objectsByKey.keys()].filter((key) => expectedKeys.includes(key))).toEqual(
    expectedKeys,
  );
});

it('submits a later job while the start of an earlier one stalls', async () => {
  const jobs = [buildJob({ id: 'job-1' }), buildJob({ id: 'job-2' })];
  const device = await setUpDevice({ jobs });
  device.injectFault('startInspection', 'stall', { target: 'job-1', count: Infinity });

  for (const job of jobs) (await inspectCar(device.manager, job)).editor.submit();
  await waitForSync();

  expect(device.server.submissions).toMatchObject([{ draftId: 'job-2/1' }]);
});

describe('when photo 2 of 6 keeps failing', () => {
  async function setUpFailingPhoto() {
    const fixture = await setUpInspection();
    const failingKey = fixture.photoKeys[1];
    fixture.device.injectFault('putFile', 'fail', { target: failingKey, count: Infinity });
    await waitForSync();
    return { ...fixture, failingKey };
  }

  it('uploads the other five', async () => {
    const { device, draftId, failingKey } = await setUpFailingPhoto();

    expect(listPhotoKeysInState(device.getDraft(draftId), 'compressed')).toEqual([failingKey]);
  });

  it('retries it 3 times, each time with a newly signed URL', async () => {
    const { device, failingKey } = await setUpFailingPhoto();

    const attempts = device.listCalls('putFile').filter((call) => call.target.includes(failingKey));

    expect(new Set(attempts.map((call) => call.target)).size).toBe(4);
  });

  it('doubles the backoff between its attempts', async () => {
    const { device, failingKey } = await setUpFailingPhoto();

    const attempts = device.listCalls('putFile').filter((call) => call.target.includes(failingKey));

    const offsetsSeconds = attempts.map((call) =>
      Math.round((call.startedAtMs - attempts[0].startedAtMs) / 1_000),
    );
    expect(offsetsSeconds).toEqual([0, 1, 3, 7]);
  });

  it('lists its failure', async () => {
    const { device, failingKey } = await setUpFailingPhoto();

    expect(device.listFailures()).toMatchObject([{ task: { photoKey: failingKey }, reason: 'offline' }]);
  });

  it('uploads it on Retry', async () => {
    const { device, draftId } = await setUpFailingPhoto();
    device.clearFaults();

    device.manager.syncEngine.retry();
    await waitForSync();

    expect(countPendingPhotos(device.getDraft(draftId))).toBe(0);
  });

  it('uploads it when the retry timer fires', async () => {
    const { device, draftId } = await setUpFailingPhoto();
    device.clearFaults();

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(countPendingPhotos(device.getDraft(draftId))).toBe(0);
  });

  it('drops its failure when the agent deletes it', async () => {
    const { device, editor, failingKey } = await setUpFailingPhoto();

    editor.deletePhoto(failingKey);

    expect(device.listFailures()).toEqual([]);
  });
});

describe('when the network is connected but passes no traffic', () => {
  async function setUpStalledLaunch() {
    const fixture = await setUpInspection({ isOnline: false });
    const { device, editor } = fixture;
    editor.submit();
    await waitForSync();
    for (const name of NETWORK_CALL_NAMES) device.injectFault(name, 'stall', { count: Infinity });
    device.isOnline = true;
    await device.restart();
    return fixture;
  }

  it('times the requests out and keeps the submit queued', async () => {
    const { device, draftId } = await setUpStalledLaunch();

    await jest.advanceTimersByTimeAsync(4 * REQUEST_TIMEOUT_MS + 7_000);

    expect(device.listFailures()).toMatchObject([{ reason: 'timeout' }]);
    expect(device.getDraft(draftId).queue.state).toBe('queued');
  });

  it('submits without user action once traffic passes', async () => {
    const { device } = await setUpStalledLaunch();
    await jest.advanceTimersByTimeAsync(10 * RETRY_INTERVAL_MS);

    device.clearFaults();
    await jest.advanceTimersByTimeAsync(2 * RETRY_INTERVAL_MS);

    expect(device.server.submissions).toHaveLength(1);
  });
});
