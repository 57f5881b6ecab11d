import { z } from 'zod';

import { requiresBranch, roleSchema } from './role';
import { createTextSchema, formatLengthLimit, idSchema } from '../common/field-schemas';
import { MAX_SHORT_TEXT_LENGTH } from '../common/limits';
import { normalizeTypedText } from '../common/typed-text';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .transform((text) => normalizeTypedText(text).toLowerCase())
  .pipe(
    z.string().min(1, 'Enter an e-mail address').max(MAX_EMAIL_LENGTH, formatLengthLimit(MAX_EMAIL_LENGTH)),
  )
  .pipe(z.email('Enter one e-mail address, like ada@example.com'));

export const userAccessFormSchema = z
  .object({ role: roleSchema, branchId: idSchema.nullable() })
  .refine(({ role, branchId }) => branchId !== null || !requiresBranch(role), {
    path: ['branchId'],
    message: 'Sale agents and local managers need a branch',
    // Runs even when another field is invalid, so that the form names every problem at once.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });

export const newUserFormSchema = userAccessFormSchema.safeExtend({
  email: emailSchema,
  name: createTextSchema(MAX_SHORT_TEXT_LENGTH),
});

export const branchFormSchema = z.object({
  name: createTextSchema(MAX_SHORT_TEXT_LENGTH).min(1, 'Enter the name of the branch'),
  city: createTextSchema(MAX_SHORT_TEXT_LENGTH).min(1, 'Enter the city'),
});
