import { File } from 'expo-file-system';

import type { FileUploader } from './file-uploader';

export const expoFileUploader: FileUploader = {
  async getByteLength(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`File ${file.name} does not exist`);
    return file.size;
  },

  async putFile(uri, { url, headers, signal, onProgress }) {
    const response = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      // An iOS background session waits for connectivity instead of failing, and outlives the signed URL.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress,
    });
    return response.status;
  },
};
