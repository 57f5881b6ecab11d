import { getMediaKeyJobId, getThumbnailKey, SIGNED_URL_LIFETIME_SECONDS } from '@lotmark/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';

import { useServices } from '../../context/services-context';
import { getPhotoFileNames } from '../../lib/drafts/photo-file-names';
import { getJobContentKey } from '../../lib/queries/job-cache';
import { TRANSIENT_QUERY_META } from '../../lib/session/query-cache';
import type { MediaStore } from '../../services/media-store/media-store';
import { useDrafts } from '../drafts/use-drafts';

const URL_STALE_TIME_MS = (SIGNED_URL_LIFETIME_SECONDS * 1000) / 2;

export type PhotoSize = 'thumbnail' | 'full';

interface PhotoSource {
  /** Null while loading and after a failure. Only a photo from the bucket has a `cacheKey`. */
  source: ImageSource | null;
  hasFailed: boolean;
  /** Records that `source` did not load, for every view of the photo. */
  reportFailure: () => void;
  retry: () => void;
}

/** This phone's file while a draft has one, otherwise the object in the bucket. */
export function usePhotoSource(photoKey: string, size: PhotoSize): PhotoSource {
  const { mediaStore } = useServices();
  const queryClient = useQueryClient();
  const draftUri = useDraftFileUri(photoKey, size);
  const mediaKey = size === 'full' ? photoKey : getThumbnailKey(photoKey);
  const queryKey = [...getJobContentKey(getMediaKeyJobId(mediaKey)), 'mediaUri', mediaKey];

  const {
    data: uri,
    isFetching,
    refetch,
  } = useQuery<string | null>({
    queryKey,
    queryFn: () => resolveMediaUri(mediaKey, mediaStore),
    enabled: draftUri === null,
    staleTime: (query) => (query.state.data ? URL_STALE_TIME_MS : 0),
    // The disk cache answers offline too.
    networkMode: 'offlineFirst',
    meta: TRANSIENT_QUERY_META,
  });
  const bucketSource = uri ? { uri, cacheKey: mediaKey } : null;
  const source = draftUri === null ? bucketSource : { uri: draftUri };

  return {
    source,
    hasFailed: source === null && !isFetching,
    reportFailure: () => void queryClient.setQueryData(queryKey, null),
    retry: () => void refetch(),
  };
}

function useDraftFileUri(photoKey: string, size: PhotoSize): string | null {
  const { photoFileStore } = useServices();
  const state = useDrafts(
    (drafts) => Object.values(drafts).find((draft) => photoKey in draft.photoStates)?.photoStates[photoKey],
  );
  const fileNames = getPhotoFileNames(photoKey);

  if (state === 'captured') return photoFileStore.getUri(fileNames.original);
  if (state === 'compressed' || state === 'uploaded') return photoFileStore.getUri(fileNames[size]);
  return null;
}

async function resolveMediaUri(mediaKey: string, mediaStore: MediaStore): Promise<string> {
  const cachePath = await Image.getCachePathAsync(mediaKey);
  return cachePath ? `file://${cachePath}` : mediaStore.getUrl(mediaKey);
}
