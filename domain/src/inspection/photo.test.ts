import {
  createPhotoKey,
  findCoverPhoto,
  getMediaKeyJobId,
  listMediaKeys,
  mediaKeySchema,
  photoKeySchema,
} from './photo';
import { buildPhoto } from '../../../tests/support/factories/inspection';

describe('media keys', () => {
  const mediaKeys = ['jobs/job-1/photo-1.jpg', 'jobs/job-1/photo-1.thumbnail.jpg'];

  it('gives a photo a full-size key and a thumbnail key under its job', () => {
    expect(listMediaKeys(createPhotoKey('job-1', 'photo-1'))).toEqual(mediaKeys);
  });

  it.each(mediaKeys)('reads the job id from the valid key %s', (key) => {
    expect(getMediaKeyJobId(mediaKeySchema.parse(key))).toBe('job-1');
  });

  it.each([
    'jobs/job-1/../job-2/photo-1.jpg',
    'jobs/../photo-1.jpg',
    '/jobs/job-1/photo-1.jpg',
    'jobs/job-1/photo-1.png',
    'jobs/job-1/photo-1.jpg\n',
  ])('rejects the key %j', (key) => {
    expect(mediaKeySchema.safeParse(key).success).toBe(false);
  });

  it('rejects a thumbnail key as the key of a photo', () => {
    expect(photoKeySchema.safeParse('jobs/job-1/photo-1.thumbnail.jpg').success).toBe(false);
  });
});

describe('findCoverPhoto', () => {
  it.each([
    ['left', ['front', 'left', 'rear']],
    ['front', ['interior', 'rear', 'front']],
    [undefined, ['odometer', 'defect']],
  ])('selects the slot %p from %j', (expectedSlot, slots) => {
    const photos = slots.map((slot) => buildPhoto({ slot }));

    expect(findCoverPhoto(photos)?.slot).toBe(expectedSlot);
  });
});
