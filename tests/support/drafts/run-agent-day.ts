// The phone's side of tests/server/agent-day.test.ts. Arguments: photos per car, drop rate of the link.
// It inspects and submits every job, then prints what is left on the device as JSON.

import { sleep } from './fault-injector';
import { getCaptureUri, inspectCar } from './fill-draft';
import { createLossyLink } from './lossy-link';
import { createSimulatedDevice } from './simulated-device';
import { TEST_LOGINS } from '../../../dev/test-logins';
import { listDocuments } from '../emulator/documents';
import { signIn } from '../emulator/sessions';

const POLL_INTERVAL_MS = 100;

async function runAgentDay(photoCount, dropRate) {
  const agent = await signIn(TEST_LOGINS.saleAgent);
  const jobs = await listDocuments('jobs');
  const device = createSimulatedDevice({ server: createLossyLink(agent, dropRate), isOnline: false });
  await device.signIn(agent.user.id);

  for (const job of jobs) await inspectCarWithRestarts(device, job, photoCount);
  device.setOnline(true);
  await syncUntilDraftCount(device, jobs.length - 1);
  await device.restart();
  await syncUntilDraftCount(device, 0);
  await device.signOut();

  return { storageKeys: await device.storage.getAllKeys(), fileNames: device.listFileNames() };
}

/** Kills the app twice: before the last photo, and after Submit. */
async function inspectCarWithRestarts(device, job, photoCount) {
  const lastIndex = photoCount - 1;
  const { draftId } = await inspectCar(device.manager, job, lastIndex);
  await restartWhenSaved(device, draftId);

  const editor = device.manager.createEditor(draftId);
  await editor.addCapture(getCaptureUri(job.id, lastIndex), 'other');
  if (!editor.submit()) throw new Error(`Draft ${draftId} did not pass validation`);
  await restartWhenSaved(device, draftId);
}

async function restartWhenSaved(device, draftId) {
  while (device.getSaveStatus(draftId) !== 'saved') await sleep(0);
  await device.restart();
}

/** The agent taps Retry whenever it is offered, so the test does not wait for the 30-second retry timer. */
async function syncUntilDraftCount(device, expectedCount) {
  while (device.manager.store.listDrafts().length > expectedCount) {
    if (device.listFailures().length > 0) device.manager.syncEngine.retry();
    await sleep(POLL_INTERVAL_MS);
  }
}

const [photoCount, dropRate] = process.argv.slice(2).map(Number);
void runAgentDay(photoCount, dropRate).then((deviceContents) => console.log(JSON.stringify(deviceContents)));
