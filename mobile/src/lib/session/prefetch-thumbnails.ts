import { getThumbnailKey, type Photo } from '@lotmark/domain';
import { Image } from 'expo-image';

import type { MediaStore } from '../../services/media-store/media-store';

/** Downloads the thumbnails that the image disk cache lacks, one at a time to leave the link to uploads. */
export async function prefetchThumbnails(
  photos: Photo[],
  mediaStore: MediaStore,
  signal: AbortSignal,
): Promise<void> {
  for (const { key } of photos) {
    const cacheKey = getThumbnailKey(key);
    if (await Image.getCachePathAsync(cacheKey)) continue;

    signal.throwIfAborted();
    const image = await Image.loadAsync({ uri: await mediaStore.getUrl(cacheKey), cacheKey });
    image.release();
  }
}
