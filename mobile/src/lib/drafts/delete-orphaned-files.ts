import { readRawDraftValues } from './draft-storage';
import { getPhotoId } from './photo-file-names';
import type { PhotoFileStore } from '../../services/photo-file-store/photo-file-store';
import type { KeyValueStorage } from '../storage/key-value-storage';

/**
 * Deletes the files that a process kill left unreferenced. It searches the raw values of every user, so
 * that the files of an unreadable draft are kept. Must finish before the first capture.
 */
export async function deleteOrphanedFiles(
  storage: KeyValueStorage,
  photoFileStore: PhotoFileStore,
): Promise<void> {
  const storedText = (await readRawDraftValues(storage)).join();
  const storedTokens = new Set(storedText.match(/[\w-]+/g));

  const fileNames = await photoFileStore.listFileNames();
  const orphanedFileNames = fileNames.filter((fileName) => !storedTokens.has(getPhotoId(fileName)));
  await Promise.all(orphanedFileNames.map((fileName) => photoFileStore.remove(fileName)));
}
