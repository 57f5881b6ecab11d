import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { isJobOverdue, isJobReturned, JOB_STATUSES, jobSchema, ROLES } from '@lotmark/domain';

import { setEmulatorEnvironment } from '../../dev/seed/emulator-environment';
import { resetEmulators } from '../../dev/seed/reset-emulators';
import { TEST_LOGINS } from '../../dev/test-logins';
import { listDocuments, listEvents } from '../support/emulator/documents';
import { downloadKey } from '../support/emulator/photos';
import { signIn } from '../support/emulator/sessions';

setEmulatorEnvironment();

function runScript(scriptPath, ...scriptArguments) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    env: process.env,
  });
}

function createOrganizer(email) {
  return runScript('functions/src/create-organizer.ts', '--email', email);
}

describe('npm run create-organizer', () => {
  beforeEach(resetEmulators);

  it('lets the first organizer sign in to an empty database', async () => {
    await createOrganizer(' Olivia.Grant@Example.com');

    const { user } = await signIn(TEST_LOGINS.organizer);

    expect(user).toMatchObject({ role: 'organizer', name: 'Olivia Grant' });
  });

  it('fails with the usage for an invalid address', async () => {
    await expect(createOrganizer('olivia')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});

describe('npm run seed', () => {
  let jobs;

  beforeAll(async () => {
    await runScript('dev/seed/index.ts');
    jobs = jobSchema.array().parse(await listDocuments('jobs'));
  });

  it('creates a job in every status', () => {
    expect(new Set(jobs.map((job) => job.status))).toEqual(new Set(JOB_STATUSES));
  });

  it.each(ROLES)('registers the test login of the %s', async (role) => {
    expect((await signIn(TEST_LOGINS[role])).user.role).toBe(role);
  });

  it('dates every timeline in order and in the past', async () => {
    for (const job of jobs) {
      const timestamps = [...(await listEvents(job)).map((event) => event.at), new Date().toISOString()];

      expect(timestamps).toEqual(timestamps.toSorted());
    }
  });

  it('makes only the returned job overdue', () => {
    const overdueJobs = jobs.filter((job) => isJobOverdue(job, new Date()));

    expect(overdueJobs).toEqual([jobs.find(isJobReturned)]);
  });

  it('stores the pictures as JPEG', async () => {
    const { inspectionSummary } = jobs.find((job) => job.status === 'approved');

    const bytes = await downloadKey(await signIn(TEST_LOGINS.organizer), inspectionSummary.coverPhotoKey);

    expect(bytes.slice(0, 2)).toEqual(Uint8Array.of(0xff, 0xd8));
  });
});
