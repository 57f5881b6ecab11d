import { z } from 'zod';

import { requiresPaymentNote, type Job } from './job';
import {
  paymentFieldsSchema,
  purchaseFieldsSchema,
  scheduleFieldsSchema,
  vehicleRequestFieldsSchema,
  YEAR_MESSAGE,
  yearOrderCheck,
  yearSchema,
} from './job-fields';
import { createChoiceSchema, idSchema } from '../common/field-schemas';
import { normalizeTypedText } from '../common/typed-text';
import { positiveMoneyInputSchema } from '../money/money-input';

// Forms whose numbers are typed as text. The other forms use the schemas of job-fields.ts as they are.

const yearInputSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .regex(/^\d{4}$/, YEAR_MESSAGE)
  .transform(Number)
  .pipe(yearSchema);

const typedVehicleRequestSchema = vehicleRequestFieldsSchema.extend({
  yearFrom: yearInputSchema,
  yearTo: yearInputSchema,
  budgetCents: positiveMoneyInputSchema,
});

export const customerRequestFormSchema = typedVehicleRequestSchema.check(yearOrderCheck);

export const organizerRequestFormSchema = typedVehicleRequestSchema
  .extend({ customerId: createChoiceSchema(idSchema, 'Choose the customer'), ...scheduleFieldsSchema.shape })
  .check(yearOrderCheck);

export const approvalFormSchema = z.object({ maxPriceCents: positiveMoneyInputSchema });

export const purchaseFormSchema = purchaseFieldsSchema.extend({ finalPriceCents: positiveMoneyInputSchema });

const paymentFormSchema = paymentFieldsSchema.extend({ paidAmountCents: positiveMoneyInputSchema });
const amountAndNoteSchema = paymentFieldsSchema.pick({ paidAmountCents: true, note: true });

export function createPaymentFormSchema(job: Pick<Job, 'finalPriceCents'>): typeof paymentFormSchema {
  return paymentFormSchema.refine(
    ({ paidAmountCents, note }) => note !== '' || !requiresPaymentNote(job, paidAmountCents),
    {
      path: ['note'],
      message: 'Explain why the amount differs from the final price',
      when: ({ value }) => amountAndNoteSchema.safeParse(value).success,
    },
  );
}
