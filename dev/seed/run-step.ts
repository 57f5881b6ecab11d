import { randomUUID } from 'node:crypto';

import type { CallFunction, Job } from '@lotmark/domain';
import { formatISO } from 'date-fns/formatISO';

import { createInProcessCall } from './in-process-client';
import { prepareInspection } from './prepare-inspection';
import type { SampleCommentStep, SampleJob, SampleStep, UserKey } from './sample-job';
import type { Company } from './seed-company';

interface StepContext {
  company: Company;
  sample: SampleJob;
  job: Job;
  date: Date;
  dueDate: Date;
}

/** Makes the call that `step` stands for, as the user whose turn it is. */
export async function runStep(step: SampleStep, context: StepContext): Promise<{ job: Job }> {
  const { company, sample, job, date, dueDate } = context;
  const { agent, localManager, branch, ...sourceFields } = sample.source;
  const request = { requestId: randomUUID(), jobId: job.id, version: job.version };
  const scheduledAt = dueDate.toISOString();
  const calendarDate = formatISO(date, { representation: 'date' });
  const callAs = (userKey: UserKey): CallFunction => createInProcessCall(company.users[userKey], date);

  switch (step.action) {
    case 'schedule':
      return callAs('organizer')('scheduleJob', {
        ...request,
        ...sourceFields,
        branchId: company.branches[branch].id,
        lotOrStock: sample.lotOrStock,
        scheduledAt,
      });
    case 'assign':
      return callAs('organizer')('assignJob', {
        ...request,
        agentId: company.users[agent].id,
        localManagerId: company.users[localManager].id,
        scheduledAt,
      });
    case 'start':
      return callAs(agent)('startInspection', request);
    case 'submit':
      return callAs(agent)('submitInspection', {
        ...request,
        inspection: await prepareInspection(job.id, step.car, date),
      });
    case 'accept':
      return callAs(localManager)('reviewInspection', { ...request, outcome: 'accepted' });
    case 'return':
      return callAs(localManager)('reviewInspection', {
        ...request,
        outcome: 'returned',
        reason: step.reason,
      });
    case 'approve':
      return callAs('purchaseManager')('decide', {
        ...request,
        outcome: 'approved',
        maxPriceCents: step.amountCents,
      });
    case 'reject':
      return callAs('purchaseManager')('decide', { ...request, outcome: 'rejected', reason: step.reason });
    case 'purchase':
      return callAs('buyingManager')('recordPurchase', {
        ...request,
        outcome: 'purchased',
        finalPriceCents: step.amountCents,
        purchasedAt: calendarDate,
        isOverrunConfirmed: true,
      });
    case 'lose':
      return callAs('buyingManager')('recordPurchase', { ...request, outcome: 'lost', reason: step.reason });
    case 'pay':
      return callAs('accountManager')('recordPayment', {
        ...request,
        paidAmountCents: step.amountCents,
        paidAt: calendarDate,
        paymentRef: step.paymentRef,
        note: '',
      });
    case 'cancel':
      return callAs('organizer')('cancelJob', { ...request, reason: step.reason });
    case 'comment':
      await seedComment(callAs(step.author), job.id, step);
      return { job: { ...job, commentCount: job.commentCount + 1 } };
  }
}

async function seedComment(
  callAsAuthor: CallFunction,
  jobId: string,
  step: SampleCommentStep,
): Promise<void> {
  const { comment } = await callAsAuthor('postComment', { requestId: randomUUID(), jobId, text: step.text });
  const request = { requestId: randomUUID(), jobId, commentId: comment.id };

  if (step.isDeleted) await callAsAuthor('deleteComment', request);
  else if (step.editedText) await callAsAuthor('editComment', { ...request, text: step.editedText });
}
