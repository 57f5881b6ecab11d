import { randomUUID } from 'node:crypto';

import type { Job } from '@lotmark/domain';

import { createInProcessCall } from './in-process-client';
import { runStep } from './run-step';
import type { SampleJob } from './sample-job';
import { getDueDate, getRequestDate, getStepDate } from './sample-timing';
import type { Company } from './seed-company';

export async function seedJob(company: Company, sample: SampleJob, now: Date): Promise<Job> {
  const dueDate = getDueDate(sample, now);
  let date = getRequestDate(sample, dueDate, now);

  const callAsCustomer = createInProcessCall(company.users[sample.customer], date);
  let { job } = await callAsCustomer('createJob', {
    ...sample.request,
    requestId: randomUUID(),
    notes: sample.notes ?? '',
    schedule: null,
  });

  for (const step of sample.steps) {
    date = getStepDate(step, date, dueDate);
    ({ job } = await runStep(step, { company, sample, job, date, dueDate }));
  }
  return job;
}
