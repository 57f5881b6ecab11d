import { getThumbnailKey, listMediaKeys } from '@lotmark/domain';

import { DeviceStorageError } from './device-storage-error';
import { requireSavedDraft } from './require-saved-draft';
import type { SyncContext } from './sync-context';
import type { PhotoTask } from './sync-tasks';
import { uploadFile } from './upload-file';
import { markPhotoCompressed, markPhotoRemovedFromBucket, setPhotoState } from '../drafts/draft-photos';
import { markPhotoFileMissing } from '../drafts/draft-queue';
import { getPhotoFileNames } from '../drafts/photo-file-names';

export async function compressPhoto(task: PhotoTask, context: SyncContext): Promise<void> {
  const { draftId, photoKey } = task;
  const fileNames = getPhotoFileNames(photoKey);
  // Decoding a capture is the likeliest cause of an out-of-memory kill, so its record is stored first.
  await requireSavedDraft(draftId, context);
  if (!(await verifyFiles([fileNames.original], task, context))) return;

  const size = await context.photoFileStore.compress(fileNames).catch((error: unknown) => {
    throw new DeviceStorageError(`Compression of ${fileNames.original} failed: ${String(error)}`);
  });
  context.store.updateDraft(draftId, (draft) => markPhotoCompressed(draft, photoKey, size));
}

export async function uploadPhoto(task: PhotoTask, context: SyncContext): Promise<void> {
  const { draftId, photoKey } = task;
  const { full, thumbnail } = getPhotoFileNames(photoKey);
  if (!(await verifyFiles([full, thumbnail], task, context))) return;

  const uploads = [
    uploadFileOnce(photoKey, full, context),
    uploadFileOnce(getThumbnailKey(photoKey), thumbnail, context),
  ];
  // Both must end before the attempt fails, or its retry would send a file that is still in transit.
  await Promise.allSettled(uploads);
  await Promise.all(uploads);

  for (const mediaKey of listMediaKeys(photoKey)) context.uploadedMediaKeys.delete(mediaKey);
  context.store.updateDraft(draftId, (draft) => setPhotoState(draft, photoKey, 'uploaded'));
}

async function uploadFileOnce(mediaKey: string, fileName: string, context: SyncContext): Promise<void> {
  if (context.uploadedMediaKeys.has(mediaKey)) return;
  await uploadFile(mediaKey, fileName, context);
  context.uploadedMediaKeys.add(mediaKey);
}

/** Makes a single attempt: an object that no inspection refers to is never shown. */
export async function removePhoto({ draftId, photoKey }: PhotoTask, context: SyncContext): Promise<void> {
  const { mediaStore, store } = context;
  // A removed key cannot be written again, so a restart must not restore a draft that still has it.
  await requireSavedDraft(draftId, context);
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
