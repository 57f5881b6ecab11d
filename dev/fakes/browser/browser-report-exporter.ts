import type { ReportExporter } from '@lotmark/mobile/src/services/report-exporter/report-exporter';

export interface BrowserReportExporter extends ReportExporter {
  lastExport: { html: string; fileName: string } | null;
}

/** Opens the browser's print dialog, whose "Save as PDF" stands in for the share sheet. */
export function createBrowserReportExporter(): BrowserReportExporter {
  const exporter: BrowserReportExporter = {
    lastExport: null,
    async fetchImageDataUri(url) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Image download returned status ${response.status}`);
      return readAsDataUri(await response.blob());
    },
    async sharePdf(html, fileName) {
      exporter.lastExport = { html, fileName };
      await printHtml(html);
    },
  };
  return exporter;
}

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
