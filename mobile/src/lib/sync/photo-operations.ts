import { getThumbnailKey, listMediaKeys } from '@lotmark/domain';

import { DeviceStorageError } from './device-storage-error';
import type { SyncContext } from './sync-context';
import type { PhotoTask } from './sync-tasks';
import { uploadFile } from './upload-file';
import { markPhotoCompressed, markPhotoRemovedFromBucket, setPhotoState } from '../drafts/draft-photos';
import { markPhotoFileMissing } from '../drafts/draft-queue';
import { getPhotoFileNames } from '../drafts/photo-file-names';

export async function compressPhoto(task: PhotoTask, context: SyncContext): Promise<void> {
  const { draftId, photoKey } = task;
  const fileNames = getPhotoFileNames(photoKey);
  if (!(await verifyFiles([fileNames.original], task, context))) return;

  const size = await context.photoFileStore.compress(fileNames).catch((error: unknown) => {
    throw new DeviceStorageError(`Compression of ${fileNames.original} failed: ${String(error)}`);
  });
  context.store.updateDraft(draftId, (draft) => markPhotoCompressed(draft, photoKey, size));
}

export async function uploadPhoto(task: PhotoTask, context: SyncContext): Promise<void> {
  const { draftId, photoKey } = task;
  const { full, thumbnail } = getPhotoFileNames(photoKey);
  if (!(await verifyFiles([full, thumbnail], task, context)) || context.signal.aborted) return;

  await Promise.all([
    uploadFile(photoKey, full, context),
    uploadFile(getThumbnailKey(photoKey), thumbnail, context),
  ]);
  context.store.updateDraft(draftId, (draft) => setPhotoState(draft, photoKey, 'uploaded'));
}

/** Makes a single attempt: an object that no inspection refers to is never shown. */
export async function removePhoto(
  { draftId, photoKey }: PhotoTask,
  { mediaStore, store }: SyncContext,
): Promise<void> {
  await Promise.allSettled(listMediaKeys(photoKey).map((key) => mediaStore.remove(key)));
  store.updateDraft(draftId, (draft) => markPhotoRemovedFromBucket(draft, photoKey));
}

/** Returns true if the photo is still in the draft and has `fileNames`. A missing file asks for a retake. */
async function verifyFiles(
  fileNames: string[],
  { draftId, photoKey }: PhotoTask,
  { photoFileStore, store }: SyncContext,
): Promise<boolean> {
  const results = await Promise.all(fileNames.map((fileName) => photoFileStore.exists(fileName)));
  if (results.includes(false)) {
    store.updateDraft(draftId, (draft) => markPhotoFileMissing(draft, photoKey));
    return false;
  }
  return store.getDraft(draftId)?.photoStates[photoKey] !== undefined;
}
