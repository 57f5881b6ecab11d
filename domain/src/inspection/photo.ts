import { z } from 'zod';

import { timestampSchema } from '../common/field-schemas';

export const PHOTO_LONG_SIDE_PX = 1600;
export const THUMBNAIL_LONG_SIDE_PX = 480;
export const PHOTO_JPEG_QUALITY = 0.7;

/** In walk-around order. */
export const REQUIRED_PHOTO_SLOTS = ['front', 'left', 'rear', 'right', 'interior', 'odometer'] as const;
export type RequiredPhotoSlot = (typeof REQUIRED_PHOTO_SLOTS)[number];

export const photoSlotSchema = z.enum([...REQUIRED_PHOTO_SLOTS, 'defect', 'other']);
export type PhotoSlot = z.infer<typeof photoSlotSchema>;

export const PHOTO_SLOT_LABELS: Record<PhotoSlot, string> = {
  front: 'Front',
  left: 'Left side',
  rear: 'Rear',
  right: 'Right side',
  interior: 'Interior',
  odometer: 'Odometer',
  defect: 'Defect',
  other: 'Other',
};

/** The bucket key of a full-size photo, which is also the photo's identity. */
export const photoKeySchema = z.string().regex(/^jobs\/[\w-]{1,64}\/[\w-]{1,64}\.jpg$/);

/** The bucket key of a full-size photo or of a thumbnail. */
export const mediaKeySchema = z.string().regex(/^jobs\/[\w-]{1,64}\/[\w-]{1,64}(\.thumbnail)?\.jpg$/);

export const photoSchema = z.object({
  key: photoKeySchema,
  slot: photoSlotSchema,
  takenAt: timestampSchema,
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
});
export type Photo = z.infer<typeof photoSchema>;

export function createPhotoKey(jobId: string, photoId: string): string {
  return `jobs/${jobId}/${photoId}.jpg`;
}

export function getThumbnailKey(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** Both objects that a photo has in the bucket. */
export function listMediaKeys(photoKey: string): string[] {
  return [photoKey, getThumbnailKey(photoKey)];
}

export function getMediaKeyJobId(mediaKey: string): string {
  return mediaKey.slice('jobs/'.length, mediaKey.lastIndexOf('/'));
}

/** The photo that represents the car on cards: the side view, or else the first one in walk-around order. */
export function findCoverPhoto<Item extends Pick<Photo, 'slot'>>(photos: Item[]): Item | undefined {
  const slotsByPreference: PhotoSlot[] = ['left', 'front', 'rear', 'right'];
  return slotsByPreference.flatMap((slot) => photos.filter((photo) => photo.slot === slot))[0];
}
