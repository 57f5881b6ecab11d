import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoReportExporter } from './expo-report-exporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function sharePdf(fileName) {
  await expoReportExporter.sharePdf('<h1>Report</h1>', fileName);
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
  jest.spyOn(File, 'downloadFileAsync').mockImplementation((_url, file) => file.write('image bytes'));
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'print-output.pdf');
    await file.write(html);
    return { uri: file.uri };
  });
});

describe('fetchImageDataUri', () => {
  it('encodes the downloaded image as base64', async () => {
    const dataUri = await expoReportExporter.fetchImageDataUri('download-url');

    expect(dataUri).toBe(`data:image/jpeg;base64,${btoa('image bytes')}`);
  });

  it('leaves no file in the cache directory', async () => {
    await expoReportExporter.fetchImageDataUri('download-url');

    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('sharePdf', () => {
  it('prints on A4', async () => {
    await sharePdf('report.pdf');

    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  });

  it('shares the printed document', async () => {
    const sharedFile = await sharePdf('report.pdf');

    await expect(sharedFile.text()).resolves.toBe('<h1>Report</h1>');
  });

  it('replaces path separators in the file name', async () => {
    const sharedFile = await sharePdf('Chevrolet C/K.pdf');

    expect(sharedFile.name).toBe('Chevrolet-C-K.pdf');
  });

  it('deletes the previous export', async () => {
    const firstFile = await sharePdf('first.pdf');

    await sharePdf('second.pdf');

    expect(firstFile.exists).toBe(false);
  });
});
