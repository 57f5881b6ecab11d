import { getThumbnailKey } from '@lotmark/domain';

import { shareReportPdf } from './share-report-pdf';
import { buildDefect, buildSubmittedInspection } from '../../../../../tests/support/factories/inspection';
import { buildJob } from '../../../../../tests/support/factories/job';

const inspection = buildSubmittedInspection({ defects: [buildDefect()] });
const mediaStore = { getUrl: async (key) => key };

it('embeds the thumbnail of every photo', async () => {
  const reportExporter = { fetchImageDataUri: async (url) => `data:${url}`, sharePdf: jest.fn() };

  await shareReportPdf(buildJob(), inspection, { mediaStore, reportExporter });

  const [document] = reportExporter.sharePdf.mock.lastCall;
  for (const { key } of inspection.photos) expect(document).toContain(`src="data:${getThumbnailKey(key)}"`);
});

it('shares nothing if a photo cannot be downloaded', async () => {
  const reportExporter = {
    fetchImageDataUri: jest.fn().mockRejectedValue(new Error('Download failed')),
    sharePdf: jest.fn(),
  };

  const sharing = shareReportPdf(buildJob(), inspection, { mediaStore, reportExporter });

  await expect(sharing).rejects.toThrow('Download failed');
  expect(reportExporter.sharePdf).not.toHaveBeenCalled();
});
