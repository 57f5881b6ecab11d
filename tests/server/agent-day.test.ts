import { getThumbnailKey, listMediaKeys } from '@lotmark/domain';

import { getCaptureUri } from '../support/drafts/fill-draft';
import { expandToBytes } from '../support/drafts/photo-bytes';
import { listEvents, readDocument, readJob } from '../support/emulator/documents';
import { createJobInStatus } from '../support/emulator/jobs';
import { runNodeScript } from '../support/emulator/run-node-script';
import { resetWithTeam } from '../support/emulator/team';

const CAR_COUNT = 12;
const PHOTO_COUNT = 24;
const DROP_RATE = 0.3;
const DAY_TIMEOUT_MS = 300_000;

let agent;
let deviceContents;
const jobs = [];

/** The phone is a process of its own, so that the timeout ends a sync that never completes. */
async function runAgentDay() {
  const scriptPath = require.resolve('../support/drafts/run-agent-day');
  const scriptArguments = [String(PHOTO_COUNT), String(DROP_RATE)];
  const { stdout } = await runNodeScript(scriptPath, scriptArguments, { timeout: DAY_TIMEOUT_MS });
  return JSON.parse(stdout);
}

async function countIdenticalPhotos(job) {
  const { photos } = await readDocument(`jobs/${job.id}/inspections/1`);
  const { urlsByKey } = await agent.call('getDownloadUrls', {
    keys: photos.flatMap(({ key }) => listMediaKeys(key)),
  });

  async function hasContent(key, expectedContent) {
    const response = await fetch(urlsByKey[key]);
    return expandToBytes(expectedContent).equals(await response.bytes());
  }

  const results = await Promise.all(
    photos.map(async ({ key }, index) => {
      const captureUri = getCaptureUri(job.id, index);
      return (
        (await hasContent(key, `full size of ${captureUri}`)) &&
        (await hasContent(getThumbnailKey(key), `thumbnail of ${captureUri}`))
      );
    }),
  );
  return results.filter((isIdentical) => isIdentical).length;
}

describe('12 cars inspected offline with restarts, then sent over a link that drops 30% of requests', () => {
  beforeAll(async () => {
    const team = await resetWithTeam();
    agent = team.saleAgent;
    while (jobs.length < CAR_COUNT) jobs.push(await createJobInStatus(team, 'assigned'));

    deviceContents = await runAgentDay();
  }, 2 * DAY_TIMEOUT_MS);

  it('moves every job to Submitted', async () => {
    const storedJobs = await Promise.all(jobs.map(readJob));

    expect(storedJobs.map((job) => job.status)).toEqual(Array(CAR_COUNT).fill('submitted'));
  });

  it('writes one start event and one submit event per job', async () => {
    for (const job of jobs) {
      const agentEvents = (await listEvents(job)).filter((event) => event.actorId === agent.user.id);

      expect(agentEvents.map((event) => event.type)).toEqual(['inspectionStarted', 'inspectionSubmitted']);
    }
  });

  it('stores the bytes of every photo and thumbnail unchanged', async () => {
    for (const job of jobs) expect(await countIdenticalPhotos(job)).toBe(PHOTO_COUNT);
  });

  it('leaves no draft and no file on the device', () => {
    expect(deviceContents).toEqual({ storageKeys: [], fileNames: [] });
  });
});
