import { z } from 'zod';

import { requiresBranch, roleSchema } from './role';
import { formatLengthLimit, idSchema, shortTextSchema } from '../common/field-schemas';
import { normalizeTypedText } from '../common/typed-text';

const MAX_EMAIL_LENGTH = 254;
/** Mail clients copy an address as "Ada Kim <ada@example.com>". */
const NAMED_ADDRESS_PATTERN = /^[^<@]*<([^<>]+)>$/;

function normalizeEmail(text: string): string {
  return normalizeTypedText(text)
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto:/, '');
}

export const emailSchema = z
  .string()
  .transform(normalizeEmail)
  .pipe(
    z.string().min(1, 'Enter an e-mail address').max(MAX_EMAIL_LENGTH, formatLengthLimit(MAX_EMAIL_LENGTH)),
  )
  .pipe(z.email('Enter one e-mail address, like ada@example.com'));

export const userAccessFormSchema = z
  .object({ role: roleSchema, branchId: idSchema.nullable() })
  .refine(({ role, branchId }) => branchId !== null || !requiresBranch(role), {
    path: ['branchId'],
    message: 'Sale agents and local managers need a branch',
    // Runs even when another field is invalid, so that the form shows every error at once.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });

export const newUserFormSchema = userAccessFormSchema.safeExtend({
  email: emailSchema,
  name: shortTextSchema,
});

export const branchFormSchema = z.object({
  name: shortTextSchema.min(1, 'Enter the name of the branch'),
  city: shortTextSchema.min(1, 'Enter the city'),
});
