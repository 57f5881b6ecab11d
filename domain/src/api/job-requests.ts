import { z } from 'zod';

import { idSchema } from '../common/field-schemas';
import { inspectionInputSchema } from '../inspection/inspection';
import {
  approvalFieldsSchema,
  assignmentFieldsSchema,
  paymentFieldsSchema,
  purchaseFieldsSchema,
  reasonFieldsSchema,
  scheduleFieldsSchema,
  vehicleRequestFieldsSchema,
  yearOrderCheck,
} from '../job/job-fields';

/** `requestId` makes a retry idempotent; `version` is the job version that the user acted on. */
export const jobActionRequestSchema = z.object({
  requestId: z.uuid(),
  jobId: idSchema,
  version: z.int().positive(),
});
export type JobActionRequest = z.infer<typeof jobActionRequestSchema>;

export const createJobRequestSchema = vehicleRequestFieldsSchema
  .extend({
    requestId: z.uuid(),
    /** Required from an organizer, null from a customer. */
    schedule: scheduleFieldsSchema.extend({ customerId: idSchema }).nullable(),
  })
  .check(yearOrderCheck);

export const scheduleJobRequestSchema = jobActionRequestSchema.extend(scheduleFieldsSchema.shape);

export const assignJobRequestSchema = jobActionRequestSchema.extend(assignmentFieldsSchema.shape);

export const submitInspectionRequestSchema = jobActionRequestSchema.extend({
  inspection: inspectionInputSchema,
});

export const reviewInspectionRequestSchema = z.discriminatedUnion('outcome', [
  jobActionRequestSchema.extend({ outcome: z.literal('accepted') }),
  jobActionRequestSchema.extend({ outcome: z.literal('returned'), ...reasonFieldsSchema.shape }),
]);

export const decideRequestSchema = z.discriminatedUnion('outcome', [
  jobActionRequestSchema.extend({ outcome: z.literal('approved'), ...approvalFieldsSchema.shape }),
  jobActionRequestSchema.extend({ outcome: z.literal('rejected'), ...reasonFieldsSchema.shape }),
]);

export const recordPurchaseRequestSchema = z.discriminatedUnion('outcome', [
  jobActionRequestSchema.extend({
    outcome: z.literal('purchased'),
    isOverrunConfirmed: z.boolean(),
    ...purchaseFieldsSchema.shape,
  }),
  jobActionRequestSchema.extend({ outcome: z.literal('lost'), ...reasonFieldsSchema.shape }),
]);

export const recordPaymentRequestSchema = jobActionRequestSchema.extend(paymentFieldsSchema.shape);

export const cancelJobRequestSchema = jobActionRequestSchema.extend(reasonFieldsSchema.shape);
