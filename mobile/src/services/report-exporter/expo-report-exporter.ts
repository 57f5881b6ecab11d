import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ReportExporter } from './report-exporter';
import { REQUEST_TIMEOUT_MS } from '../firebase/apply-timeout';

const A4_SIZE_PT = { width: 595, height: 842 };

/** Read by iOS only. Android takes the margins from the document's `@page` rule. */
const PAGE_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

export const expoReportExporter: ReportExporter = {
  async fetchImageDataUri(url) {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    try {
      await File.downloadFileAsync(url, file, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
      return `data:image/jpeg;base64,${await file.base64()}`;
    } finally {
      if (file.exists) file.delete();
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: PAGE_MARGINS_PT });
    const pdfFile = new File(createEmptyExportDirectory(), sanitizeFileName(fileName));
    await new File(uri).move(pdfFile);
    await shareAsync(pdfFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

/** On Android the receiving app can read a PDF after `shareAsync` resolves, so the next export deletes it. */
function createEmptyExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'reports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

/** `fileName` can hold typed text, such as a model named "C/K 1500". */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w.-]+/g, '-');
}
