import { File, Paths } from 'expo-file-system';

import { expoFileUploader } from './expo-file-uploader';

const file = new File(Paths.document, 'photo.jpg');
const request = {
  url: 'upload-url',
  headers: { 'Content-Type': 'image/jpeg' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeAll(() => file.write('12345'));

describe('expoFileUploader', () => {
  it("reads the file's length", async () => {
    await expect(expoFileUploader.getByteLength(file.uri)).resolves.toBe(5);
  });

  it('rejects a file that does not exist', async () => {
    const missingFile = new File(Paths.document, 'missing.jpg');

    await expect(expoFileUploader.getByteLength(missingFile.uri)).rejects.toThrow('missing.jpg');
  });

  it('uploads with PUT in a foreground session', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    const { url, ...options } = request;

    await expoFileUploader.putFile(file.uri, request);

    expect(upload).toHaveBeenCalledWith(url, { ...options, httpMethod: 'PUT', sessionType: 'foreground' });
  });

  it('resolves with the status of a refused upload', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValueOnce({ status: 403 });

    await expect(expoFileUploader.putFile(file.uri, request)).resolves.toBe(403);
  });
});
