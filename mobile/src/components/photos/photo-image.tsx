import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoSource, type PhotoSize } from '../../hooks/photos/use-photo-source';
import { DURATIONS_MS } from '../../theme';

interface PhotoImageProps {
  photoKey: string;
  size: PhotoSize;
  contentFit?: ImageContentFit;
  /** Shown if the photo cannot be loaded. */
  fallback?: ReactNode;
}

/** Fills its parent with a photo. */
export function PhotoImage({ photoKey, size, contentFit = 'cover', fallback }: PhotoImageProps): ReactNode {
  const { source, hasFailed, reportFailure } = usePhotoSource(photoKey, size);
  if (!source) return hasFailed && fallback;

  return (
    <Image
      source={source}
      recyclingKey={photoKey}
      contentFit={contentFit}
      cachePolicy={source.cacheKey ? 'memory-disk' : 'none'}
      // Without this, iOS decodes a whole 12-megapixel capture for a thumbnail.
      enforceEarlyResizing={size === 'thumbnail' && !source.cacheKey}
      // Zooming in needs the photo's full resolution.
      allowDownscaling={contentFit === 'cover'}
      transition={DURATIONS_MS.imageFade}
      onError={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
