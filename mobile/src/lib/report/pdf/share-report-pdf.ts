import { getThumbnailKey, type Inspection, type Job } from '@lotmark/domain';
import pLimit from 'p-limit';

import { renderReport } from './render-report';
import type { AppServices } from '../../../services/app-services';
import { applyTimeout } from '../../../services/firebase/apply-timeout';

const DOWNLOAD_CONCURRENCY = 6;

export async function shareReportPdf(
  job: Job,
  inspection: Inspection,
  { mediaStore, reportExporter }: Pick<AppServices, 'mediaStore' | 'reportExporter'>,
): Promise<void> {
  const downloadLimit = pLimit(DOWNLOAD_CONCURRENCY);

  async function fetchImageEntry(photoKey: string): Promise<[string, string]> {
    const url = await mediaStore.getUrl(getThumbnailKey(photoKey));
    const dataUri = await downloadLimit(() =>
      applyTimeout(reportExporter.fetchImageDataUri(url), `Download of ${photoKey}`),
    );
    return [photoKey, dataUri];
  }

  const imageUris = new Map(await Promise.all(inspection.photos.map(({ key }) => fetchImageEntry(key))));
  // A VIN holds only letters and digits, so it is safe in a file name.
  await reportExporter.sharePdf(
    renderReport({ job, inspection, imageUris }),
    `Inspection-${inspection.vin}.pdf`,
  );
}
