import { getThumbnailKey } from '@lotmark/domain';

import { setMediaFaults } from '../../dev/media-server/media-server-control';
import { expectJobUnchanged, expectRefusal } from '../support/emulator/call-outcomes';
import { listDocuments, listEvents, readDocument, updateDocument } from '../support/emulator/documents';
import { performAction } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { uploadInspection, uploadKey } from '../support/emulator/photos';
import { createUserSession, resetWithTeam } from '../support/emulator/team';
import {
  buildDefect,
  buildPhoto,
  VALID_VIN,
  VIN_WITH_FAILED_CHECK_DIGIT,
} from '../support/factories/inspection';

let team;
let job;
let inspection;

beforeAll(async () => {
  team = await resetWithTeam();
});

beforeEach(async () => {
  team.saleAgent = await createUserSession('saleAgent');
  job = await createJobInStatus(team, 'inspecting');
  inspection = await uploadInspection(team.saleAgent, job, { defects: [buildDefect({ jobId: job.id })] });
});

afterEach(() => setMediaFaults({}));

function submitInspection(overrides = {}, saleAgent = team.saleAgent) {
  return performAction({ ...team, saleAgent }, job, 'submitInspection', {
    inspection: { ...inspection, ...overrides },
  });
}

async function expectNothingSubmitted() {
  await expectJobUnchanged(job);
  expect(await listDocuments(`jobs/${job.id}/inspections`)).toEqual([]);
}

describe('a valid submit', () => {
  it('stores the revision with every photo marked uploaded', async () => {
    await submitInspection();

    expect(await readDocument(`jobs/${job.id}/inspections/1`)).toMatchObject({
      agentId: team.saleAgent.user.id,
      defects: inspection.defects,
      photos: inspection.photos.map((photo) => ({ ...photo, uploaded: true })),
    });
  });

  it('copies a summary to the job', async () => {
    const { inspectionSummary } = await submitInspection();

    expect(inspectionSummary).toMatchObject({
      vin: VALID_VIN,
      grade: 'B',
      defectCount: 1,
      repairTotalCents: 28_000,
      unestimatedDefectCount: 0,
    });
  });

  it('makes the job searchable by VIN and plate as well as by lot number', async () => {
    const { searchTokens } = await submitInspection();

    expect(searchTokens).toEqual(expect.arrayContaining([VALID_VIN, '503214', 'KX482TD', '214']));
  });

  it('logs an overridden check digit', async () => {
    await submitInspection({ vin: VIN_WITH_FAILED_CHECK_DIGIT, overriddenVin: VIN_WITH_FAILED_CHECK_DIGIT });

    expect((await listEvents(job)).slice(-2)).toMatchObject([
      { type: 'inspectionSubmitted' },
      { type: 'vinOverridden', note: VIN_WITH_FAILED_CHECK_DIGIT },
    ]);
  });

  it('adds revision 2 with the same photos after a return, and leaves revision 1 as it was', async () => {
    job = await performAction(team, await submitInspection({ grade: 'B' }), 'returnInspection');

    await submitInspection({ grade: 'C' });

    expect(await listDocuments(`jobs/${job.id}/inspections`)).toMatchObject([
      { revision: 1, grade: 'B' },
      { revision: 2, grade: 'C' },
    ]);
  });
});

describe('a submit changes nothing', () => {
  it('when the inspection is invalid, and names the error', async () => {
    const photos = inspection.photos.filter((photo) => photo.slot !== 'odometer');

    const error = await expectRefusal(submitInspection({ photos }), 'invalidInspection');

    expect(error.message).toContain('{"code":"photoMissing","slot":"odometer"}');
    await expectNothingSubmitted();
  });

  it('when a photo is missing from the bucket, and lists its keys', async () => {
    const photo = buildPhoto({ jobId: job.id });

    const error = await expectRefusal(
      submitInspection({ photos: [...inspection.photos, photo] }),
      'missingPhotos',
    );

    expect(error.details.missingKeys).toEqual([photo.key, getThumbnailKey(photo.key)]);
    await expectNothingSubmitted();
  });

  it('when only a thumbnail is missing from the bucket', async () => {
    const photo = buildPhoto({ jobId: job.id });
    await uploadKey(team.saleAgent, photo.key);

    const error = await expectRefusal(
      submitInspection({ photos: [...inspection.photos, photo] }),
      'missingPhotos',
    );

    expect(error.details.missingKeys).toEqual([getThumbnailKey(photo.key)]);
    await expectNothingSubmitted();
  });

  it('when its photos belong to another job', async () => {
    const otherInspection = await uploadInspection(
      team.saleAgent,
      await createJobInStatus(team, 'inspecting'),
    );

    const error = await expectRefusal(submitInspection(otherInspection), 'invalidInspection');

    expect(error.message).toContain(`does not belong to job ${job.id}`);
    await expectNothingSubmitted();
  });

  it('when another agent sends it', async () => {
    const otherAgent = await createUserSession('saleAgent');

    await expectRefusal(submitInspection({}, otherAgent), 'forbidden');
    await expectNothingSubmitted();
  });

  it('when its agent is deactivated but still holds a token', async () => {
    await updateDocument(`users/${team.saleAgent.user.id}`, { active: false });

    await expectRefusal(submitInspection(), 'deactivated');
    await expectNothingSubmitted();
  });

  it('when the bucket fails, and reports that with code unknown', async () => {
    await setMediaFaults({ failureCount: 100 });

    await expect(submitInspection()).rejects.toMatchObject({ code: 'functions/unknown' });
    await expectNothingSubmitted();
  });
});
