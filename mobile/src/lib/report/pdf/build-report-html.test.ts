import { getThumbnailKey } from '@lotmark/domain';

import { buildReportHtml } from './build-report-html';
import { buildDefect, buildSubmittedInspection } from '../../../../../tests/support/factories/inspection';
import { buildJob } from '../../../../../tests/support/factories/job';

const mediaStore = { getUrl: async (key) => `https://bucket.test/${key}` };

it('embeds the thumbnail of every photo', async () => {
  const inspection = buildSubmittedInspection({ defects: [buildDefect()] });
  const reportExporter = { fetchImageDataUri: async (url) => `data:${url}` };

  const html = await buildReportHtml(buildJob(), inspection, { mediaStore, reportExporter });

  for (const { key } of inspection.photos)
    expect(html).toContain(`data:https://bucket.test/${getThumbnailKey(key)}`);
});

it('rejects when a photo cannot be downloaded', async () => {
  const reportExporter = { fetchImageDataUri: () => Promise.reject(new Error('Download failed')) };

  const building = buildReportHtml(buildJob(), buildSubmittedInspection(), { mediaStore, reportExporter });

  await expect(building).rejects.toThrow('Download failed');
});
