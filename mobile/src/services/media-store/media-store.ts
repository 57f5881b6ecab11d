export interface UploadOptions {
  signal: AbortSignal;
  /** Called each time more bytes of the file have been sent. */
  onProgress: () => void;
}

export interface MediaStore {
  /**
   * Makes one upload attempt with a newly signed URL and resolves with the object's download URL.
   * Keys are write-once, so uploading a key that is already stored succeeds without changing it.
   */
  upload: (key: string, uri: string, options: UploadOptions) => Promise<string>;
  getUrl: (key: string) => Promise<string>;
  remove: (key: string) => Promise<void>;
}
