import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createExpoPhotoFileStore } from './expo-photo-file-store';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const FILE_NAMES = { original: 'a.original.jpg', full: 'a.jpg', thumbnail: 'a.thumbnail.jpg' };

/** In these tests an image file holds its size and encoding as JSON. */
async function writeCacheImage(properties) {
  const file = new File(Paths.cache, 'image.jpg');
  await file.write(JSON.stringify(properties));
  return { ...properties, uri: file.uri };
}

/** Returns the set of native objects that have not been released. */
function mockImageManipulator(saveImage = writeCacheImage) {
  const retainedObjects = new Set();

  function retainObject(properties) {
    const object = { ...properties, release: () => retainedObjects.delete(object) };
    retainedObjects.add(object);
    return object;
  }

  ImageManipulator.manipulate.mockImplementation((uri) => {
    let size = JSON.parse(new File(uri).textSync());
    const context = retainObject({
      renderAsync: async () =>
        retainObject({ ...size, saveAsync: (options) => saveImage({ ...size, ...options }) }),
      resize(newSize) {
        size = newSize;
        return context;
      },
    });
    return context;
  });
  return retainedObjects;
}

async function createStoreWithCapture(size = { width: 4032, height: 3024 }) {
  const store = createExpoPhotoFileStore();
  const capture = await writeCacheImage(size);
  await store.importCapture(capture.uri, FILE_NAMES.original);
  return store;
}

function clearDirectory(directory) {
  directory.list().forEach((entry) => entry.delete());
}

beforeEach(() => {
  clearDirectory(Paths.document);
  mockImageManipulator();
});

describe('files', () => {
  it('keeps a capture when the cache directory is cleared', async () => {
    const store = await createStoreWithCapture();

    clearDirectory(Paths.cache);

    await expect(store.exists(FILE_NAMES.original)).resolves.toBe(true);
  });

  it('lists no files before the first capture', async () => {
    await expect(createExpoPhotoFileStore().listFileNames()).resolves.toEqual([]);
  });

  it('removes a file', async () => {
    const store = await createStoreWithCapture();

    await store.remove(FILE_NAMES.original);

    await expect(store.listFileNames()).resolves.toEqual([]);
  });

  it('ignores the removal of a file that does not exist', async () => {
    await expect(createExpoPhotoFileStore().remove('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('compress', () => {
  it.each([
    ['landscape', { width: 4032, height: 3024 }, { width: 1600, height: 1200 }],
    ['portrait', { width: 3024, height: 4032 }, { width: 1200, height: 1600 }],
    ['small', { width: 800, height: 600 }, { width: 800, height: 600 }],
  ])('fits a %s capture within 1600 px', async (_description, captureSize, expectedSize) => {
    const store = await createStoreWithCapture(captureSize);

    await expect(store.compress(FILE_NAMES)).resolves.toEqual(expectedSize);
  });

  it.each([
    [FILE_NAMES.full, 1600],
    [FILE_NAMES.thumbnail, 480],
  ])('writes %s as a JPEG of %i px at quality 0.7', async (fileName, width) => {
    const store = await createStoreWithCapture();

    await store.compress(FILE_NAMES);

    expect(await new File(store.getUri(fileName)).json()).toMatchObject({
      width,
      format: 'jpeg',
      compress: 0.7,
    });
  });

  it('overwrites the output of an earlier run', async () => {
    const store = await createStoreWithCapture();
    await store.compress(FILE_NAMES);

    await store.compress(FILE_NAMES);

    await expect(store.listFileNames()).resolves.toHaveLength(3);
  });

  it('releases the native images when saving fails', async () => {
    const retainedObjects = mockImageManipulator(() => Promise.reject(new Error('No space left')));
    const store = await createStoreWithCapture();

    await expect(store.compress(FILE_NAMES)).rejects.toThrow('No space left');
    expect(retainedObjects.size).toBe(0);
  });
});
