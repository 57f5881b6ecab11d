import { PHOTO_JPEG_QUALITY, PHOTO_LONG_SIDE_PX, THUMBNAIL_LONG_SIDE_PX } from '@lotmark/domain';
import { fitImageSize } from '@lotmark/mobile/src/services/photo-file-store/fit-image-size';
import type {
  ImageSize,
  PhotoFileStore,
} from '@lotmark/mobile/src/services/photo-file-store/photo-file-store';
import { createStore, del, entries, set } from 'idb-keyval';

export async function openIndexedDbPhotoFileStore(): Promise<PhotoFileStore> {
  const database = createStore('lotmark-photos', 'files');
  // `getUri` is synchronous, so every stored file gets its object URL before the app starts.
  const storedFiles = await entries<string, Blob>(database);
  const urisByFileName = new Map(
    storedFiles.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  function getUri(fileName: string): string {
    return urisByFileName.get(fileName) ?? `blob:missing/${fileName}`;
  }

  async function writeFile(fileName: string, blob: Blob): Promise<void> {
    await set(fileName, blob, database);
    urisByFileName.set(fileName, URL.createObjectURL(blob));
  }

  return {
    async importCapture(captureUri, fileName) {
      const response = await fetch(captureUri);
      await writeFile(fileName, await response.blob());
    },
    async compress({ original, full, thumbnail }) {
      const image = new Image();
      image.src = getUri(original);
      await image.decode();

      const fullSize = fitImageSize(image, PHOTO_LONG_SIDE_PX);
      await writeFile(full, await encodeJpeg(image, fullSize));
      await writeFile(thumbnail, await encodeJpeg(image, fitImageSize(image, THUMBNAIL_LONG_SIDE_PX)));
      return fullSize;
    },
    getUri,
    exists: async (fileName) => urisByFileName.has(fileName),
    async remove(fileName) {
      await del(fileName, database);
      urisByFileName.delete(fileName);
    },
    listFileNames: async () => [...urisByFileName.keys()],
  };
}

function encodeJpeg(image: HTMLImageElement, { width, height }: ImageSize): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}
