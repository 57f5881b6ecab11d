import type { FileUploader } from '@lotmark/mobile/src/services/media-store/file-uploader';

/** Uploads with `fetch`, in a browser or in Node. `fetch` reports no progress before the response. */
export function createFetchFileUploader(
  readBytes: (uri: string) => Promise<Uint8Array<ArrayBuffer>>,
): FileUploader {
  return {
    getByteLength: async (uri) => (await readBytes(uri)).byteLength,
    async putFile(uri, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { method: 'PUT', headers, signal, body: await readBytes(uri) });
      onProgress();
      return response.status;
    },
  };
}
