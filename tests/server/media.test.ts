import { getThumbnailKey } from '@lotmark/domain';

import { setMediaFaults } from '../../dev/media-server/media-server-control';
import { expectRefusal, listOutcomes } from '../support/emulator/call-outcomes';
import { performAction } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { downloadKey, PHOTO_BYTES, uploadInspection, uploadKey } from '../support/emulator/photos';
import { createUserSession, resetWithTeam } from '../support/emulator/team';
import { buildPhoto } from '../support/factories/inspection';

let team;
let job;
let key;

beforeAll(async () => {
  team = await resetWithTeam();
  team.otherAgent = await createUserSession('saleAgent');
});

beforeEach(async () => {
  job = await createJobInStatus(team, 'inspecting');
  key = buildPhoto({ jobId: job.id }).key;
});

afterEach(() => setMediaFaults({}));

describe('createUploadUrl', () => {
  it("lets the job's agent store a photo that the customer can download", async () => {
    await uploadKey(team.saleAgent, key);

    expect(await downloadKey(team.customer, key)).toEqual(PHOTO_BYTES);
  });

  it('does not let a key be written twice', async () => {
    await uploadKey(team.saleAgent, key);

    await expect(uploadKey(team.saleAgent, key)).rejects.toThrow('status 412');
  });

  it.each(['otherAgent', 'organizer', 'customer'])('is forbidden to the %s', async (member) => {
    await expectRefusal(uploadKey(team[member], key), 'forbidden');
  });

  it.each(['assigned', 'submitted'])('is refused while the job is %s', async (status) => {
    const otherJob = await createJobInStatus(team, status);

    await expectRefusal(
      uploadKey(team.saleAgent, buildPhoto({ jobId: otherJob.id }).key),
      'invalidTransition',
    );
  });

  it("refuses a key that leaves the job's prefix", async () => {
    await expectRefusal(uploadKey(team.saleAgent, `jobs/${job.id}/../other/photo.jpg`), 'invalidRequest');
  });
});

describe('getDownloadUrls', () => {
  it('signs the keys of visible jobs and refuses the others in the same batch', async () => {
    const hiddenJob = await createJobInStatus({ ...team, saleAgent: team.otherAgent }, 'assigned');
    const refusedKeys = [buildPhoto({ jobId: hiddenJob.id }).key, buildPhoto({ jobId: 'missing-job' }).key];

    const response = await team.saleAgent.call('getDownloadUrls', { keys: [key, ...refusedKeys] });

    expect(response).toEqual({ urlsByKey: { [key]: expect.stringContaining(key) }, refusedKeys });
  });

  it('accepts an empty batch', async () => {
    expect(await team.customer.call('getDownloadUrls', { keys: [] })).toEqual({
      urlsByKey: {},
      refusedKeys: [],
    });
  });
});

describe('removeMedia', () => {
  it('deletes a photo that was never submitted', async () => {
    await uploadKey(team.saleAgent, key);

    await team.saleAgent.call('removeMedia', { key });

    expect(await downloadKey(team.saleAgent, key)).toBeNull();
  });

  it('can be repeated', async () => {
    await team.saleAgent.call('removeMedia', { key });

    expect(await team.saleAgent.call('removeMedia', { key })).toEqual({});
  });

  it('does not free the key for another upload', async () => {
    await team.saleAgent.call('removeMedia', { key });

    await expectRefusal(uploadKey(team.saleAgent, key), 'invalidRequest');
  });

  it.each(['otherAgent', 'organizer', 'customer'])('is forbidden to the %s', async (member) => {
    await expectRefusal(team[member].call('removeMedia', { key }), 'forbidden');
  });
});

describe('removeMedia for a photo of an inspection', () => {
  let inspection;

  beforeEach(async () => {
    inspection = await uploadInspection(team.saleAgent, job);
    key = inspection.photos[0].key;
  });

  it('keeps the photo and thumbnail of a submitted revision, also after a return', async () => {
    const submittedJob = await performAction(team, job, 'submitInspection', { inspection });
    await performAction(team, submittedJob, 'returnInspection');

    await expectRefusal(team.saleAgent.call('removeMedia', { key }), 'photoInUse');
    await expectRefusal(team.saleAgent.call('removeMedia', { key: getThumbnailKey(key) }), 'photoInUse');
    expect(await downloadKey(team.customer, key)).toEqual(PHOTO_BYTES);
  });

  it('blocks a submit of the photo before the bucket has deleted it', async () => {
    await setMediaFaults({ pathSubstring: key, failureCount: 100 });
    await expect(team.saleAgent.call('removeMedia', { key })).rejects.toMatchObject({
      code: 'functions/unknown',
    });

    const call = performAction(team, job, 'submitInspection', { inspection });

    const error = await expectRefusal(call, 'missingPhotos');
    expect(error.details.missingKeys).toEqual([key]);
  });

  it('and a simultaneous submit never both succeed', async () => {
    await setMediaFaults({ pathSubstring: key, delayMs: 500 });

    const outcomes = await listOutcomes([
      team.saleAgent.call('removeMedia', { key }),
      performAction(team, job, 'submitInspection', { inspection }),
    ]);

    expect([
      ['missingPhotos', 'success'],
      ['photoInUse', 'success'],
    ]).toContainEqual(outcomes);
  });
});
