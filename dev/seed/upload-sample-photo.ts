import { randomUUID } from 'node:crypto';

import { convertToKm, createPhotoKey, getThumbnailKey, THUMBNAIL_LONG_SIDE_PX } from '@lotmark/domain';
import sharp from 'sharp';

import type { SampleCar } from './sample-job';
import { uploadMedia } from './upload-media';
import { devServerServices } from '../functions/dev-server-services';
import { renderSamplePhoto } from '../sample-vehicle/render-sample-photo';

/** Smaller than a real photo, because rasterizing takes most of the seed's time. */
export const SAMPLE_PHOTO_SIZE = { width: 880, height: 660 };

const PAINT_COLOURS: Record<SampleCar['colour'], string> = {
  Blue: '#1E4FA3',
  Green: '#1F5C45',
  Grey: '#4B5563',
  Red: '#B3202A',
  Silver: '#AEB6C2',
  White: '#ECEFF3',
};

const jpegCache = new Map<string, Promise<Buffer>>();

/** Stores one picture of `car` with its thumbnail, and returns the photo key. */
export async function uploadSamplePhoto(jobId: string, pictureName: string, car: SampleCar): Promise<string> {
  const key = createPhotoKey(jobId, randomUUID());
  const jpeg = await renderPicture(pictureName, car);
  const thumbnail = await sharp(jpeg).resize(THUMBNAIL_LONG_SIDE_PX).toBuffer();

  await uploadMedia(await devServerServices.mediaBucket.signUpload(key, jpeg.byteLength), jpeg);
  await uploadMedia(
    await devServerServices.mediaBucket.signUpload(getThumbnailKey(key), thumbnail.byteLength),
    thumbnail,
  );
  return key;
}

function renderPicture(pictureName: string, car: SampleCar): Promise<Buffer> {
  const vehicle = {
    paintColour: PAINT_COLOURS[car.colour],
    odometerKm: convertToKm(car.odometerReading, car.odometerUnit),
  };
  const cacheKey = `${pictureName} ${pictureName === 'odometer' ? vehicle.odometerKm : car.colour}`;
  const jpeg = jpegCache.get(cacheKey) ?? renderSamplePhoto(pictureName, vehicle, SAMPLE_PHOTO_SIZE.width);
  jpegCache.set(cacheKey, jpeg);
  return jpeg;
}
