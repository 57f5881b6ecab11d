export interface ImageSize {
  width: number;
  height: number;
}

export interface CompressionFileNames {
  original: string;
  full: string;
  thumbnail: string;
}

/**
 * Photo files in durable storage. Files are addressed by name because iOS changes the container path
 * on app update.
 */
export interface PhotoFileStore {
  /** Moves a capture out of the cache directory, which the OS can clear. */
  importCapture: (captureUri: string, fileName: string) => Promise<void>;
  /** Writes `full` and `thumbnail` from `original`, overwriting both, and resolves with the size of `full`. */
  compress: (fileNames: CompressionFileNames) => Promise<ImageSize>;
  getUri: (fileName: string) => string;
  exists: (fileName: string) => Promise<boolean>;
  /** Succeeds if the file does not exist. */
  remove: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
}
