import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PHOTO_JPEG_QUALITY } from '@lotmark/domain';
import sharp from 'sharp';

export interface SampleVehicle {
  paintColour: string;
  odometerKm: number;
}

/** The values that the SVG files contain. */
export const DEFAULT_SAMPLE_VEHICLE: SampleVehicle = { paintColour: '#1E4FA3', odometerKm: 48210 };

/** Rasterizes `<pictureName>.svg` of this directory to a JPEG with the vehicle's paint and odometer. */
export async function renderSamplePhoto(
  pictureName: string,
  vehicle: SampleVehicle,
  widthPx: number,
): Promise<Buffer> {
  const template = await readFile(path.join(__dirname, `${pictureName}.svg`), 'utf8');
  const svg = template
    .replace(`color="${DEFAULT_SAMPLE_VEHICLE.paintColour}"`, `color="${vehicle.paintColour}"`)
    .replace(`>${DEFAULT_SAMPLE_VEHICLE.odometerKm}<`, `>${vehicle.odometerKm}<`);

  return sharp(Buffer.from(svg))
    .resize(widthPx)
    .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 })
    .toBuffer();
}
