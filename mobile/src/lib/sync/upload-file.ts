import type { SyncContext } from './sync-context';
import { ApiError } from '../../services/firebase/api-error';

export const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

/** Makes one upload attempt. The timeout measures time without progress, so a slow link still finishes. */
export async function uploadFile(
  mediaKey: string,
  fileName: string,
  { mediaStore, photoFileStore, signal }: SyncContext,
): Promise<void> {
  signal.throwIfAborted();
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);

  function handleProgress(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortUpload, UPLOAD_IDLE_TIMEOUT_MS);
  }

  // The native upload can miss an abort, so the attempt does not wait for it to reject.
  const abortRejection = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      reject(
        new ApiError(
          'timeout',
          `Upload of ${mediaKey} was aborted at sign-out or after ${UPLOAD_IDLE_TIMEOUT_MS} ms without progress`,
        ),
      );
    });
  });

  signal.addEventListener('abort', abortUpload);
  try {
    const options = { signal: controller.signal, onProgress: handleProgress };
    await Promise.race([
      mediaStore.upload(mediaKey, photoFileStore.getUri(fileName), options),
      abortRejection,
    ]);
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortUpload);
  }
}
