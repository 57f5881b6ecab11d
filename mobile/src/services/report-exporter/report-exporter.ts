export interface ReportExporter {
  /** Downloads an image as a data URI, the only image source that the iOS print renderer loads reliably. */
  fetchImageDataUri: (url: string) => Promise<string>;
  /** Renders `html` to an A4 PDF and opens the share sheet. Resolves if the user cancels. */
  sharePdf: (html: string, fileName: string) => Promise<void>;
}
