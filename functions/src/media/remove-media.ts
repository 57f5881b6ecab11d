import { getMediaKeyJobId, listMediaKeys } from '@lotmark/domain';

import { writeTombstone } from './media-tombstones';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { assertRole, readCaller } from '../api/read-caller';
import { getInspectionsCollection } from '../database/collections';
import { readQuery, runTransaction } from '../database/transactions';
import { readVisibleJob } from '../jobs/job-access';

export const removeMedia: Handler<'removeMedia'> = async ({ key }, { claims, services }) => {
  await runTransaction(async (transaction) => {
    const caller = await readCaller(transaction, claims);
    assertRole(caller, 'saleAgent');
    const job = await readVisibleJob(transaction, caller, getMediaKeyJobId(key));

    const inspections = await readQuery(transaction, getInspectionsCollection(job.id));
    const submittedPhotos = inspections.flatMap((inspection) => inspection.photos);
    if (submittedPhotos.some((photo) => listMediaKeys(photo.key).includes(key))) {
      throw createRefusal('photoInUse', `Key ${key} belongs to a submitted revision of job ${job.id}`);
    }
    writeTombstone(transaction, key);
  });

  await services.mediaBucket.deleteObject(key);
  return {};
};
