import type { MediaStore } from '@lotmark/mobile/src/services/media-store/media-store';

export interface FakeMediaStore extends MediaStore {
  /** The source URI of each stored object. */
  urisByKey: Map<string, string>;
  /** The key of every upload attempt, in order. */
  attemptedKeys: string[];
  uploadDelayMs: number;
  /** Returns the error that an upload of `key` fails with, or null to store it. */
  getUploadError: (key: string) => Error | null;
}

/** An in-process bucket for tests that run without the emulators. */
export function createFakeMediaStore(): FakeMediaStore {
  const store: FakeMediaStore = {
    urisByKey: new Map(),
    attemptedKeys: [],
    uploadDelayMs: 0,
    getUploadError: () => null,
    async upload(key, uri, { signal, onProgress }) {
      signal.throwIfAborted();
      store.attemptedKeys.push(key);
      if (store.uploadDelayMs > 0) await waitForDelay(store.uploadDelayMs, signal);

      const error = store.getUploadError(key);
      if (error) throw error;
      onProgress();
      if (!store.urisByKey.has(key)) store.urisByKey.set(key, uri);
      return store.getUrl(key);
    },
    getUrl: async (key) => `memory://media/${key}`,
    async remove(key) {
      store.urisByKey.delete(key);
    },
  };
  return store;
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}
