import type { Job, scheduleFieldsSchema } from '@lotmark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { runJobAction } from './run-job-action';
import type { Handler } from '../api/handler';
import { readSelectedBranch } from '../users/read-selection';

export const scheduleJob: Handler<'scheduleJob'> = (request, context) =>
  runJobAction('schedule', request, context, async (_job, { transaction }) => ({
    fields: await readScheduleFields(transaction, request),
    events: [{ type: 'scheduled' }],
  }));

export async function readScheduleFields(
  transaction: Transaction,
  schedule: z.output<typeof scheduleFieldsSchema>,
): Promise<Partial<Job>> {
  const branch = await readSelectedBranch(transaction, schedule.branchId);
  return {
    branchId: branch.id,
    branchName: branch.name,
    sourceType: schedule.sourceType,
    sourceName: schedule.sourceName,
    lotOrStock: schedule.lotOrStock || null,
    location: schedule.location,
    scheduledAt: schedule.scheduledAt,
  };
}
