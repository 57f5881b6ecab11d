import { PHOTO_LONG_SIDE_PX } from '@lotmark/domain';
import { fitImageSize } from '@lotmark/mobile/src/services/photo-file-store/fit-image-size';
import type { PhotoFileStore } from '@lotmark/mobile/src/services/photo-file-store/photo-file-store';

const DIRECTORY_URI = 'memory://photos/';
const CAPTURE_SIZE = { width: 4032, height: 3024 };

export interface MemoryPhotoFileStore extends PhotoFileStore {
  /** A file's content is a text that names its capture. Delete an entry to simulate a lost file. */
  contentsByFileName: Map<string, string>;
  /** Throws if no file has this URI. */
  readUri: (uri: string) => string;
}

export function createMemoryPhotoFileStore(): MemoryPhotoFileStore {
  const contentsByFileName = new Map<string, string>();

  function readFile(fileName: string): string {
    const content = contentsByFileName.get(fileName);
    if (content === undefined) throw new Error(`File ${fileName} does not exist`);
    return content;
  }

  return {
    contentsByFileName,
    readUri: (uri) => readFile(uri.replace(DIRECTORY_URI, '')),
    async importCapture(captureUri, fileName) {
      contentsByFileName.set(fileName, captureUri);
    },
    async compress({ original, full, thumbnail }) {
      const content = readFile(original);
      contentsByFileName.set(full, `full size of ${content}`);
      contentsByFileName.set(thumbnail, `thumbnail of ${content}`);
      return fitImageSize(CAPTURE_SIZE, PHOTO_LONG_SIDE_PX);
    },
    getUri: (fileName) => DIRECTORY_URI + fileName,
    exists: async (fileName) => contentsByFileName.has(fileName),
    async remove(fileName) {
      contentsByFileName.delete(fileName);
    },
    listFileNames: async () => [...contentsByFileName.keys()],
  };
}
