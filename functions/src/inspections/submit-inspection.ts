import { createInspection, listMediaKeys, summarizeInspection, type Photo } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { assertValidInspection } from './assert-valid-inspection';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { getInspectionsCollection } from '../database/collections';
import { runJobAction } from '../jobs/run-job-action';
import type { EventInputs } from '../jobs/save-job';
import type { MediaBucket } from '../media/media-bucket';
import { readRemovedKeys } from '../media/media-tombstones';

export const submitInspection: Handler<'submitInspection'> = (request, context) => {
  const input = request.inspection;

  return runJobAction(
    'submitInspection',
    request,
    context,
    async (job, { transaction, caller, timestamp }) => {
      assertValidInspection(input, job.id);
      await assertPhotosStored(transaction, context.services.mediaBucket, job.id, input.photos);

      const inspection = createInspection(input, {
        jobId: job.id,
        revision: job.revision,
        agentId: caller.id,
        agentName: caller.name,
        submittedAt: timestamp,
      });
      const inspectionRef = getInspectionsCollection(job.id).doc(String(job.revision));
      const events: EventInputs = [{ type: 'inspectionSubmitted' }];
      if (inspection.isVinOverridden) events.push({ type: 'vinOverridden', note: inspection.vin });

      return {
        fields: { inspectionSummary: summarizeInspection(inspection) },
        events,
        writeDocuments: () => transaction.create(inspectionRef, inspection),
      };
    },
  );
};

async function assertPhotosStored(
  transaction: Transaction,
  bucket: MediaBucket,
  jobId: string,
  photos: Photo[],
): Promise<void> {
  const removedKeys = await readRemovedKeys(transaction, jobId);
  const storedKeys = await bucket.listKeys(`jobs/${jobId}/`);
  const missingKeys = photos
    .flatMap((photo) => listMediaKeys(photo.key))
    .filter((key) => !storedKeys.has(key) || removedKeys.has(key));

  if (missingKeys.length > 0) {
    const message = `The bucket lacks ${missingKeys.length} keys of job ${jobId}, first ${missingKeys[0]}`;
    throw createRefusal('missingPhotos', message, { missingKeys });
  }
}
