/** A write to this device failed, usually because its storage is full. */
export class DeviceStorageError extends Error {
  override readonly name = 'DeviceStorageError';
}
