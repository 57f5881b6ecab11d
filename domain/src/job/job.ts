import { isBefore } from 'date-fns/isBefore';
import { z } from 'zod';

import { jobStatusSchema, type JobStatus } from './job-status';
import { calendarDateSchema, idSchema, timestampSchema } from '../common/field-schemas';
import { inspectionSummarySchema } from '../inspection/inspection';
import { currencySchema } from '../money/format-money';

export const sourceTypeSchema = z.enum(['auction', 'dealer']);
export type SourceType = z.infer<typeof sourceTypeSchema>;
export const SOURCE_TYPE_LABELS: Record<SourceType, string> = { auction: 'Auction', dealer: 'Dealer' };

export const jobSchema = z.object({
  id: idSchema,
  status: jobStatusSchema,
  /** Incremented by every action. Comments leave it unchanged. */
  version: z.int().positive(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,

  customerId: idSchema,
  customerName: z.string(),
  make: z.string(),
  model: z.string(),
  yearFrom: z.int(),
  yearTo: z.int(),
  notes: z.string(),
  currency: currencySchema,
  budgetCents: z.int(),

  branchId: idSchema.nullable(),
  branchName: z.string().nullable(),
  sourceType: sourceTypeSchema.nullable(),
  sourceName: z.string().nullable(),
  lotOrStock: z.string().nullable(),
  location: z.string().nullable(),
  scheduledAt: timestampSchema.nullable(),

  agentId: idSchema.nullable(),
  agentName: z.string().nullable(),
  localManagerId: idSchema.nullable(),
  localManagerName: z.string().nullable(),

  /** The revision in progress or last submitted. A return increments it. */
  revision: z.int().positive(),
  inspectionSummary: inspectionSummarySchema.nullable(),

  maxPriceCents: z.int().nullable(),
  finalPriceCents: z.int().nullable(),
  purchasedAt: calendarDateSchema.nullable(),
  paidAmountCents: z.int().nullable(),
  paidAt: calendarDateSchema.nullable(),
  paymentRef: z.string().nullable(),
  paymentNote: z.string().nullable(),

  /** The reason for the latest return. It stays after the resubmit, for the next review. */
  returnReason: z.string().nullable(),
  rejectReason: z.string().nullable(),
  lostNote: z.string().nullable(),
  cancelReason: z.string().nullable(),

  /** Never decreases: a deleted comment still counts. */
  commentCount: z.int(),
  /** The users who have acted or commented on the job. */
  participantIds: z.array(idSchema),
  searchTokens: z.array(z.string()),
});
export type Job = z.infer<typeof jobSchema>;

const STATUSES_WITH_INSPECTION_OUTSTANDING: JobStatus[] = ['scheduled', 'assigned', 'inspecting'];

export function getJobTitle({ make, model }: Pick<Job, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

export function isJobOverdue({ status, scheduledAt }: Job, now: Date): boolean {
  return (
    STATUSES_WITH_INSPECTION_OUTSTANDING.includes(status) &&
    scheduledAt !== null &&
    isBefore(scheduledAt, now)
  );
}

export function isJobReturned({ status, revision }: Pick<Job, 'status' | 'revision'>): boolean {
  return status === 'inspecting' && revision > 1;
}

/** The amount by which `finalPriceCents` exceeds the approved maximum, or 0. */
export function getOverrunCents(
  { maxPriceCents }: Pick<Job, 'maxPriceCents'>,
  finalPriceCents: number,
): number {
  return maxPriceCents === null ? 0 : Math.max(0, finalPriceCents - maxPriceCents);
}

export function requiresPaymentNote(
  { finalPriceCents }: Pick<Job, 'finalPriceCents'>,
  paidAmountCents: number,
): boolean {
  return paidAmountCents !== finalPriceCents;
}
