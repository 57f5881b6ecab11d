import { isJobOverdue, isJobReturned, JOB_STATUSES, jobSchema, ROLES } from '@lotmark/domain';

import { setEmulatorEnvironment } from '../../dev/seed/emulator-environment';
import { TEST_LOGINS } from '../../dev/test-logins';
import { listDocuments, listEvents } from '../support/emulator/documents';
import { downloadKey } from '../support/emulator/photos';
import { runNodeScript } from '../support/emulator/run-node-script';
import { signIn } from '../support/emulator/sessions';

setEmulatorEnvironment();

describe('npm run seed', () => {
  let jobs;

  beforeAll(async () => {
    await runNodeScript('dev/seed/index.ts');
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
