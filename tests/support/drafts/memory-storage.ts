const ANDROID_MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** A `KeyValueStorage` with the limits of AsyncStorage on Android, where an oversized value fails on read. */
export function createMemoryStorage() {
  const valuesByKey = new Map();

  function getTotalBytes() {
    return [...valuesByKey.values()].reduce((total, value) => total + Buffer.byteLength(value), 0);
  }

  const storage = {
    valuesByKey,
    isFull: false,
    getAllKeys: async () => [...valuesByKey.keys()],
    async getItem(key) {
      const value = valuesByKey.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > ANDROID_MAX_VALUE_BYTES) {
        throw new Error(`Row ${key} is too big to fit into CursorWindow`);
      }
      return value;
    },
    async setItem(key, value) {
      if (storage.isFull || getTotalBytes() + Buffer.byteLength(value) > ANDROID_MAX_TOTAL_BYTES) {
        throw new Error(`Write of ${key} failed: database or disk is full`);
      }
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
  return storage;
}
