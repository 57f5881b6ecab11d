import { findCoverPhoto, type Inspection, type Photo } from '@lotmark/domain';

/** The side, front and interior photos that head a report. */
export function listGalleryPhotos({ photos }: Inspection): Photo[] {
  const galleryPhotos = [
    findCoverPhoto(photos),
    photos.find(({ slot }) => slot === 'front'),
    photos.find(({ slot }) => slot === 'interior'),
  ];
  return galleryPhotos.filter((photo) => photo !== undefined);
}
