import { getThumbnailKey, type Inspection, type Job } from '@lotmark/domain';
import pLimit from 'p-limit';

import { renderReport } from './render-report';
import type { AppServices } from '../../../services/app-services';
import { applyTimeout } from '../../../services/firebase/apply-timeout';

const DOWNLOAD_CONCURRENCY = 6;

/** Downloads the thumbnails and embeds them in the report's HTML. */
export async function buildReportHtml(
  job: Job,
  inspection: Inspection,
  { mediaStore, reportExporter }: Pick<AppServices, 'mediaStore' | 'reportExporter'>,
): Promise<string> {
  const downloadLimit = pLimit(DOWNLOAD_CONCURRENCY);

  async function fetchImageEntry(photoKey: string): Promise<[string, string]> {
    const url = await mediaStore.getUrl(getThumbnailKey(photoKey));
    const dataUri = await downloadLimit(() =>
      applyTimeout(reportExporter.fetchImageDataUri(url), `Download of ${photoKey}`),
    );
    return [photoKey, dataUri];
  }

  const imageUris = new Map(await Promise.all(inspection.photos.map(({ key }) => fetchImageEntry(key))));
  return renderReport({ job, inspection, imageUris });
}
