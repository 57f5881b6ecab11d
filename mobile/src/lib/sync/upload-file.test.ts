import { UPLOAD_IDLE_TIMEOUT_MS, uploadFile } from './upload-file';
import { createMemoryPhotoFileStore } from '../../../../dev/fakes/memory-photo-file-store';

jest.useFakeTimers();

/** Starts an upload that ends only on `completeUpload`, like a native upload that misses its abort. */
function startUpload() {
  const signOutController = new AbortController();
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  const mediaStore = { upload: jest.fn(() => promise) };
  const context = {
    mediaStore,
    photoFileStore: createMemoryPhotoFileStore(),
    signal: signOutController.signal,
  };

  const outcome = uploadFile('jobs/job-1/photo-1.jpg', 'photo-1.jpg', context).then(
    () => 'uploaded',
    (error) => error.reason,
  );
  const [, , uploadOptions] = mediaStore.upload.mock.lastCall;
  return { outcome, uploadOptions, signOutController, completeUpload: resolve };
}

it('aborts and times out an upload that makes no progress', async () => {
  const { outcome, uploadOptions } = startUpload();

  await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS);

  expect(await outcome).toBe('timeout');
  expect(uploadOptions.signal.aborted).toBe(true);
});

it('lets a slow upload finish as long as it makes progress', async () => {
  const { outcome, uploadOptions, completeUpload } = startUpload();

  for (let chunkIndex = 0; chunkIndex < 10; chunkIndex += 1) {
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1);
    uploadOptions.onProgress();
  }
  completeUpload();

  expect(await outcome).toBe('uploaded');
});

it('aborts the upload at sign-out', () => {
  const { uploadOptions, signOutController } = startUpload();

  signOutController.abort();

  expect(uploadOptions.signal.aborted).toBe(true);
});
