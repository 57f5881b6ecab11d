import { getThumbnailKey } from '@lotmark/domain';
import { Image } from 'expo-image';

import { prefetchThumbnails } from './prefetch-thumbnails';
import { buildPhoto } from '../../../../tests/support/factories/inspection';

jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn(), loadAsync: jest.fn() } }));

const photo = buildPhoto();
const mediaStore = { getUrl: async (key) => `https://bucket.test/${key}` };

beforeEach(() => {
  Image.getCachePathAsync.mockReset().mockResolvedValue(null);
  Image.loadAsync.mockReset().mockResolvedValue({ release: jest.fn() });
});

it('loads a thumbnail under its media key', async () => {
  const cacheKey = getThumbnailKey(photo.key);

  await prefetchThumbnails([photo], mediaStore, new AbortController().signal);

  expect(Image.loadAsync).toHaveBeenCalledWith({ uri: `https://bucket.test/${cacheKey}`, cacheKey });
});

it('skips a thumbnail that is already cached', async () => {
  Image.getCachePathAsync.mockResolvedValue('/cache/thumbnail');

  await prefetchThumbnails([photo], mediaStore, new AbortController().signal);

  expect(Image.loadAsync).not.toHaveBeenCalled();
});

it('loads nothing after sign-out', async () => {
  await Promise.allSettled([prefetchThumbnails([photo], mediaStore, AbortSignal.abort())]);

  expect(Image.loadAsync).not.toHaveBeenCalled();
});
