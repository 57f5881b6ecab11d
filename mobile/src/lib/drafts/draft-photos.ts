import type { Photo } from '@lotmark/domain';

import type { Draft, PhotoState } from './draft';
import type { ImageSize } from '../../services/photo-file-store/photo-file-store';

export function listPhotoKeysInState({ photoStates }: Draft, ...states: PhotoState[]): string[] {
  return Object.keys(photoStates).filter((photoKey) =>
    states.some((state) => photoStates[photoKey] === state),
  );
}

export function countPendingPhotos(draft: Draft): number {
  return listPhotoKeysInState(draft, 'captured', 'compressed', 'fileMissing').length;
}

export function addPhoto(draft: Draft, photo: Photo): Draft {
  return {
    ...draft,
    inspection: { ...draft.inspection, photos: [...draft.inspection.photos, photo] },
    photoStates: { ...draft.photoStates, [photo.key]: 'captured' },
  };
}

export function deletePhoto(draft: Draft, photoKey: string): Draft {
  const { [photoKey]: state, ...photoStates } = draft.photoStates;
  const mayBeInBucket = state === 'compressed' || state === 'uploaded';

  return {
    ...draft,
    inspection: {
      ...draft.inspection,
      photos: draft.inspection.photos.filter(({ key }) => key !== photoKey),
    },
    photoStates,
    deletedPhotoKeys: mayBeInBucket ? [...draft.deletedPhotoKeys, photoKey] : draft.deletedPhotoKeys,
  };
}

/** Has no effect if the photo was deleted meanwhile. */
export function setPhotoState(draft: Draft, photoKey: string, state: PhotoState): Draft {
  if (!(photoKey in draft.photoStates)) return draft;
  return { ...draft, photoStates: { ...draft.photoStates, [photoKey]: state } };
}

export function markPhotoCompressed(draft: Draft, photoKey: string, { width, height }: ImageSize): Draft {
  const photos = draft.inspection.photos.map((photo) =>
    photo.key === photoKey ? { ...photo, width, height } : photo,
  );
  return setPhotoState({ ...draft, inspection: { ...draft.inspection, photos } }, photoKey, 'compressed');
}

export function markPhotoRemovedFromBucket(draft: Draft, photoKey: string): Draft {
  return { ...draft, deletedPhotoKeys: draft.deletedPhotoKeys.filter((key) => key !== photoKey) };
}
