import type { Draft } from './draft';
import type { CompressionFileNames } from '../../services/photo-file-store/photo-file-store';

/** Accepts a photo key or the name of one of its files. */
export function getPhotoId(keyOrFileName: string): string {
  return keyOrFileName.slice(keyOrFileName.lastIndexOf('/') + 1, keyOrFileName.indexOf('.'));
}

export function getPhotoFileNames(photoKey: string): CompressionFileNames {
  const photoId = getPhotoId(photoKey);
  return {
    original: `${photoId}.original.jpg`,
    full: `${photoId}.jpg`,
    thumbnail: `${photoId}.thumbnail.jpg`,
  };
}

export function listReferencedFileNames(draft: Draft): string[] {
  return Object.entries(draft.photoStates).flatMap(([photoKey, state]) => {
    const { original, full, thumbnail } = getPhotoFileNames(photoKey);
    return state === 'captured' ? [original, full, thumbnail] : [full, thumbnail];
  });
}
