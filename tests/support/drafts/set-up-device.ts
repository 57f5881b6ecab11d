import { inspectCar } from './fill-draft';
import { createSimulatedDevice } from './simulated-device';

/** Long enough for a task and its three retries, and shorter than every timeout and the retry interval. */
const SYNC_DURATION_MS = 10_000;

/** A simulated device on which agent-1 is signed in. */
export async function setUpDevice(options) {
  const device = createSimulatedDevice(options);
  await device.signIn('agent-1');
  return device;
}

/** A device with a complete, saved draft of job-1 and compressed photos. No request has reached the server. */
export async function setUpInspection(options) {
  const device = await setUpDevice(options);
  const { draftId, editor, photoKeys } = await inspectCar(device.manager, device.server.getJob('job-1'));
  await flushDeviceCalls();
  return { device, draftId, editor, photoKeys };
}

/** Completes the pending storage and file calls, which take no simulated time. */
export function flushDeviceCalls() {
  return jest.advanceTimersByTimeAsync(0);
}

export function waitForSync() {
  return jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
}
