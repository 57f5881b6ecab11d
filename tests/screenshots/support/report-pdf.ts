import path from 'node:path';

import { OUTPUT_DIRECTORY } from './screenshot-recorder';
import type { AppPage } from '../../support/browser/app-page';

/** Shares the open report, and prints the HTML that the app hands to the exporter. */
export async function saveReportPdf(app: AppPage, name: string) {
  await app.tapButton('Share as PDF');
  const htmlHandle = await app.page.waitForFunction(
    () => window.lotmarkFakes.reportExporter.lastExport?.html,
  );

  const printPage = await app.page.context().newPage();
  await printPage.setContent(await htmlHandle.jsonValue());
  await printPage.pdf({ path: path.join(OUTPUT_DIRECTORY, 'pdf', `${name}.pdf`), format: 'A4' });
  await printPage.close();
}
