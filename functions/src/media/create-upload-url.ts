import { getMediaKeyJobId } from '@lotmark/domain';

import { hasTombstone } from './media-tombstones';
import { createRefusal } from '../api/create-refusal';
import type { Handler } from '../api/handler';
import { assertRole, readCaller } from '../api/read-caller';
import { runReadOnlyTransaction } from '../database/transactions';
import { assertTransition, readVisibleJob } from '../jobs/job-access';

export const createUploadUrl: Handler<'createUploadUrl'> = async (
  { key, byteLength },
  { claims, services },
) => {
  await runReadOnlyTransaction(async (transaction) => {
    const caller = await readCaller(transaction, claims);
    assertRole(caller, 'saleAgent');
    const job = await readVisibleJob(transaction, caller, getMediaKeyJobId(key));
    assertTransition(caller, job, 'submitInspection');
    if (await hasTombstone(transaction, key)) {
      throw createRefusal('invalidRequest', `Key ${key} was removed and cannot be written again`);
    }
  });

  const { uploadUrl, headers } = await services.mediaBucket.signUpload(key, byteLength);
  return { uploadUrl, headers, downloadUrl: await services.mediaBucket.signDownloadUrl(key) };
};
