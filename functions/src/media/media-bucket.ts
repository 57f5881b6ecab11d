export interface SignedUpload {
  uploadUrl: string;
  /** Covered by the signature, so the PUT must send them. */
  headers: Record<string, string>;
}

export interface MediaBucket {
  /** The URL accepts exactly `byteLength` bytes, and only while `key` does not exist. */
  signUpload: (key: string, byteLength: number) => Promise<SignedUpload>;
  signDownloadUrl: (key: string) => Promise<string>;
  listKeys: (prefix: string) => Promise<Set<string>>;
  deleteObject: (key: string) => Promise<void>;
}
