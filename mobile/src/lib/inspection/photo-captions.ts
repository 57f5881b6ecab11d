import {
  DEFECT_LOCATION_LABELS,
  DEFECT_TYPE_LABELS,
  PHOTO_SLOT_LABELS,
  photoSlotSchema,
  type Defect,
  type InspectionInput,
  type Photo,
} from '@lotmark/domain';

import type { Draft } from '../drafts/draft';
import { joinDetails } from '../format/format-text';

export interface CaptionedPhoto extends Photo {
  title: string;
  description: string | null;
}

export function formatDefectTitle({ type, location }: Defect): string {
  return joinDetails(DEFECT_TYPE_LABELS[type], DEFECT_LOCATION_LABELS[location]);
}

/** In walk-around order, then the photos of defects, then the others. */
export function listCaptionedPhotos({
  photos,
  defects,
}: Pick<InspectionInput, 'photos' | 'defects'>): CaptionedPhoto[] {
  const sortedPhotos = photoSlotSchema.options.flatMap((slot) =>
    photos.filter((photo) => photo.slot === slot),
  );

  return sortedPhotos.map((photo) => {
    const defect = defects.find(({ photoKeys }) => photoKeys.includes(photo.key));
    if (!defect) return { ...photo, title: PHOTO_SLOT_LABELS[photo.slot], description: null };
    return { ...photo, title: formatDefectTitle(defect), description: defect.description };
  });
}

/** While editing, the viewer holds only the photos that the screen which opened it can delete. */
export function listDraftViewerPhotos(
  { inspection, defectForm, queue }: Draft,
  openedPhotoKey: string,
): CaptionedPhoto[] {
  const photos = listCaptionedPhotos(inspection);
  const formPhotoKeys = defectForm?.values.photoKeys ?? [];

  if (queue.state !== 'editing') return photos;
  if (formPhotoKeys.includes(openedPhotoKey)) return photos.filter(({ key }) => formPhotoKeys.includes(key));
  return photos.filter(({ slot }) => slot !== 'defect');
}
