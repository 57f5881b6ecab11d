import {
  getPurchaseResultLabel,
  type approvalFieldsSchema,
  type assignmentFieldsSchema,
  type Job,
  type paymentFieldsSchema,
  type purchaseFieldsSchema,
  type reasonFieldsSchema,
  type scheduleFieldsSchema,
} from '@lotmark/domain';
import type { z } from 'zod';

import { useJobAction, type JobActionState } from './use-job-action';
import { useServices } from '../../context/services-context';

export type ReasonAction = JobActionState<z.output<typeof reasonFieldsSchema>>;
export type PurchaseValues = z.output<typeof purchaseFieldsSchema>;

export function useScheduleJob(job: Job): JobActionState<z.output<typeof scheduleFieldsSchema>> {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'schedule',
    successMessage: 'Job scheduled',
    send: (request) => callFunction('scheduleJob', request),
  });
}

export function useAssignJob(
  job: Job,
  action: 'assign' | 'reassign',
): JobActionState<z.output<typeof assignmentFieldsSchema>> {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action,
    successMessage: 'Saved. The agent has been notified.',
    send: (request) => callFunction(action === 'assign' ? 'assignJob' : 'reassignJob', request),
  });
}

export function useAcceptInspection(job: Job): JobActionState<object> {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'acceptInspection',
    successMessage: 'Accepted. The purchase manager is next.',
    send: (request) => callFunction('reviewInspection', { ...request, outcome: 'accepted' }),
  });
}

export function useReturnInspection(job: Job): ReasonAction {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'returnInspection',
    successMessage: 'Sent back to the agent',
    send: (request) => callFunction('reviewInspection', { ...request, outcome: 'returned' }),
  });
}

export function useApprovePurchase(job: Job): JobActionState<z.output<typeof approvalFieldsSchema>> {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'approvePurchase',
    successMessage: 'Approved. The buying manager is next.',
    send: (request) => callFunction('decide', { ...request, outcome: 'approved' }),
  });
}

export function useRejectPurchase(job: Job): ReasonAction {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'rejectPurchase',
    successMessage: 'Rejection recorded',
    send: (request) => callFunction('decide', { ...request, outcome: 'rejected' }),
  });
}

export function useRecordPurchase(
  job: Job,
): JobActionState<PurchaseValues & { isOverrunConfirmed: boolean }> {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'recordPurchase',
    successMessage: `${getPurchaseResultLabel(job)}. The account manager is next.`,
    send: (request) => callFunction('recordPurchase', { ...request, outcome: 'purchased' }),
  });
}

export function useRecordLoss(job: Job): ReasonAction {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'recordLoss',
    successMessage: 'Recorded as lost',
    send: (request) => callFunction('recordPurchase', { ...request, outcome: 'lost' }),
  });
}

export function useRecordPayment(job: Job): JobActionState<z.output<typeof paymentFieldsSchema>> {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'recordPayment',
    successMessage: 'Payment recorded. The job is closed.',
    send: (request) => callFunction('recordPayment', request),
  });
}

export function useCancelJob(job: Job): ReasonAction {
  const { callFunction } = useServices();
  return useJobAction({
    job,
    action: 'cancel',
    successMessage: 'The job was cancelled',
    send: (request) => callFunction('cancelJob', request),
  });
}
