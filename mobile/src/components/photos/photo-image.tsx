import { getThumbnailKey } from '@lotmark/domain';
import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/services-context';
import { useDrafts } from '../../hooks/drafts/use-drafts';
import { useMediaUrl } from '../../hooks/photos/use-media-url';
import { getPhotoFileNames } from '../../lib/drafts/photo-file-names';
import { DURATIONS_MS } from '../../theme';

interface PhotoImageProps {
  photoKey: string;
  size: 'thumbnail' | 'full';
  contentFit?: ImageContentFit;
  renderFailure: (retry: () => void) => ReactNode;
}

/** Fills its parent with a photo: from this phone's file while a draft has one, otherwise from the bucket. */
export function PhotoImage({
  photoKey,
  size,
  contentFit = 'cover',
  renderFailure,
}: PhotoImageProps): ReactElement {
  const { photoFileStore } = useServices();
  const state = useDrafts(
    (drafts) => Object.values(drafts).find((draft) => photoKey in draft.photoStates)?.photoStates[photoKey],
  );

  if (state === 'captured' || state === 'compressed' || state === 'uploaded') {
    const fileName = getPhotoFileNames(photoKey)[state === 'captured' ? 'original' : size];
    return (
      <Image
        source={{ uri: photoFileStore.getUri(fileName) }}
        recyclingKey={photoKey}
        contentFit={contentFit}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const mediaKey = size === 'full' ? photoKey : getThumbnailKey(photoKey);
  return (
    <RemoteImage key={mediaKey} mediaKey={mediaKey} contentFit={contentFit} renderFailure={renderFailure} />
  );
}

interface RemoteImageProps extends Pick<PhotoImageProps, 'contentFit' | 'renderFailure'> {
  mediaKey: string;
}

function RemoteImage({ mediaKey, contentFit, renderFailure }: RemoteImageProps): ReactNode {
  const { data: url, dataUpdatedAt, isFetching, refetch } = useMediaUrl(mediaKey);
  // A failure applies to one signed URL, so the next one gets its own attempt.
  const [failedUrlTime, setFailedUrlTime] = useState<number | null>(null);

  if (url === undefined || failedUrlTime === dataUpdatedAt)
    return isFetching ? null : renderFailure(() => void refetch());

  return (
    <Image
      source={{ uri: url, cacheKey: mediaKey }}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      transition={DURATIONS_MS.imageFade}
      onError={() => setFailedUrlTime(dataUpdatedAt)}
      style={StyleSheet.absoluteFill}
    />
  );
}
