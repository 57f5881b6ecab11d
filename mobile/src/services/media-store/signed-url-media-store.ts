import { MAX_DOWNLOAD_URL_BATCH_SIZE, MAX_PHOTO_BYTES, type CallFunction } from '@lotmark/domain';
import DataLoader from 'dataloader';

import type { FileUploader } from './file-uploader';
import type { MediaStore, UploadOptions } from './media-store';
import { ApiError } from '../firebase/api-error';

const HTTP_OK = 200;
/** The bucket's response to `If-None-Match: *` when an earlier attempt has stored the key. */
const HTTP_PRECONDITION_FAILED = 412;

export function createSignedUrlMediaStore(
  callFunction: CallFunction,
  fileUploader: FileUploader,
): MediaStore {
  async function upload(key: string, uri: string, { signal, onProgress }: UploadOptions): Promise<string> {
    const byteLength = await fileUploader.getByteLength(uri);
    if (byteLength > MAX_PHOTO_BYTES) {
      throw new ApiError('invalidRequest', `${key} has ${byteLength} bytes, the limit is ${MAX_PHOTO_BYTES}`);
    }

    signal.throwIfAborted();
    const { uploadUrl, headers, downloadUrl } = await callFunction('createUploadUrl', { key, byteLength });

    signal.throwIfAborted();
    const status = await fileUploader
      .putFile(uri, { url: uploadUrl, headers, signal, onProgress })
      .catch((error: unknown) => {
        signal.throwIfAborted();
        throw new ApiError('offline', `PUT ${key} got no response: ${String(error)}`);
      });
    if (status !== HTTP_OK && status !== HTTP_PRECONDITION_FAILED) {
      throw new ApiError('unknown', `PUT ${key} returned status ${status}`);
    }
    return downloadUrl;
  }

  async function fetchDownloadUrls(keys: readonly string[]): Promise<(string | ApiError)[]> {
    const { urlsByKey } = await callFunction('getDownloadUrls', { keys: [...new Set(keys)] });
    return keys.map((key) => urlsByKey[key] ?? new ApiError('forbidden', `getDownloadUrls refused ${key}`));
  }

  // No cache: the URLs expire, and this store outlives the signed-in user.
  const urlLoader = new DataLoader<string, string>(fetchDownloadUrls, {
    cache: false,
    maxBatchSize: MAX_DOWNLOAD_URL_BATCH_SIZE,
    // React Native runs the default scheduler as a microtask, which would split a screen's keys.
    batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch, 0),
  });

  return {
    upload,
    getUrl: (key) => urlLoader.load(key),
    async remove(key) {
      await callFunction('removeMedia', { key });
    },
  };
}
