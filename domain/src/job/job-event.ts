import { z } from 'zod';

import type { Job } from './job';
import { jobStatusSchema } from './job-status';
import { idSchema, timestampSchema } from '../common/field-schemas';
import { formatMoney } from '../money/format-money';
import { roleSchema } from '../user/role';

export const jobEventTypeSchema = z.enum([
  'requested',
  'scheduled',
  'assigned',
  'reassigned',
  'inspectionStarted',
  'inspectionSubmitted',
  'vinOverridden',
  'inspectionAccepted',
  'inspectionReturned',
  'approved',
  'rejected',
  'purchased',
  'overrun',
  'lost',
  'paid',
  'cancelled',
]);

export const jobEventSchema = z.object({
  /** `<jobVersion>-<index>`, so that the events of one action keep their order. */
  id: idSchema,
  jobId: idSchema,
  /** The version that the action produced. The timeline sorts by it. */
  jobVersion: z.int().positive(),
  type: jobEventTypeSchema,
  actorId: idSchema,
  actorName: z.string(),
  actorRole: roleSchema,
  fromStatus: jobStatusSchema.nullable(),
  toStatus: jobStatusSchema.nullable(),
  note: z.string().nullable(),
  /** Set for `approved`, `purchased`, `overrun` and `paid`. */
  amountCents: z.int().nullable(),
  /** Set if the event gave the job a new agent. */
  agentName: z.string().nullable(),
  /** Set if the event moved the inspection to a new time. */
  scheduledAt: timestampSchema.nullable(),
  at: timestampSchema,
});
export type JobEvent = z.infer<typeof jobEventSchema>;

/** The headline of an event, in the timeline and in notifications. */
export function describeJobEvent(event: JobEvent, job: Pick<Job, 'currency' | 'sourceType'>): string {
  const amount = event.amountCents === null ? '' : formatMoney(event.amountCents, job.currency);

  switch (event.type) {
    case 'requested':
      return 'Request created';
    case 'scheduled':
      return 'Inspection scheduled';
    case 'assigned':
      return `Assigned to ${event.agentName}`;
    case 'reassigned':
      return event.agentName === null ? 'Assignment updated' : `Reassigned to ${event.agentName}`;
    case 'inspectionStarted':
      return 'Inspection started';
    case 'inspectionSubmitted':
      return 'Inspection submitted';
    case 'vinOverridden':
      return 'VIN check digit overridden';
    case 'inspectionAccepted':
      return 'Inspection accepted';
    case 'inspectionReturned':
      return 'Inspection returned';
    case 'approved':
      return `Approved up to ${amount}`;
    case 'rejected':
      return 'Purchase rejected';
    case 'purchased':
      return `${getPurchaseResultLabel(job)} for ${amount}`;
    case 'overrun':
      return `${amount} over the maximum`;
    case 'lost':
      return 'Car not bought';
    case 'paid':
      return `Payment of ${amount} recorded`;
    case 'cancelled':
      return 'Job cancelled';
  }
}

export function getPurchaseResultLabel({ sourceType }: Pick<Job, 'sourceType'>): string {
  return sourceType === 'auction' ? 'Won' : 'Bought';
}
