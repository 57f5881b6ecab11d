import { MAX_DOWNLOAD_URL_BATCH_SIZE, MAX_PHOTO_BYTES } from '@lotmark/domain';

import { createSignedUrlMediaStore } from './signed-url-media-store';

const KEY = 'jobs/job-1/a.jpg';
const OTHER_KEY = 'jobs/job-2/b.jpg';
const SIGNED_URLS = {
  uploadUrl: 'upload-url',
  headers: { 'If-None-Match': '*' },
  downloadUrl: 'download-url',
};

function setUpStore({ response = SIGNED_URLS, byteLength = 1_000, status = 200 } = {}) {
  const callFunction = jest.fn(async () => response);
  const putFile = jest.fn(async () => status);
  const store = createSignedUrlMediaStore(callFunction, { getByteLength: async () => byteLength, putFile });
  const controller = new AbortController();
  const uploadPhoto = () =>
    store.upload(KEY, 'file:///a.jpg', { signal: controller.signal, onProgress: jest.fn() });

  return { store, callFunction, putFile, controller, uploadPhoto };
}

describe('upload', () => {
  it("signs the URL for the file's length", async () => {
    const { callFunction, uploadPhoto } = setUpStore({ byteLength: MAX_PHOTO_BYTES });

    await uploadPhoto();

    expect(callFunction).toHaveBeenCalledWith('createUploadUrl', { key: KEY, byteLength: MAX_PHOTO_BYTES });
  });

  it('puts the file to the signed URL with the signed headers', async () => {
    const { putFile, uploadPhoto } = setUpStore();

    await uploadPhoto();

    expect(putFile.mock.calls).toMatchObject([
      ['file:///a.jpg', { url: 'upload-url', headers: SIGNED_URLS.headers }],
    ]);
  });

  it.each([200, 412])('resolves with the download URL on status %i', async (status) => {
    const { uploadPhoto } = setUpStore({ status });

    await expect(uploadPhoto()).resolves.toBe('download-url');
  });

  it.each([302, 403, 503])('rejects on status %i', async (status) => {
    const { uploadPhoto } = setUpStore({ status });

    await expect(uploadPhoto()).rejects.toMatchObject({ reason: 'unknown' });
  });

  it('refuses a file over the size limit before any request', async () => {
    const { callFunction, uploadPhoto } = setUpStore({ byteLength: MAX_PHOTO_BYTES + 1 });

    await expect(uploadPhoto()).rejects.toMatchObject({ reason: 'invalidRequest' });
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('reports a network failure as offline', async () => {
    const { putFile, uploadPhoto } = setUpStore();
    putFile.mockRejectedValue(new Error('Connection reset'));

    await expect(uploadPhoto()).rejects.toMatchObject({ reason: 'offline' });
  });

  it('signs no URL once aborted', async () => {
    const { callFunction, controller, uploadPhoto } = setUpStore();
    controller.abort();

    await expect(uploadPhoto()).rejects.toBe(controller.signal.reason);
    expect(callFunction).not.toHaveBeenCalled();
  });

  it('does not put the file when aborted while the URL is signed', async () => {
    const { callFunction, putFile, controller, uploadPhoto } = setUpStore();
    callFunction.mockImplementation(async () => {
      controller.abort();
      return SIGNED_URLS;
    });

    await expect(uploadPhoto()).rejects.toMatchObject({ name: 'AbortError' });
    expect(putFile).not.toHaveBeenCalled();
  });
});

describe('getUrl', () => {
  const response = { urlsByKey: { [KEY]: 'download-url' }, refusedKeys: [OTHER_KEY] };

  it('sends simultaneous keys in one request, each once', async () => {
    const { store, callFunction } = setUpStore({ response });

    await Promise.allSettled([KEY, OTHER_KEY, KEY].map(store.getUrl));

    expect(callFunction.mock.calls).toEqual([['getDownloadUrls', { keys: [KEY, OTHER_KEY] }]]);
  });

  it('rejects only the refused key of a batch', async () => {
    const { store } = setUpStore({ response });

    const results = await Promise.allSettled([KEY, OTHER_KEY].map(store.getUrl));

    expect(results).toMatchObject([{ value: 'download-url' }, { reason: { reason: 'forbidden' } }]);
  });

  it("splits a batch at the server's limit", async () => {
    const { store, callFunction } = setUpStore({ response });
    const keys = Array.from(
      { length: MAX_DOWNLOAD_URL_BATCH_SIZE + 1 },
      (_, index) => `jobs/job-1/${index}.jpg`,
    );

    await Promise.allSettled(keys.map(store.getUrl));

    const batchSizes = callFunction.mock.calls.map(([, request]) => request.keys.length);
    expect(batchSizes).toEqual([MAX_DOWNLOAD_URL_BATCH_SIZE, 1]);
  });

  it('asks the server again for a key that it has resolved before', async () => {
    const { store, callFunction } = setUpStore({ response });

    await store.getUrl(KEY);
    await store.getUrl(KEY);

    expect(callFunction).toHaveBeenCalledTimes(2);
  });
});

describe('remove', () => {
  it('asks the server to delete the key', async () => {
    const { store, callFunction } = setUpStore({ response: {} });

    await store.remove(KEY);

    expect(callFunction).toHaveBeenCalledWith('removeMedia', { key: KEY });
  });
});
