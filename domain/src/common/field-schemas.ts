import { z } from 'zod';

import { formatInteger } from './format-number';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from './limits';

/** A Firestore document id. The character set excludes path separators. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

/** A UTC ISO 8601 string, which sorts chronologically and is the same in Firestore, callables and storage. */
export const timestampSchema = z.iso.datetime('Choose a date and time');

/** A `YYYY-MM-DD` string, which names the same day in every time zone. */
export const calendarDateSchema = z.iso.date('Choose a date');

export function formatLengthLimit(maxLength: number): string {
  return `Use at most ${formatInteger(maxLength)} characters`;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, formatLengthLimit(maxLength));
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

/** A picker field: null until the user chooses, and then a value of `schema`. */
export function createChoiceSchema<Value>(
  schema: z.ZodType<Value, Value>,
  missingMessage: string,
): z.ZodType<Value, Value | null> {
  return schema.nullable().transform((value, context) => value ?? rejectInput(context, missingMessage));
}

/** Fails a zod transform with a message for the user. */
export function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}
