import { z } from 'zod';

import { sourceTypeSchema } from './job';
import { stripLotLabel } from './search-tokens';
import {
  calendarDateSchema,
  createChoiceSchema,
  idSchema,
  longTextSchema,
  shortTextSchema,
  timestampSchema,
} from '../common/field-schemas';
import { positiveCentsSchema } from '../money/money-input';

// The values of each job action. Callable requests and forms are both built from these schemas.

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
export const YEAR_MESSAGE = 'Enter a four-digit year, like 2021';

const scheduledAtSchema = createChoiceSchema(timestampSchema, 'Choose a date and time');

export const yearSchema = z.int(YEAR_MESSAGE).min(MIN_YEAR, YEAR_MESSAGE).max(MAX_YEAR, YEAR_MESSAGE);

export const vehicleRequestFieldsSchema = z.object({
  make: shortTextSchema.min(1, 'Enter the make'),
  model: shortTextSchema.min(1, 'Enter the model'),
  yearFrom: yearSchema,
  yearTo: yearSchema,
  budgetCents: positiveCentsSchema,
  notes: longTextSchema,
});

const yearRangeSchema = vehicleRequestFieldsSchema.pick({ yearFrom: true, yearTo: true });

export const yearOrderCheck = z.refine<z.infer<typeof yearRangeSchema>>(
  ({ yearFrom, yearTo }) => yearFrom <= yearTo,
  {
    path: ['yearTo'],
    message: "The last year can't be before the first",
    // Runs even when another field is invalid, so that the form shows every error at once.
    when: ({ value }) => yearRangeSchema.safeParse(value).success,
  },
);

export const scheduleFieldsSchema = z.object({
  branchId: createChoiceSchema(idSchema, 'Choose the branch'),
  sourceType: sourceTypeSchema,
  sourceName: shortTextSchema.min(1, 'Enter the name of the auction or dealer'),
  /** Empty if the number is not known yet. */
  lotOrStock: shortTextSchema.transform(stripLotLabel),
  location: shortTextSchema.min(1, 'Enter where the car is'),
  scheduledAt: scheduledAtSchema,
});

export const assignmentFieldsSchema = z.object({
  agentId: createChoiceSchema(idSchema, 'Choose a sale agent'),
  localManagerId: idSchema.nullable(),
  scheduledAt: scheduledAtSchema,
});

/** For Return, Reject, Lost and Cancel. */
export const reasonFieldsSchema = z.object({ reason: longTextSchema.min(1, 'Give a reason') });

export const approvalFieldsSchema = z.object({ maxPriceCents: positiveCentsSchema });

export const purchaseFieldsSchema = z.object({
  finalPriceCents: positiveCentsSchema,
  purchasedAt: calendarDateSchema,
});

export const paymentFieldsSchema = z.object({
  paidAmountCents: positiveCentsSchema,
  paidAt: calendarDateSchema,
  paymentRef: shortTextSchema.min(1, 'Enter the payment reference'),
  note: longTextSchema,
});
