import { CreateBucketCommand, ListBucketsCommand } from '@aws-sdk/client-s3';
import { SIGNED_URL_LIFETIME_SECONDS } from '@lotmark/domain';
import { createS3Client, createS3MediaBucket } from '@lotmark/functions/src/media/s3-media-bucket';

import { DEV_SETTINGS } from '../../dev/functions/dev-settings';
import { uploadMedia } from '../../dev/seed/upload-media';
import { expectRefusal } from '../support/emulator/call-outcomes';
import { performAction } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { downloadKey, PHOTO_BYTES, uploadInspection, uploadKey } from '../support/emulator/photos';
import { createUserSession, resetWithTeam } from '../support/emulator/team';
import { buildInspection, buildPhoto } from '../support/factories/inspection';

const LIST_PAGE_SIZE = 1_000;

const bucket = createS3MediaBucket(DEV_SETTINGS.media);
let team;
let job;
let key;

beforeAll(async () => {
  if (!process.env.MEDIA_ENDPOINT) {
    throw new Error(
      'Set MEDIA_ENDPOINT, MEDIA_ACCESS_KEY_ID and MEDIA_SECRET_ACCESS_KEY to an S3 server for tests',
    );
  }
  await createBucketIfMissing();
  team = await resetWithTeam();
});

beforeEach(async () => {
  job = await createJobInStatus(team, 'inspecting');
  key = buildPhoto({ jobId: job.id }).key;
});

async function createBucketIfMissing() {
  const { bucketName } = DEV_SETTINGS.media;
  const client = createS3Client(DEV_SETTINGS.media);
  const { Buckets = [] } = await client.send(new ListBucketsCommand());
  if (!Buckets.some(({ Name }) => Name === bucketName))
    await client.send(new CreateBucketCommand({ Bucket: bucketName }));
}

function createUploadUrl() {
  return team.saleAgent.call('createUploadUrl', { key, byteLength: PHOTO_BYTES.byteLength });
}

async function signInThePast(ageSeconds, sign) {
  jest.useFakeTimers({ now: Date.now() - ageSeconds * 1_000 });
  return sign().finally(() => jest.useRealTimers());
}

describe('a signed upload', () => {
  it('stores the bytes that the customer downloads', async () => {
    await uploadKey(team.saleAgent, key);

    expect(await downloadKey(team.customer, key)).toEqual(PHOTO_BYTES);
  });

  it('is accepted a minute before it expires', async () => {
    const upload = await signInThePast(SIGNED_URL_LIFETIME_SECONDS - 60, () =>
      bucket.signUpload(key, PHOTO_BYTES.byteLength),
    );

    await uploadMedia(upload, PHOTO_BYTES);

    expect(await downloadKey(team.saleAgent, key)).toEqual(PHOTO_BYTES);
  });

  it('is refused once it has expired', async () => {
    const upload = await signInThePast(SIGNED_URL_LIFETIME_SECONDS + 60, () =>
      bucket.signUpload(key, PHOTO_BYTES.byteLength),
    );

    await expect(uploadMedia(upload, PHOTO_BYTES)).rejects.toThrow('status 403');
  });

  it('is refused for an altered key', async () => {
    const { uploadUrl, headers } = await createUploadUrl();
    const alteredUpload = { uploadUrl: uploadUrl.replace(job.id, 'other-job'), headers };

    await expect(uploadMedia(alteredUpload, PHOTO_BYTES)).rejects.toThrow('status 403');
  });

  it('is refused for an altered content type', async () => {
    const { uploadUrl, headers } = await createUploadUrl();
    const alteredUpload = { uploadUrl, headers: { ...headers, 'Content-Type': 'text/html' } };

    await expect(uploadMedia(alteredUpload, PHOTO_BYTES)).rejects.toThrow('status 403');
  });

  it('is refused for more bytes than were signed', async () => {
    const oversizedBytes = new Uint8Array(PHOTO_BYTES.byteLength + 1);

    await expect(uploadMedia(await createUploadUrl(), oversizedBytes)).rejects.toThrow('status 403');
  });

  it('cannot overwrite a stored photo', async () => {
    await uploadKey(team.saleAgent, key);

    await expect(uploadKey(team.saleAgent, key, Uint8Array.of(1, 2, 3))).rejects.toThrow('status 412');
    expect(await downloadKey(team.customer, key)).toEqual(PHOTO_BYTES);
  });

  it('cannot overwrite a stored photo by omitting If-None-Match', async () => {
    await uploadKey(team.saleAgent, key);
    const upload = { ...(await createUploadUrl()), headers: { 'Content-Type': 'image/jpeg' } };

    await expect(uploadMedia(upload, new Uint8Array(PHOTO_BYTES.byteLength))).rejects.toThrow(
      /status 40[03]/,
    );
    expect(await downloadKey(team.customer, key)).toEqual(PHOTO_BYTES);
  });
});

describe('a stored photo', () => {
  beforeEach(() => uploadKey(team.saleAgent, key));

  it('gets no URL for another customer', async () => {
    const otherCustomer = await createUserSession('customer');

    expect(await otherCustomer.call('getDownloadUrls', { keys: [key] })).toEqual({
      urlsByKey: {},
      refusedKeys: [key],
    });
  });

  it('is not served without a signature', async () => {
    const { origin, pathname } = new URL(await bucket.signDownloadUrl(key));

    expect((await fetch(origin + pathname)).status).toBe(403);
  });

  it('is not served from an expired URL', async () => {
    const url = await signInThePast(SIGNED_URL_LIFETIME_SECONDS + 60, () => bucket.signDownloadUrl(key));

    expect((await fetch(url)).status).toBe(403);
  });

  it('is deleted by removeMedia', async () => {
    await team.saleAgent.call('removeMedia', { key });

    expect(await downloadKey(team.saleAgent, key)).toBeNull();
  });
});

describe("the listing of a job's keys", () => {
  it('lets an inspection with stored photos be submitted', async () => {
    const inspection = await uploadInspection(team.saleAgent, job);

    expect(await performAction(team, job, 'submitInspection', { inspection })).toMatchObject({
      status: 'submitted',
    });
  });

  it('blocks an inspection without stored photos', async () => {
    const inspection = buildInspection({ jobId: job.id });

    await expectRefusal(performAction(team, job, 'submitInspection', { inspection }), 'missingPhotos');
  });

  it('continues past the first page', async () => {
    const keys = Array.from({ length: LIST_PAGE_SIZE + 1 }, () => buildPhoto({ jobId: job.id }).key);
    for (const photoKey of keys)
      await uploadMedia(await bucket.signUpload(photoKey, PHOTO_BYTES.byteLength), PHOTO_BYTES);

    expect(await bucket.listKeys(`jobs/${job.id}/`)).toEqual(new Set(keys));
  });
});
