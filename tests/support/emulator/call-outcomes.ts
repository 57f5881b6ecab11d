import { refusalSchema } from '@lotmark/domain';

import { listEvents, readJob } from './documents';

/** Asserts that `call` rejects with valid refusal details of `reason`, and returns the error. */
export async function expectRefusal(call, reason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });

  const error = await call.catch((rejection) => rejection);
  expect(refusalSchema.parse(error.details)).toEqual(error.details);
  return error;
}

export async function expectJobUnchanged(job) {
  expect(await readJob(job)).toEqual(job);
  expect((await listEvents(job)).at(-1).jobVersion).toBe(job.version);
}

/** 'success' or the refusal reason of each call, sorted, because simultaneous calls finish in any order. */
export async function listOutcomes(calls) {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) => (result.status === 'fulfilled' ? 'success' : result.reason.details?.reason))
    .sort();
}
