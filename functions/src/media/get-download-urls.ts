import { canViewJob, getMediaKeyJobId } from '@lotmark/domain';

import type { Handler } from '../api/handler';
import { readCaller } from '../api/read-caller';
import { getJobsCollection } from '../database/collections';
import { readDocuments, runReadOnlyTransaction } from '../database/transactions';

export const getDownloadUrls: Handler<'getDownloadUrls'> = async ({ keys }, { claims, services }) => {
  const jobRefs = [...new Set(keys.map(getMediaKeyJobId))].map((jobId) => getJobsCollection().doc(jobId));
  const visibleJobIds = await runReadOnlyTransaction(async (transaction) => {
    const caller = await readCaller(transaction, claims);
    const jobs = await readDocuments(transaction, jobRefs);
    return new Set(jobs.filter((job) => canViewJob(caller, job)).map((job) => job.id));
  });

  const urlsByKey: Record<string, string> = {};
  const refusedKeys: string[] = [];
  for (const key of keys) {
    if (visibleJobIds.has(getMediaKeyJobId(key)))
      urlsByKey[key] = await services.mediaBucket.signDownloadUrl(key);
    else refusedKeys.push(key);
  }
  return { urlsByKey, refusedKeys };
};
