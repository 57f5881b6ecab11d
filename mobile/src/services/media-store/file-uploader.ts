import type { UploadOptions } from './media-store';

export interface PutFileRequest extends UploadOptions {
  url: string;
  headers: Record<string, string>;
}

/** The only part of the media store that depends on the runtime's file system. */
export interface FileUploader {
  /** Rejects if the file does not exist. */
  getByteLength: (uri: string) => Promise<number>;
  /** Resolves with the HTTP status, whatever it is. Rejects if no response arrives. */
  putFile: (uri: string, request: PutFileRequest) => Promise<number>;
}
