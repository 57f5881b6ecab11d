import { PHOTO_JPEG_QUALITY, PHOTO_LONG_SIDE_PX, THUMBNAIL_LONG_SIDE_PX } from '@lotmark/domain';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { fitImageSize } from './fit-image-size';
import type { ImageSize, PhotoFileStore } from './photo-file-store';

export function createExpoPhotoFileStore(): PhotoFileStore {
  const directory = new Directory(Paths.document, 'photos');
  const getFile = (fileName: string): File => new File(directory, fileName);

  return {
    async importCapture(captureUri, fileName) {
      directory.create({ idempotent: true });
      await new File(captureUri).move(getFile(fileName));
    },
    async compress({ original, full, thumbnail }) {
      const size = await writeResizedJpeg(getFile(original), getFile(full), PHOTO_LONG_SIDE_PX);
      await writeResizedJpeg(getFile(full), getFile(thumbnail), THUMBNAIL_LONG_SIDE_PX);
      return size;
    },
    getUri: (fileName) => getFile(fileName).uri,
    exists: async (fileName) => getFile(fileName).exists,
    async remove(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    listFileNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
  };
}

async function writeResizedJpeg(source: File, destination: File, maxLongSidePx: number): Promise<ImageSize> {
  const context = ImageManipulator.manipulate(source.uri);
  let sourceImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // The rendered image has its EXIF rotation applied, so its sides are the upright ones.
    sourceImage = await context.renderAsync();
    resizedImage = await context.resize(fitImageSize(sourceImage, maxLongSidePx)).renderAsync();
    const { uri, width, height } = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    await new File(uri).move(destination, { overwrite: true });
    return { width, height };
  } finally {
    // A decoded 12-megapixel capture holds 48 MB of native memory until it is released.
    resizedImage?.release();
    sourceImage?.release();
    context.release();
  }
}
